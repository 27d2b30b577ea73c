export default {
  traceCount_one: '1 trace',
  traceCount_other: '{{count, number}} traces',
  selectAll: 'Select all',
  selectNone: 'Select none',
  selected_one: '1 selected',
  selected_other: '{{count, number}} selected',
  changed_one: '1 trace changed',
  changed_other: '{{count, number}} traces changed',
  sentStay_one: '1 selected trace was already sent, and stays as it is.',
  sentStay_other: '{{count, number}} selected traces were already sent, and stay as they are.',
  tags: {
    title_one: 'Tags of 1 trace',
    title_other: 'Tags of {{count, number}} traces',
    hint: 'Every selected trace gets these, and keeps its others. Separate them with commas.',
  },
  share: {
    hidden_one: '1 trace was left out, because your zones hide all of it.',
    hidden_other: '{{count, number}} traces were left out, because your zones hide all of them.',
  },
  remove: {
    title_one: 'Delete 1 trace?',
    title_other: 'Delete {{count, number}} traces?',
    message_one: 'It will be erased from this phone for good.',
    message_other: 'They will be erased from this phone for good.',
    onlyHere_one: '1 is not known to be on OpenStreetMap, so this may be its only copy.',
    onlyHere_other:
      '{{count, number}} are not known to be on OpenStreetMap, so these may be their only copies.',
    online_one: '1 that was sent stays online.',
    online_other: '{{count, number}} that were sent stay online.',
    running: 'Deleting',
    stop: 'Stop deleting',
    done_one: '1 trace deleted',
    done_other: '{{count, number}} traces deleted',
  },
  hold: {
    keep: 'Keep on phone',
    keepHint: 'It is not uploaded, and does not show under “Not uploaded”.',
    lift: 'Allow upload',
    why: {
      keepOnPhone: 'You keep this trace on the phone, so it is not uploaded.',
      alreadyOnline:
        'Your trace {{id}} on OpenStreetMap, “{{fileName}}”, seems to be this journey, so it is not uploaded again.',
    },
    refusal: 'This trace is kept on the phone or is already on OpenStreetMap, so it was not sent.',
  },
  imported: {
    checking: 'Looking for copies among your traces on OpenStreetMap…',
    unchecked:
      'OpenStreetMap could not be asked for copies. That will be done before any of this is uploaded.',
    online_one: '1 trace is already on OpenStreetMap, and will not be uploaded again.',
    online_other:
      '{{count, number}} traces are already on OpenStreetMap, and will not be uploaded again.',
  },
  words: {
    title: 'Check these words',
    explanation: 'They came with an imported file, and will go to OpenStreetMap with it.',
    drop: 'Leave them out',
    change: 'Change them first',
    dropped: 'The imported words will be removed.',
    refusal: 'Check the description and tags that came with this trace’s file first.',
  },
};
