export default {
  export: {
    allInCircle:
      'Nothing is left to publish: this trace lies in or near your zone “{{zone}}”. To publish the part outside the zone, edit the zone and switch off its publishing circle.',
    allInZone: 'Nothing is left to publish: this trace lies inside your zone “{{zone}}”.',
    tooFewPoints: 'Nothing is left to publish: no part of this trace has two points in a row.',
    needsSync:
      'This phone has not fetched your exclusion zones yet. Connect to the internet, then share again.',
    traceChanged: 'A trace changed while its file was being written. Try again.',
  },
};
