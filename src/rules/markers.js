export const MARKER_PRESETS = [
  'gate',
  'bench',
  'pathJunction',
  'steps',
  'bridge',
  'crossing',
  'signpost',
  'drinkingWater',
  'busStop',
  'surfaceChange',
];
