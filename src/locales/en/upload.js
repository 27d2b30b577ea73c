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
    inProgress: 'An earlier attempt is still on its way to OpenStreetMap. Retry after {{time}}.',
    outcomeUnknown:
      'OpenStreetMap took the file but did not confirm it, and may still be working. Retry looks for it there, and can send it again after {{time}}.',
    tooLarge: 'This trace is too large to upload. Trim it, then retry.',
    rateLimited: 'Too many uploads in a short time. Retry after {{time}}.',
    osmUnreachable: 'OpenStreetMap could not be reached. Retry in a few minutes.',
    osmUnavailable: 'OpenStreetMap is not taking uploads just now. Retry later.',
    serverUnavailable: 'The Treadline server is unavailable. Retry in a few minutes.',
    unexpectedReply: 'The server gave an unexpected answer ({{status}}). Retry later.',
  },
  steps: {
    waiting: 'Waiting its turn',
    syncing: 'Checking your zones',
    preparing: 'Preparing the file',
    sending: 'Sending',
    confirming: 'Waiting for OpenStreetMap',
  },
};
