const UNUSED_MODULES = [
  'Network',
  'Location',
  'StaticMap',
  'Images',
  'VectorSource',
  'GeoJSONSource',
];

export const FIRST_VIEW = {
  bounds: [-0.125, 51.495, -0.115, 51.505],
  center: [-0.12, 51.5],
  zoom: 15,
};

/** MapLibre's native modules. Its native views render as plain elements that hold their props. */
export const createMapModules = () => {
  const map = {
    headers: {},
    cameraStops: [],
    log: null,
    cacheBytes: null,
    install: ({ addTurboModule }) => {
      for (const name of UNUSED_MODULES) addTurboModule(`MLRN${name}Module`, {});
      addTurboModule('MLRNMapViewModule', { getViewState: async () => FIRST_VIEW });
      addTurboModule('MLRNCameraModule', {
        setStop: async (_tag, stop) => map.cameraStops.push(stop),
      });
      addTurboModule('MLRNTransformRequestModule', {
        addHeader: (_id, _match, name, value) => (map.headers[name] = value),
      });
      addTurboModule('MLRNOfflineModule', {
        getPacks: async () => [],
        setMaximumAmbientCacheSize: async (bytes) => (map.cacheBytes = bytes),
      });
      addTurboModule('MLRNLogModule', {
        setLogLevel: () => {},
        onLog: (listener) => {
          map.log = listener;
          return { remove: () => {} };
        },
      });
      // Jest's images are objects that it cannot resolve, where Metro's are numbers.
      require('react-native').Image.resolveAssetSource = () => ({ uri: 'bundled', scale: 1 });
      // The test renderer mounts no native view, so none has a tag.
      jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
        ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
        findNodeHandle: (view) => (view ? 1 : null),
      }));
    },
  };
  return map;
};

export const findNativeViews = (root, name) =>
  root.findAll(
    ({ type }) => typeof type === 'string' && type.startsWith('MLRN') && type.endsWith(name),
  );

/** MapLibre mounts a native map only once the view around it has been laid out. */
export const layOutMaps = (root) => {
  for (const map of root.findAll(({ props }) => props.androidView, { deep: false })) {
    map.findAll(({ props }) => props.onLayout)[0].props.onLayout();
  }
};
