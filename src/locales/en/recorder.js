export default {
  defaultName: 'Trace {{date}}',
  notificationTitle: 'Treadline is recording',
  notificationBody: 'Your journey is being saved on this phone. Tap to pause or stop.',
  permissionDenied: 'Treadline needs location access. Allow it in your phone’s settings.',
  locationOff: 'Location is switched off. Turn it on and try again.',
  noPosition: 'No GPS position yet. Try again with a clear view of the sky.',
  cannotStart: 'The GPS would not start, so the trace is paused. Tap Resume to try again.',
  markerNeedsRecording: 'Markers can be dropped only while recording.',
  markerInZone: 'No marker was saved: you are inside an exclusion zone.',
};
