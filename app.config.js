import { FIREBASE_FILES, hasFirebaseFiles } from './plugins/firebase-files.js';
import { GPX_INFO_PLIST, GPX_INTENT_FILTER } from './plugins/gpx-file-types.js';
import { PERMISSION_TEXTS, toInfoPlistStrings } from './plugins/permission-texts.js';
import { UNUSED_PERMISSIONS } from './plugins/unused-permissions.js';
import { withBuildSettingsCheck } from './plugins/with-build-settings-check.js';
import { withDatabaseOutOfBackups } from './plugins/with-database-out-of-backups.js';
import { withFirebaseSessionsOff } from './plugins/with-firebase-sessions-off.js';
import { withIosSourceMap } from './plugins/with-ios-source-map.js';
import { withOptionalHardware } from './plugins/with-optional-hardware.js';
import { withoutBackgroundFetch } from './plugins/without-background-fetch.js';
import { withoutPush } from './plugins/without-push.js';
import { SPLASH_COLOR, palettes } from './src/config/theme.js';

const appId = process.env.APP_ID || 'app.treadline';
const buildNumber = process.env.BUILD_NUMBER || '1';
const hasFirebase = hasFirebaseFiles();

if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');

const NOTIFICATION_ICON = './assets/notification-icon.png';

const LOCATION = {
  locationWhenInUsePermission: PERMISSION_TEXTS.en.whenInUse,
  locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.en.always,
  locationAlwaysPermission: PERMISSION_TEXTS.en.always,
  // Never asked for, but expo-location links the motion API and Apple then requires the text.
  motionUsagePermission: PERMISSION_TEXTS.en.motion,
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: NOTIFICATION_ICON,
};

const microphonePermission = PERMISSION_TEXTS.en.microphone;
const AUDIO = { microphonePermission, enableBackgroundPlayback: false };
// The scanner is Google's ML Kit. Android leaves it out only if package.json builds from source.
const CAMERA = {
  cameraPermission: PERMISSION_TEXTS.en.camera,
  microphonePermission,
  barcodeScannerEnabled: false,
};

const SPLASH = {
  image: './assets/splash.png',
  imageWidth: 200,
  backgroundColor: SPLASH_COLOR,
};

const IOS_BUILD = {
  // An app built with Xcode 27 is ended at launch unless it has a scene.
  enableSceneSupport: true,
  // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
  ...(hasFirebase && { useFrameworks: 'dynamic' }),
};

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  withFirebaseSessionsOff,
];

export default ({ config }) => ({
  name: 'Treadline',
  slug: 'treadline',
  version: config.version,
  scheme: 'treadline',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palettes.charcoal.screen,
  icon: './assets/icon.png',
  locales: {
    en: { ios: toInfoPlistStrings(PERMISSION_TEXTS.en) },
    es: { ios: toInfoPlistStrings(PERMISSION_TEXTS.es) },
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: GPX_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.charcoal.screen,
    },
    allowBackup: false,
    intentFilters: [GPX_INTENT_FILTER],
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // An alert that is waiting outlasts a restart of the phone.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: UNUSED_PERMISSIONS,
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.android }),
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-build-properties', { ios: IOS_BUILD }],
    ['expo-audio', AUDIO],
    ['expo-camera', CAMERA],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-location', LOCATION],
    withoutPush,
    ['expo-notifications', { icon: NOTIFICATION_ICON }],
    // Android's phone-to-phone transfer ignores `allowBackup`. This plugin's rules keep the
    // databases and photos out of it.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', SPLASH],
    withBuildSettingsCheck,
    withDatabaseOutOfBackups,
    withIosSourceMap,
    withOptionalHardware,
    withoutBackgroundFetch,
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: { hasFirebase },
});
