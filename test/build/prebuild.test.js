import assert from 'node:assert/strict';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { DOMParser } from '@xmldom/xmldom';

import {
  BUILD_SETTINGS,
  createTemporaryFolder,
  PROJECT_ROOT,
  runExpoTool,
} from '../helpers/expo-cli.js';

const BUILD_INPUTS = [
  'app.config.js',
  'assets',
  'firebase.json',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/config',
];
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

const parseXml = (text) => new DOMParser().parseFromString(text, 'text/xml');
const elements = (parent, tag) => [...parent.getElementsByTagName(tag)];
const attributes = (list, name) => list.map((element) => element.getAttribute(name));

const plistValue = (plist, key) => {
  let node = elements(plist, 'key').find(({ textContent }) => textContent === key)?.nextSibling;
  while (node && !node.tagName) node = node.nextSibling;
  return node;
};
const plistStrings = (plist, key) =>
  elements(plistValue(plist, key), 'string').map(({ textContent }) => textContent);

/** Writes the native projects, which needs no SDK, in a copy of the project. */
const prebuild = async (testContext, { files = {}, env } = {}) => {
  const cwd = await createTemporaryFolder(testContext);
  for (const path of BUILD_INPUTS)
    await cp(join(PROJECT_ROOT, path), join(cwd, path), { recursive: true });
  for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);
  await symlink(join(PROJECT_ROOT, 'node_modules'), join(cwd, 'node_modules'));
  await runExpoTool(['expo', 'prebuild', '--no-install'], { cwd, env });

  const read = (path) => readFile(join(cwd, path), 'utf8');
  const linkedLibraries = async (platform) => {
    const command = ['expo-modules-autolinking', 'react-native-config', '--json', '-p', platform];
    return Object.keys(JSON.parse(await runExpoTool(command, { cwd })).dependencies);
  };
  return {
    read,
    linkedLibraries,
    appConfig: JSON.parse(
      await runExpoTool(['expo', 'config', '--type', 'public', '--json'], { cwd }),
    ),
    manifest: parseXml(await read('android/app/src/main/AndroidManifest.xml')),
    plist: parseXml(await read('ios/Treadline/Info.plist')),
  };
};

const metaData = (manifest, name) =>
  elements(manifest, 'meta-data').find((item) => item.getAttribute('android:name') === name);

const checkAndroid = async (t, { manifest, read }) => {
  await t.test('Android has the permissions that the app needs, and no others', () => {
    const kept = elements(manifest, 'uses-permission').filter(
      (permission) => permission.getAttribute('tools:node') !== 'remove',
    );
    assert.deepEqual(
      attributes(kept, 'android:name').map((name) => name.replace('android.permission.', '')),
      [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'RECORD_AUDIO',
        'VIBRATE',
      ],
    );
  });

  await t.test('Android installs on a phone with no camera or microphone', () => {
    const optional = elements(manifest, 'uses-feature').filter(
      (feature) => feature.getAttribute('android:required') === 'false',
    );
    assert.deepEqual(
      attributes(optional, 'android:name').map((name) => name.replace('android.hardware.', '')),
      ['camera', 'camera.autofocus', 'microphone'],
    );
  });

  await t.test(
    'Android takes the sign-in redirect and GPX files, and has a notification icon',
    () => {
      const [activity] = elements(manifest, 'activity');
      // A filter with a type takes no plain link, so the two must stay apart.
      const filters = elements(activity, 'intent-filter').map((filter) => elements(filter, 'data'));
      assert.deepEqual(
        filters
          .filter((data) => data.length > 0)
          .map((data) => [
            ...new Set(attributes(data, 'android:scheme')),
            attributes(data, 'android:mimeType').includes('application/gpx+xml'),
          ])
          .sort(),
        [
          ['content', true],
          ['treadline', false],
        ],
      );
      assert.ok(metaData(manifest, 'expo.modules.location.foreground_service_icon'));
    },
  );

  await t.test('Android does not register for pushes', () => {
    const flag = metaData(manifest, 'firebase_messaging_auto_init_enabled');
    assert.equal(flag.getAttribute('android:value'), 'false');
  });

  await t.test('Android backs up nothing, and transfers no file or database', async () => {
    const [application] = elements(manifest, 'application');
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
    const resource = application.getAttribute('android:dataExtractionRules').slice(1);
    const rules = await read(`node_modules/expo-secure-store/android/src/main/res/${resource}.xml`);
    const [transfer] = elements(parseXml(rules), 'device-transfer');
    assert.deepEqual(attributes(elements(transfer, 'include'), 'domain'), ['sharedpref']);
    assert.deepEqual(attributes(elements(transfer, 'exclude'), 'path'), ['SecureStore']);
  });
};

const checkIos = async (t, { plist, read }) => {
  await t.test('iOS runs in the background for location alone, and takes the redirect', () => {
    assert.deepEqual(plistStrings(plist, 'UIBackgroundModes'), ['location']);
    assert.ok(plistStrings(plist, 'CFBundleURLTypes').includes('treadline'));
  });

  await t.test('iOS offers the app for GPX files, and hands over a copy', () => {
    for (const key of ['CFBundleDocumentTypes', 'UTImportedTypeDeclarations']) {
      assert.ok(plistStrings(plist, key).includes('com.topografix.gpx'));
    }
    assert.equal(plistValue(plist, 'LSSupportsOpeningDocumentsInPlace').tagName, 'false');
  });

  await t.test('iOS says why it wants location, in English and Spanish', async () => {
    const spanish = await read('ios/Treadline/Supporting/es.lproj/InfoPlist.strings');
    for (const access of ['WhenInUse', 'AlwaysAndWhenInUse']) {
      const key = `NSLocation${access}UsageDescription`;
      assert.match(plistValue(plist, key).textContent, /record/);
      assert.match(spanish, new RegExp(`${key} = ".*graba`));
    }
  });

  await t.test('iOS can ask for what the app needs, and nothing else', () => {
    const subjects = elements(plist, 'key').flatMap(
      ({ textContent }) => /^NS(\w+)UsageDescription$/.exec(textContent)?.[1] ?? [],
    );
    assert.deepEqual(subjects, [
      'Camera',
      // The dev client's own build step takes this one out of a release.
      'LocalNetwork',
      'LocationAlwaysAndWhenInUse',
      'LocationAlways',
      'LocationWhenInUse',
      'Microphone',
      'Motion',
    ]);
  });

  await t.test('iOS keeps the database out of backups', async () => {
    assert.match(
      await read('ios/Treadline/AppDelegate.swift'),
      /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
  });

  await t.test('iOS has the scene that Xcode 27 requires, and starts the app in it', async () => {
    const scenes = plistStrings(plist, 'UIApplicationSceneManifest');
    assert.ok(scenes.includes('EXExpoAppSceneDelegate'));
    const appDelegate = await read('ios/Treadline/AppDelegate.swift');
    assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  await t.test(
    'iOS has no entitlement, so no pushes, and files readable while locked',
    async () => {
      assert.doesNotMatch(await read('ios/Treadline/Treadline.entitlements'), /<key>/);
    },
  );

  await t.test('an iOS release writes a source map', async () => {
    assert.match(
      await read('ios/Treadline.xcodeproj/project.pbxproj'),
      /SOURCEMAP_FILE = "\$\(SRCROOT\)\/main\.jsbundle\.map";[^}]*};\s*name = Release;/,
    );
  });

  await t.test('iOS installs MapLibre', async () => {
    assert.match(await read('ios/Podfile'), /\$MLRN\.post_install/);
  });
};

const assertLinkedFirebase = async ({ linkedLibraries, appConfig }, expected) => {
  assert.equal(appConfig.extra.hasFirebase, expected.length > 0);
  for (const platform of ['android', 'ios']) {
    const libraries = await linkedLibraries(platform);
    assert.ok(libraries.includes('@maplibre/maplibre-react-native'));
    assert.deepEqual(
      libraries.filter((name) => name.includes('firebase')),
      expected,
    );
  }
};

test('native projects without Firebase files', async (t) => {
  const env = { ...BUILD_SETTINGS, APP_ID: 'org.example.traces', BUILD_NUMBER: '42' };
  const project = await prebuild(t, { env });
  const gradle = await project.read('android/app/build.gradle');
  await checkAndroid(t, project);
  await checkIos(t, project);

  await t.test('they carry the id, version and build number', async () => {
    const { version } = JSON.parse(await project.read('package.json'));
    assert.match(gradle, /applicationId 'org\.example\.traces'.*versionCode 42/s);
    assert.equal(plistValue(project.plist, 'CFBundleVersion').textContent, '42');
    assert.equal(plistValue(project.plist, 'CFBundleShortVersionString').textContent, version);
  });

  await t.test('nothing of Firebase is linked or called', async () => {
    await assertLinkedFirebase(project, []);
    assert.doesNotMatch(gradle, /google-services|crashlytics/);
    assert.doesNotMatch(await project.read('ios/Treadline/AppDelegate.swift'), /Firebase/);
  });
});

test('native projects with Firebase files', async (t) => {
  const project = await prebuild(t, { files: FIREBASE_FILES });
  await checkAndroid(t, project);
  await checkIos(t, project);

  await t.test('Crashlytics is linked and started', async () => {
    await assertLinkedFirebase(project, [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
    assert.match(
      await project.read('android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
    assert.match(await project.read('ios/Treadline/AppDelegate.swift'), /FirebaseApp\.configure/);
    assert.match(await project.read('ios/Podfile.properties.json'), /useFrameworks": "dynamic"/);
  });

  await t.test('Firebase reports crashes and nothing else', async () => {
    const settings = JSON.parse(await project.read('firebase.json'))['react-native'];
    assert.equal(settings.crashlytics_auto_collection_enabled, true);
    assert.equal(settings.app_data_collection_default_enabled, false);
    assert.equal(
      metaData(project.manifest, 'firebase_sessions_enabled').getAttribute('android:value'),
      'false',
    );
    assert.equal(plistValue(project.plist, 'FirebaseSessionsEnabled').tagName, 'false');
  });
});

test('a build names each setting that is missing or bad', (t) =>
  assert.rejects(
    prebuild(t, { env: { EXPO_PUBLIC_OSM_URL: 'www.openstreetmap.org' } }),
    /BACKEND_URL is not set; .*OSM_URL is not an http\(s\) address; .*OSM_CLIENT_ID is not set/,
  ));

test('a build with one Firebase file names the other', (t) =>
  assert.rejects(
    prebuild(t, { files: { 'google-services.json': '{}' } }),
    /GoogleService-Info\.plist is missing/,
  ));
