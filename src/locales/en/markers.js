export default {
  title: 'Marker',
  drop: 'Marker',
  saved: 'Marker saved',
  savedAs: 'Marker saved: {{preset}}',
  titleWithTime: 'Marker at {{time}}',
  kind: 'What is here',
  note: 'Note',
  noteHint: 'Markers go into files you share, never into uploads.',
  remove: {
    title: 'Delete this marker?',
    message: 'Its note goes with it. The track stays as it is.',
    confirm: 'Delete marker',
  },
  presets: {
    gate: 'Gate',
    bench: 'Bench',
    pathJunction: 'Path junction',
    steps: 'Steps',
    bridge: 'Bridge',
    crossing: 'Crossing',
    signpost: 'Signpost',
    drinkingWater: 'Drinking water',
    busStop: 'Bus stop',
    surfaceChange: 'Surface change',
  },
  kinds: { plain: 'Marker', photo: 'Photo', audio: 'Voice note' },
  errors: {
    noFreshFix:
      'Nothing was saved: there is no fresh GPS position. Try again, or long-press the map.',
    lowAccuracy: 'Nothing was saved: GPS accuracy is too low. Try again, or long-press the map.',
    approximateOnly:
      'Nothing was saved: markers need precise location. Allow it in your phone’s settings.',
    inZone: 'No marker was saved: that spot is inside an exclusion zone.',
    moveIntoZone: 'A marker cannot be moved into an exclusion zone.',
    gone: 'That marker has been erased.',
    traceGone: 'Nothing was saved: the trace has been discarded.',
    tooMany: 'A trace holds up to {{limit, number}} markers. Stop it and record a new one.',
    tooManyFiles:
      'One zip holds up to {{limit, number}} traces, photos and voice notes. Share some traces for your editor, delete them, and try again.',
    notSaved: {
      photo: 'The photo was not saved. The phone may be full: free some space and try again.',
      audio: 'The voice note was not saved. The phone may be full: free some space and try again.',
    },
    wrongFormat: {
      photo: 'A photo must be a JPEG file.',
      audio: 'A voice note must be a WAV file.',
    },
  },
};
