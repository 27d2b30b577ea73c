import { findNativeViews, FIRST_VIEW, layOutMaps } from './native/map.js';
import { createPhone } from './native/phone.js';

const EMPTY = '{"type":"FeatureCollection","features":[]}';
const PLAIN_STYLE = { version: 8, sources: {}, layers: [] };
const LAYERS = [
  { id: 'casing', type: 'line', source: 'track', paint: { 'line-width': 6 } },
  { id: 'dot', type: 'circle', source: 'position' },
  { id: 'line', type: 'line', source: 'track' },
];

const showMap = async (firstProps) => {
  const phone = await createPhone();
  phone.startProcess();
  const { createElement } = require('react');
  const { act, render } = require('@testing-library/react-native/pure');
  const MapView = require('../../src/device/map/MapView.js').default;
  const props = {
    mapStyle: PLAIN_STYLE,
    sources: { position: EMPTY, track: EMPTY },
    layers: LAYERS,
    ...firstProps,
  };
  const { UNSAFE_root: root, rerender } = render(createElement(MapView, props));
  await act(async () => {});
  act(() => layOutMaps(root));
  const native = (name) => findNativeViews(root, name).map((view) => view.props);
  return {
    phone,
    native,
    update: (changes) => rerender(createElement(MapView, Object.assign(props, changes))),
    emit: (event, nativeEvent) => act(async () => native('MapView')[0][event]({ nativeEvent })),
  };
};

test('layers keep their order across sources, and data passes through untouched', async () => {
  const map = await showMap();
  await map.emit('onDidFinishLoadingStyle');

  expect(map.native('Layer').map(({ id, source, afterId }) => [id, source, afterId])).toEqual([
    ['dot', 'position', 'casing'],
    ['casing', 'track', undefined],
    ['line', 'track', 'dot'],
  ]);
  expect(map.native('GeoJSONSource').map(({ data }) => data)).toEqual([EMPTY, EMPTY]);
});

test('the first layer beneath the labels hangs on the style, and the rest stay on top', async () => {
  const beneath = LAYERS.slice(0, 2).map((layer) => ({ ...layer, beforeId: 'labels' }));
  const map = await showMap({ layers: [...beneath, LAYERS[2]] });
  await map.emit('onDidFinishLoadingStyle');

  expect(map.native('Layer').map(({ id, beforeId, afterId }) => [id, beforeId, afterId])).toEqual([
    ['dot', undefined, 'casing'],
    ['casing', 'labels', undefined],
    ['line', undefined, undefined],
  ]);
});

test('the cache of viewed tiles is enlarged by the time that a map shows', async () => {
  expect((await showMap()).phone.map.cacheBytes).toBe(500 * 2 ** 20);
});

test('overlays wait for a style, and come back after each change of style', async () => {
  const [onStyleLoad, onStyleError] = [jest.fn(), jest.fn()];
  const map = await showMap({
    mapStyle: 'https://tiles.example/a.json',
    onStyleLoad,
    onStyleError,
  });
  await map.emit('onDidFailLoadingMap');
  expect(onStyleError).toHaveBeenCalledTimes(1);

  for (const mapStyle of [PLAIN_STYLE, 'https://tiles.example/b.json']) {
    map.update({ mapStyle });
    expect(map.native('Layer')).toHaveLength(0);
    await map.emit('onDidFinishLoadingStyle');
    expect(map.native('Layer')).toHaveLength(3);
  }
  expect(onStyleLoad).toHaveBeenCalledTimes(2);
});

test('an equal copy of the style, which the map will not reload, keeps the overlays', async () => {
  const map = await showMap();
  await map.emit('onDidFinishLoadingStyle');
  map.update({ mapStyle: { ...PLAIN_STYLE } });
  expect(map.native('Layer')).toHaveLength(3);
});

test('the camera moves once the map is ready, and then only for a new request', async () => {
  const map = await showMap({ camera: { center: [1, 2], zoom: 3, durationMs: 0 } });
  const padding = { top: 1, right: 2, bottom: 3, left: 4 };
  expect(map.native('Camera')[0].initialViewState).toEqual({ center: [1, 2], zoom: 3 });
  map.update({ camera: { center: [181, 5], durationMs: 0 } });
  expect(map.phone.map.cameraStops).toEqual([]);

  await map.emit('onDidFinishLoadingStyle');
  map.update({ mapStyle: 'https://tiles.example/a.json' });
  await map.emit('onDidFinishLoadingStyle');
  map.update({ camera: { bounds: [179, 0, 181, 1], padding, durationMs: 300 } });

  expect(map.phone.map.cameraStops).toStrictEqual([
    { center: [-179, 5], duration: 0 },
    { bounds: [179, 0, 181, 1], padding, duration: 300, easing: 'ease' },
  ]);
});

test('the view is reported at first and after moves, in one form across 180°', async () => {
  const onViewChange = jest.fn();
  const map = await showMap({ onViewChange });
  await map.emit('onDidFinishLoadingStyle');
  await map.emit('onRegionDidChange', {});
  expect(onViewChange.mock.calls).toEqual([[FIRST_VIEW]]);

  for (const [west, east] of [
    [178, -179],
    [-182, -179],
    [178, 181],
  ]) {
    await map.emit('onRegionDidChange', {
      bounds: [west, 0, east, 1],
      center: [-180.5, 0.5],
      zoom: 7,
    });
    expect(onViewChange).toHaveBeenLastCalledWith({
      bounds: [178, 0, 181, 1],
      center: [179.5, 0.5],
      zoom: 7,
    });
  }
});

test('only a gesture counts as a pan, and presses give a place', async () => {
  const handlers = { onUserPan: jest.fn(), onPress: jest.fn(), onLongPress: jest.fn() };
  const map = await showMap(handlers);

  await map.emit('onRegionWillChange', { userInteraction: false });
  await map.emit('onRegionWillChange', { userInteraction: true });
  await map.emit('onPress', { lngLat: [10, 50] });
  await map.emit('onLongPress', { lngLat: [190, -16] });

  expect(handlers.onUserPan).toHaveBeenCalledTimes(1);
  expect(handlers.onPress.mock.calls).toEqual([[{ lat: 50, lon: 10 }]]);
  expect(handlers.onLongPress.mock.calls).toEqual([[{ lat: -16, lon: -170 }]]);
});

test('requests name the app, and a failed tile is not logged', async () => {
  const { phone } = await showMap();
  const logged = jest.spyOn(console, 'error');
  const { prepareMapRequests } = require('../../src/device/map/map-requests.js');

  prepareMapRequests({ appVersion: '1.2.3', backendUrl: 'https://backend.example' });
  phone.map.log({ level: 'error', tag: 'Mbgl', message: 'Failed to load tile 17/65492/43588' });

  expect(phone.map.headers).toEqual({ 'User-Agent': 'Treadline/1.2.3 (+https://backend.example)' });
  expect(logged).not.toHaveBeenCalled();
});

test('the compass gives true north where it is known, until it is stopped', async () => {
  const { phone } = await showMap();
  const onHeading = jest.fn();
  const stop = await require('../../src/device/compass.js').compass.watch(onHeading);

  phone.gps.turn({ trueHeading: -1, magHeading: 80 });
  phone.gps.turn({ trueHeading: -3, magHeading: 2 });
  stop();

  expect(onHeading.mock.calls).toEqual([[80], [-3]]);
  expect(phone.gps.headingWatches.size).toBe(0);
});
