import { isAndroid } from './platform.js';

const TASK_EVENT = 'TaskManager.executeTask';

/** What expo-location and expo-task-manager do natively, including when they refuse. */
export const createLocationSystem = ({ isForeground }) => {
  const system = {
    foreground: 'undetermined',
    background: 'undetermined',
    canAskAgain: true,
    isPrecise: true,
    isEnabled: true,
    answers: { foreground: 'granted', background: 'granted' },
    dialogs: [],
    /** Registrations outlive the process. */
    tasks: new Map(),
    watches: new Map(),
    headingWatches: new Set(),
  };
  const unfinishedEvents = new Map();
  let emitters;
  let eventCount = 0;

  const permission = (kind) => ({
    status: system[kind],
    granted: system[kind] === 'granted',
    canAskAgain: system[kind] !== 'denied' || (isAndroid && system.canAskAgain),
    ...(isAndroid
      ? { android: { accuracy: system.isPrecise ? 'fine' : 'coarse' } }
      : { ios: { accuracy: system.isPrecise ? 'full' : 'reduced' } }),
  });

  const ask = async (kind) => {
    system.dialogs.push(kind);
    const answer = system.answers[kind];
    system[kind] = answer === 'dismissed' ? 'denied' : answer;
    // Expo takes a dismissed dialog for a final refusal, and remembers that.
    system.canAskAgain = answer !== 'dismissed';
    return permission(kind);
  };

  const unregister = async (name) => {
    if (!system.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  };

  const ExpoLocation = {
    getForegroundPermissionsAsync: async () => permission('foreground'),
    getBackgroundPermissionsAsync: async () => permission('background'),
    requestForegroundPermissionsAsync: () => ask('foreground'),
    requestBackgroundPermissionsAsync: () => ask('background'),
    hasServicesEnabledAsync: async () => system.isEnabled,
    hasStartedLocationUpdatesAsync: async (name) => system.tasks.has(name),
    startLocationUpdatesAsync: async (name, options) => {
      if (system.foreground !== 'granted') throw new Error('Not authorized to use location');
      if (isAndroid && !isForeground()) throw new Error('Cannot start from the background');
      if (!isAndroid && !system.isEnabled) throw new Error('Location services are disabled');
      system.tasks.set(name, options);
    },
    stopLocationUpdatesAsync: unregister,
    watchPositionImplAsync: async (id, options) => system.watches.set(id, options),
    watchDeviceHeading: async (id) => system.headingWatches.add(id),
    removeWatchAsync: async (id) => system.watches.delete(id) || system.headingWatches.delete(id),
  };

  const ExpoTaskManager = {
    EVENT_NAME: TASK_EVENT,
    notifyTaskFinishedAsync: async (_name, { eventId }) => unfinishedEvents.get(eventId)(),
    unregisterTaskAsync: unregister,
  };

  /** Resolves when the app reports the task as done, which is when a phone may suspend it. */
  const runTask = (body) =>
    new Promise((resolve) => {
      const [taskName] = system.tasks.keys();
      if (!taskName) throw new Error('No location task is registered');
      const eventId = String((eventCount += 1));
      unfinishedEvents.set(eventId, resolve);
      emitters.tasks.emit(TASK_EVENT, { ...body, executionInfo: { eventId, taskName } });
    });

  return Object.assign(system, {
    install: ({ addExpoModule }) => {
      system.watches.clear();
      emitters = {
        location: addExpoModule('ExpoLocation', ExpoLocation),
        tasks: addExpoModule('ExpoTaskManager', ExpoTaskManager),
      };
    },
    deliver: (locations) => runTask({ data: { locations }, error: null }),
    deliverError: () => runTask({ data: null, error: { code: 1, message: 'kCLErrorDenied' } }),
    turn: (heading) => {
      for (const watchId of system.headingWatches) {
        emitters.location.emit('Expo.headingChanged', { watchId, heading });
      }
    },
    moveDot: (location) => {
      for (const watchId of system.watches.keys()) {
        emitters.location.emit('Expo.locationChanged', { watchId, location });
      }
    },
  });
};

/** A location in London as the system reports it. The geoid is 45.9 m above the ellipsoid there. */
export const nativeLocation = (coords, timestamp = Date.now()) => ({
  timestamp,
  coords: {
    latitude: 51.5,
    longitude: -0.12,
    altitude: 66,
    accuracy: 5,
    altitudeAccuracy: 3,
    heading: 0,
    speed: 1.4,
    ...coords,
  },
});
