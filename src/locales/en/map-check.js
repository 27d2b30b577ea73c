export default {
  errors: {
    busy: 'OpenStreetMap is busy. Try again in a minute.',
    refused: 'OpenStreetMap did not send its map. Try again later.',
    nothingToCheck: 'All of this trace is hidden, so there is nothing to check.',
    changed: 'The trace or your zones changed, so the check stopped.',
  },
};
