export default {
  defaultName: 'Trace {{date}}',
  // Android cannot change these from the background, so they claim nothing that could become false.
  notificationTitle: 'Treadline is using your location',
  notificationBody: 'A trace is open. Tap to check, pause or stop it.',
  permissionDenied: 'Treadline needs location access. Allow it in your phone’s settings.',
  locationOff: 'Location is switched off. Turn it on and try again.',
  noPosition: 'No GPS position yet. Try again with a clear view of the sky.',
  cannotStart: 'The GPS would not start, so the trace is paused. Tap Resume to try again.',
  batterySettings: 'Exempt Treadline from battery saving',
  losses: {
    title_one: 'A stretch was not recorded',
    title_other: '{{count}} stretches were not recorded',
    line: '{{length}} from {{time}}: {{cause}}.',
    causes: {
      noSignal: 'the phone gave no GPS position',
      lowAccuracy: 'accuracy was too low',
      approximateOnly: 'location was only approximate',
      locationOff: 'location was switched off',
      permissionWithdrawn: 'location was not allowed',
      whileUsingOnly: 'location was not allowed in the background',
      gpsStopped: 'the GPS could not start',
    },
  },
  disclosure: {
    title: 'Location and privacy',
    use: 'Treadline collects location data to record your trace, even when the app is closed or not in use.',
    limits:
      'It does so only from Record to Pause or Stop. A trace leaves this phone only when you upload or share it.',
    policy: 'Privacy policy',
    accept: 'Continue',
    decline: 'Not now',
  },
};
