import { launchApp } from './native/app.js';
import { createPhone } from './native/phone.js';

let app;
let announce;

const spokenAfterTap = async (name) => {
  announce.mockClear();
  await app.tap(name);
  return announce.mock.calls.flat();
};

beforeAll(async () => {
  const phone = await createPhone();
  Object.assign(phone.gps, { foreground: 'granted', background: 'granted' });
  jest.useFakeTimers();
  app = await launchApp(phone);
  announce = jest.spyOn(require('react-native').AccessibilityInfo, 'announceForAccessibility');
  await app.tap('Sign in with map account');
});

afterAll(() => app.screen.unmount());

test('each change of recording state is announced', async () => {
  expect(announce).not.toHaveBeenCalled();
  expect((await spokenAfterTap('Record')).sort()).toEqual(['Recording', 'Waiting for GPS']);
  expect(await spokenAfterTap('Got it')).toEqual([]);
  expect(await spokenAfterTap('Pause')).toEqual(['Paused']);
  expect(await spokenAfterTap('Resume')).toContain('Recording');

  await app.tap('Stop');
  await app.tap('Stop and save');
  await app.settle();
  expect(announce).toHaveBeenCalledWith('Recording stopped');
  expect(announce).toHaveBeenCalledWith('Trace discarded: it had fewer than 2 points.');
});

test('a slider that is adjusted without a touch saves its value', async () => {
  await app.tap('Settings');
  const slider = app.root
    .findAllByType('RNCSlider')
    .find(({ props }) => props.accessibilityLabel === 'Accuracy filter');
  await app.act(async () => slider.props.onRNCSliderValueChange({ nativeEvent: { value: 42 } }));
  await app.tap('Back');

  await app.tap('Settings');
  expect(app.screen.queryAllByDisplayValue('42')).toHaveLength(1);
});
