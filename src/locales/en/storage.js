export default {
  full: 'Your phone’s storage is full. Free some space and try again.',
  failed: 'Your phone’s storage did not respond. Try again.',
  cannotOpen: 'Your traces could not be opened. They have been left as they are.',
  tooNew: 'Your traces were saved by a newer Treadline. Update the app to open them.',
  traceChanged: 'The trace changed while it was being read. Try again.',
  traceDamaged: 'Some points of “{{name}}” are missing from this phone, so it cannot be read.',
  trimTooShort: 'A trimmed trace needs at least 2 points.',
  unexpected: 'Something went wrong. Try again.',
};
