export default {
  unreadable:
    'Your zones and settings could not be read. Until they can be, nothing is recorded or uploaded.',
  tooMany: 'An account can have {{limit}} zones. Delete one first.',
};
