import { createWalker, launchApp } from './native/app.js';
import { createPhone } from './native/phone.js';

const BETWEEN_TAPS_MS = 250;
const MAIN_BUTTON = /^(Record|Pause|Resume)$/;

let phone;
let app;

const column = (query) => phone.storage.rows(query).flat();

/** The second tap lands on whatever the first has put in that place. */
const doubleTap = async (name) => {
  const press = () =>
    app.fireEvent.press(app.screen.getByRole('button', { name }), {
      nativeEvent: { timestamp: Date.now(), pageX: 300, pageY: 700 },
    });
  press();
  await app.act(() => jest.advanceTimersByTimeAsync(BETWEEN_TAPS_MS));
  press();
  await app.settle();
};

beforeAll(async () => {
  phone = await createPhone();
  Object.assign(phone.gps, { foreground: 'granted', background: 'granted' });
  jest.useFakeTimers();
  app = await launchApp(phone);
  await app.tap('Sign in with map account');
});

afterAll(() => app.screen.unmount());

// One visit, in order: each step starts where the one before it ended.
describe('a double tap', () => {
  test('on Record, Pause or Resume does not undo itself', async () => {
    await doubleTap(MAIN_BUTTON);
    await app.tap('Got it');
    for (const state of ['recording', 'paused']) {
      expect(column('SELECT state FROM traces')).toEqual([state]);
      await doubleTap(MAIN_BUTTON);
    }
    expect(column('SELECT state FROM traces')).toEqual(['recording']);
  });

  test('on Marker drops one', async () => {
    await app.act(async () => phone.gps.deliver(await createWalker()(90)));
    await doubleTap('Marker');
    expect(column('SELECT count(*) FROM markers')).toEqual([1]);
  });
});
