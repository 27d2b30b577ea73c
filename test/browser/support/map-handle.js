const LONG_PRESS_MS = 800;

/** The map that is on screen. Each call waits until there is one. */
export const createMapHandle = (page, { hasBlankMaps }) => {
  const inspect = async (read, argument) => {
    const visible = await page.waitForFunction(() =>
      [...window.treadline.openMaps].findLast(({ map }) => map.getCanvas().checkVisibility()),
    );
    return visible.evaluate(read, argument).finally(() => visible.dispose());
  };

  const read = (part) => inspect((visible, name) => visible.read()[name], part);

  const sources = async () =>
    Object.fromEntries(
      Object.entries(await read('sources')).map(([id, text]) => [id, JSON.parse(text)]),
    );

  /** The coordinates of each feature in one source. */
  const drawn = async (sourceId) =>
    (await sources())[sourceId]?.features.map(({ geometry }) => geometry.coordinates) ?? [];

  /** Where a place is on the page. */
  const pointAt = (place) =>
    inspect(({ map }, { lat, lon }) => {
      const { left, top } = map.getCanvas().getBoundingClientRect();
      const { x, y } = map.project([lon, lat]);
      return { x: left + x, y: top + y };
    }, place);

  /** Resolves once every map on screen is still and, unless maps are blank, has all its tiles. */
  const settle = async () => {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForFunction(
      (isBlank) =>
        [...window.treadline.openMaps]
          .filter(({ map }) => map.getCanvas().checkVisibility())
          .every(
            ({ map, hasLoaded }) => !map.isMoving() && ((isBlank && hasLoaded) || map.loaded()),
          ),
      hasBlankMaps,
    );
  };

  // The app may be about to move the camera of a map that has only just appeared.
  const whenReadyForGesture = () => inspect(() => {}).then(settle);

  /** Goes to `{ center?, zoom? }`, and the app takes it for a gesture. */
  const panTo = async (view) => {
    await whenReadyForGesture();
    await inspect(
      ({ map }, to) => void map.jumpTo(to, { originalEvent: new Event('wheel') }),
      view,
    );
  };

  const click = async (place, options) => {
    await whenReadyForGesture();
    const { x, y } = await pointAt(place);
    await page.mouse.click(x, y, options);
  };

  return {
    sources,
    drawn,
    layers: () => read('layers'),
    /** `{ bounds, center, zoom }` */
    view: () => read('view'),
    /** `{ updates, bytes }`: all the GeoJSON that this map has been handed. */
    sent: () => read('sent'),
    /** Undefined on the plain fallback. */
    styleId: () => inspect(({ map }) => map.getStyle()?.name),
    panTo,
    pointAt,
    press: (place) => click(place),
    longPress: (place) => click(place, { delay: LONG_PRESS_MS }),
    settle,
  };
};
