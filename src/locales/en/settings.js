export default {
  saveFailed: 'That could not be saved, so nothing changed. Free some space and try again.',
  invalid: 'That is not a valid value for {{field}}.',
};
