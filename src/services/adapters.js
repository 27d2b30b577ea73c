/**
 * What the services need from a phone. src/device/ has the real ones, and dev/ the stand-ins.
 * Functions return promises, except those of `appState`, `deviceLanguages`, `deviceRegion`,
 * `randomUUID` and the clock's readings.
 *
 * @typedef {object} Adapters
 * @property {{ prepare, schedule, withdraw, isWaiting, areRefused }} alerts Local notifications, by id.
 * @property {{ isForeground, subscribe }} appState `subscribe(listener)` returns its undoing.
 * @property {{ write, read, remove, uriOf }} attachmentFiles By name. `read` gives bytes or null.
 * @property {Function} authorize Opens OpenStreetMap's login page. Gives `{ type, code, ... }`.
 * @property {{ requestAccess, Viewfinder }} camera The component's ref has `takeJpeg()`.
 * @property {{ nowMs, uptimeMs, sleep, every, nextTurn, ticksInBackground }} clock `uptimeMs`
 *   ignores changes to the time of day.
 * @property {{ watch }} compass `watch(onHeading)` gives the function that stops it.
 * @property {{ setUserId, recordError }} crashReports `recordError` takes `{ kind, stack }`.
 * @property {() => string[]} deviceLanguages Language tags, the preferred one first.
 * @property {() => { regionCode: ?string, uses24HourClock: ?boolean }} deviceRegion
 * @property {typeof fetch} fetch
 * @property {{ createTemporary, clearTemporary, pick, watchOpened, takeOpened, share, upload }} files
 * @property {{ tick }} haptics
 * @property {{ set }} keepAwake
 * @property {{ getItem, setItem, removeItem }} keyValue AsyncStorage.
 * @property {{ getAccess, requestAccess, startUpdates, stopUpdates, watchPosition, openSettings,
 *   hasBatterySettings }} location
 * @property {{ requestAccess, Listener }} microphone The component listens while it is mounted.
 * @property {Function} openDatabase Gives an expo-sqlite connection.
 * @property {{ hold: Function, release: Function }} diskReserve Room for deleting on a full disk.
 * @property {(url: string) => Promise} openUrl
 * @property {() => string} randomUUID
 * @property {{ get, set, remove }} secrets The keychain.
 * @property {{ play }} speaker `play(uri, onEnd)` gives the function that stops it.
 * @property {{ showTheme }} systemUi Gives a palette to what the system draws, and ends the splash.
 */
