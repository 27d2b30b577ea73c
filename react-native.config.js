import { hasFirebaseFiles } from './plugins/firebase-files.js';

const NOT_LINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps fail without its files, so such a build leaves Firebase out.
export default {
  dependencies: hasFirebaseFiles()
    ? {}
    : {
        '@react-native-firebase/app': NOT_LINKED,
        '@react-native-firebase/crashlytics': NOT_LINKED,
      },
};
