/** expo-notifications' native half. What is scheduled outlives the process. */
export const createNotificationSystem = ({ dialogs }) => {
  const requests = new Map();
  const system = {
    status: 'undetermined',
    answer: 'granted',
    channels: new Map(),
    shown: () => [...requests.values()].filter(({ dueMs }) => dueMs <= Date.now()),
  };

  const permission = async () => ({ status: system.status, granted: system.status === 'granted' });
  const isWaiting = (id) => requests.get(id)?.dueMs > Date.now();

  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync: () => {
        dialogs.push('notifications');
        system.status = system.answer;
        return permission();
      },
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) => {
        if (!(trigger.seconds > 0)) throw new Error('time interval must be greater than 0');
        const dueMs = Date.now() + trigger.seconds * 1000;
        requests.set(identifier, { identifier, content, trigger, dueMs });
      },
      cancelScheduledNotificationAsync: async (id) => isWaiting(id) && requests.delete(id),
      getAllScheduledNotificationsAsync: async () =>
        [...requests.values()].filter(({ identifier }) => isWaiting(identifier)),
    },
    ExpoNotificationPresenter: {
      dismissNotificationAsync: async (id) => isWaiting(id) || requests.delete(id),
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };

  return Object.assign(system, {
    install: ({ addExpoModule }) =>
      Object.entries(modules).forEach(([name, members]) => addExpoModule(name, members)),
  });
};
