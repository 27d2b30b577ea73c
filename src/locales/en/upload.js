export default {
  faults: {
    required: 'Description required',
    tooLong_one: 'Too long by {{count}} character. OpenStreetMap allows {{max}}.',
    tooLong_other: 'Too long by {{count}} characters. OpenStreetMap allows {{max}}.',
    hiddenCharacter:
      'OpenStreetMap refuses an invisible character here ({{character}}). Type the text again.',
    refusedCharacter: 'OpenStreetMap does not allow “{{character}}” in a tag.',
    tooMany: 'Use at most {{max}} tags.',
    retired: 'OpenStreetMap has retired this visibility. Choose Trackable or Identifiable.',
  },
  errors: {
    missing: 'This trace is no longer on this phone.',
    notReady: 'This trace cannot be uploaded just now.',
    interrupted: 'The upload was interrupted. Retry is safe: it never makes a second copy.',
    sessionEnded: 'Your session had ended, so the trace was not uploaded.',
    zonesUnchecked:
      'Your exclusion zones could not be synced, so nothing was sent. Retry in a few minutes.',
    timeout: 'The upload timed out. Retry is safe: it never makes a second copy.',
    rejected: 'The trace was refused: {{message}}',
    forbidden: 'OpenStreetMap does not let your account upload: {{message}}',
    inProgress: 'An earlier attempt is still on its way to OpenStreetMap.',
    outcomeUnknown: 'OpenStreetMap gave no clear answer, so it may or may not have the trace.',
    didNotArrive: 'OpenStreetMap does not have this trace. Retry sends it.',
    tooManyPoints:
      'OpenStreetMap takes at most {{limit, number}} points in a trace, so nothing was sent. Trim it, then retry.',
    tooLarge: 'This trace is too large to upload. Trim it, then retry.',
    rateLimited: 'Too many uploads in a short time.',
    withWait: '{{message}} Retry after {{time}}',
    osmUnreachable: 'OpenStreetMap could not be reached. Retry in a few minutes.',
    osmUnavailable: 'OpenStreetMap is not taking uploads just now. Retry later.',
    serverUnavailable: 'The Treadline server is unavailable. Retry in a few minutes.',
    unexpectedReply: 'The server gave an unexpected answer ({{status}}). Retry later.',
  },
  unanswered: 'This trace may already be online',
  unconfirmed_one: '{{count}} upload was not confirmed',
  unconfirmed_other: '{{count}} uploads were not confirmed',
  earlierVersion: {
    title: 'An earlier version is online, as trace {{id}}',
    message: 'An earlier attempt had arrived, so your changes since then were not sent.',
    remove: 'Remove it on OpenStreetMap',
  },
  receipt: {
    title: 'Sent to OpenStreetMap',
    unansweredTitle: 'Sent, but not confirmed',
    points: '{{points}} sent',
    pointsOnMap: '{{points}} sent, drawn red on the map',
    pointsUnknown:
      'This phone has no record of which points went. The map shows today’s trim and zones, which may not have applied.',
    hiddenSince:
      'Your trim and zones now hide {{points}} of them. That does not change what was sent.',
    erasedSince: 'You have since erased {{points}} of them from this phone only.',
    editHint: 'To change these, edit the trace on the OpenStreetMap site.',
    retryHint:
      'Retry looks for it first. If it is not there, Retry sends the trace as it is now (points: {{points}}).',
  },
  onDelete: {
    unanswered: 'It may already be online, or this may be your only copy.',
    processing:
      'Its online copy, trace {{id}}, is not deleted. It is still being processed: if that fails, this is your only copy.',
    published: 'Its online copy, trace {{id}}, is not deleted.',
    gone: 'Trace {{id}} is no longer on OpenStreetMap, so this may be your only copy.',
  },
  restored: {
    updated_one: '1 trace took newer words, a newer trim or news of its upload from the backup.',
    updated_other:
      '{{count, number}} traces took newer words, a newer trim or news of their upload from the backup.',
    kept_one: '1 trace differs from the backup: it keeps this phone’s later words or its trim.',
    kept_other:
      '{{count, number}} traces differ from the backup: they keep this phone’s later words or their trim.',
  },
  steps: {
    waiting: 'Waiting its turn',
    syncing: 'Checking your zones',
    preparing: 'Preparing the file',
    sending: 'Sending',
    confirming: 'Waiting for OpenStreetMap',
  },
};
