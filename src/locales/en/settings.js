export default {
  title: 'Settings',
  recording: {
    title: 'Recording',
    method: 'Recording method',
    modes: { distance: 'Distance', time: 'Time' },
    labels: {
      distanceM: 'Distance between points',
      intervalS: 'Time between points',
      maxAccuracyM: 'Accuracy filter',
    },
    hints: {
      distanceM: 'Shorter follows bends more closely.',
      intervalS: 'Points are saved even while you stand still.',
      maxAccuracyM: 'Positions less accurate than this are dropped.',
    },
  },
  privacy: {
    title: 'Privacy and uploads',
    zones_one: '{{count}} zone',
    zones_other: '{{count}} zones',
    noZones: 'None yet. Hide your home or workplace.',
    defaultVisibility: 'Default visibility',
    visibilityHint: 'For new traces. You can change it on each one before uploading.',
    defaultWords: 'Default description and tags',
    noWords: 'None. Set them to upload without typing.',
    wordsHint:
      'New recordings start with these. Others may read them on OpenStreetMap, so name no private place.',
  },
  display: {
    title: 'Display',
    units: 'Units',
    systems: { metric: 'Metric (km, m)', imperial: 'Imperial (mi, ft)' },
    theme: 'Theme',
    themes: { charcoal: 'Charcoal', daylight: 'Daylight' },
    keepScreenOn: 'Keep screen on',
    keepScreenOnHint: 'While recording. Uses more battery.',
  },
  account: {
    title: 'Account and sync',
    kind: 'OpenStreetMap account',
    endsRecording: 'This also stops the trace that you are recording, and saves it.',
    pausesRecording:
      'This also pauses your trace, which is still too short to save. It keeps its markers until you sign in again.',
  },
  sync: {
    states: {
      synced: 'Settings and zones synced',
      partly: 'Partly synced',
      syncing: 'Syncing…',
      failed: 'Not synced',
    },
    last: 'Last synced {{time}}',
    never: 'Never synced on this phone',
    waiting_one: '{{count}} change is waiting on this phone',
    waiting_other: '{{count}} changes are waiting on this phone',
    now: 'Sync now',
    localOnly:
      'Some zones or settings are only on this phone, because the server no longer has them. A new phone would not know them.',
    resend: 'Sync them again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your traces, zones and settings stay on this phone for when you sign in again. Other accounts cannot see them.',
  },
  erase: {
    action: 'Delete my server data',
    title: 'Delete your server data?',
    message:
      'This erases all that Treadline’s server holds about you, and signs you out on every device.',
    kept: 'Your phones keep their traces, zones and settings. Uploaded traces stay on OpenStreetMap.',
  },
  restore: {
    action: 'Use the server’s copy',
    title: 'Use the server’s copy?',
    message:
      'Zones and settings that were never synced will be missing, so check your zones before you record. The damaged copy is kept aside.',
    confirm: 'Restore',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    independence:
      'Treadline is an independent app. It is not endorsed by or affiliated with the OpenStreetMap Foundation, which owns the OpenStreetMap trademark.',
    privacy: 'Your privacy',
    everyStyle: 'Every style',
    topics: {
      phone: 'On this phone',
      uploads: 'When you upload',
      server: 'On Treadline’s server',
      maps: 'Maps and nearby traces',
      crashes: 'Crash reports',
      limits: 'What zones cannot hide',
    },
    facts: {
      phone:
        'Traces stay here until you upload, share or export them. Nothing is recorded inside an exclusion zone.',
      uploads:
        'The route and its times pass through Treadline’s server to OpenStreetMap, and become public. Your zones are cut out first, and markers are left out.',
      server:
        'Your OpenStreetMap user number, sessions, a record of each upload, and your settings and zones, encrypted. You can delete it all in Settings.',
      maps: 'The map’s provider sees your IP address and the areas that you view. Nearby traces are fetched by grid square, never by your position. A check against the map asks OpenStreetMap for the squares along what you would publish.',
      crashes:
        'A crash can be reported to Firebase Crashlytics with your user number, an install ID and details of the phone. It holds no positions.',
      limits:
        'An isolated house, a dead-end road, a long stop in mid-trace, or traces that you uploaded earlier.',
    },
  },
  saveFailed: 'That could not be saved, so nothing changed. Free some space and try again.',
  invalid: 'That is not a valid value for {{field}}.',
};
