/** A build without Firebase files has no native Firebase either, and loading the library throws. */
export const createCrashReports = ({ hasFirebase }) => {
  if (!hasFirebase) return { setUserId: async () => {}, recordError: () => {} };

  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  // This call installs the handler for JavaScript crashes.
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => setUserId(crashlytics, String(userId ?? '')),
    recordError: ({ kind, stack }) =>
      recordError(crashlytics, Object.assign(new Error(kind), { stack }), kind),
  };
};
