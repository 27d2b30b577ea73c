const cream = (opacity) => `rgba(255, 243, 229, ${opacity})`;
const ink = (opacity) => `rgba(28, 28, 28, ${opacity})`;

/** Cream on charcoal. Text keeps a contrast of 4.5 or more on everything that it stands on. */
const charcoal = {
  scheme: 'dark',
  screen: '#2e2e2e',
  card: '#1c1c1c',
  accent: '#fff3e5',
  onAccent: '#1c1c1c',
  text: '#ffffff',
  textSecondary: '#d6cec3',
  textFaint: '#b8b1a7',
  cardBorder: cream(0.1),
  controlBorder: cream(0.2),
  fieldBorder: cream(0.45),
  fieldFill: cream(0.06),
  selectedFill: cream(0.12),
  trough: '#5a5856',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  statusBarShade: ink(0.7),
  transparent: 'transparent',
  stop: '#ff5252',
  record: '#d92d20',
  paused: '#ffb14d',
  onPaused: '#1c1c1c',
  error: '#ff6b6b',
  warning: '#ffb14d',
  success: '#74cc78',
  info: '#6cb8f6',
  /** A text colour and the opaque fill behind it, for chips, banners and badges. */
  tones: {
    neutral: { text: '#fff3e5', fill: '#3b3936' },
    waiting: { text: '#b3b1f0', fill: '#302f42' },
    info: { text: '#6cb8f6', fill: '#1d3040' },
    success: { text: '#74cc78', fill: '#223624' },
    warning: { text: '#ffb14d', fill: '#40301a' },
    error: { text: '#ff8a8a', fill: '#432323' },
  },
};

/** Charcoal on cream, for the sun. Text keeps a contrast of 7 or more, and borders are firmer. */
const daylight = {
  scheme: 'light',
  screen: '#fff3e5',
  card: '#fffdfa',
  accent: '#242424',
  onAccent: '#fff3e5',
  text: '#141414',
  textSecondary: '#3f3b36',
  textFaint: '#4d4841',
  cardBorder: ink(0.18),
  controlBorder: ink(0.5),
  fieldBorder: ink(0.65),
  fieldFill: '#ffffff',
  selectedFill: ink(0.12),
  trough: '#b9ae9f',
  backdrop: ink(0.6),
  statusBarShade: cream(0.8),
  transparent: 'transparent',
  stop: '#a1140a',
  record: '#ff5252',
  paused: '#ffb14d',
  onPaused: '#1c1c1c',
  error: '#961208',
  warning: '#663800',
  success: '#14521e',
  info: '#0a4585',
  tones: {
    neutral: { text: '#242424', fill: '#f0e3d1' },
    waiting: { text: '#38338c', fill: '#e6e3fa' },
    info: { text: '#0a4585', fill: '#d9eafb' },
    success: { text: '#14521e', fill: '#d9efd6' },
    warning: { text: '#663800', fill: '#ffdfa6' },
    error: { text: '#8a1007', fill: '#ffdad4' },
  },
};

export const palettes = { charcoal, daylight };

/** The system draws the splash before the app can say which theme it has. */
export const SPLASH_COLOR = '#282828';

export const mapColors = {
  plain: '#e9e3d7',
  casing: '#ffffff',
  darkCasing: '#1c1c1c',
  track: '#e5231b',
  ownTrace: '#00695c',
  unmapped: '#ffe100',
  withheld: '#5b3fc4',
  trimmed: '#6f6b66',
  start: '#2e9e44',
  end: '#1c1c1c',
  zone: '#2d89ef',
  marker: '#ffc107',
  position: '#1a73e8',
  publicPoint: '#6b6b6b',
  highlight: '#8e24aa',
  creditFill: 'rgba(255, 255, 255, 0.85)',
};

export const space = { xs: 5, sm: 10, md: 15, lg: 20, xl: 30 };

export const radii = { chip: 6, field: 8, row: 10, card: 15, pill: 20, round: 999 };

export const sizes = { touch: 44, button: 50, column: 600, dialog: 420, shortScreen: 650 };

/** Fills a phone's width, and keeps to the middle of a tablet's. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const iconSizes = { inline: 16, row: 20, bar: 24, state: 48 };

export const fieldBox = (colors) => ({
  flexDirection: 'row',
  alignItems: 'center',
  borderRadius: radii.field,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  backgroundColor: colors.fieldFill,
});

export const typeStyles = (colors) => ({
  caption: { fontSize: 13, color: colors.textSecondary },
  secondary: { fontSize: 14, lineHeight: 19, color: colors.textSecondary },
  label: { fontSize: 14, fontWeight: '600', color: colors.accent },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  strong: { fontSize: 16, fontWeight: '700', color: colors.accent },
  section: { fontSize: 18, fontWeight: '700', color: colors.accent },
  title: { fontSize: 20, fontWeight: '700', color: colors.accent },
  figure: { fontSize: 28, fontWeight: '700', color: colors.accent, fontVariant: ['tabular-nums'] },
  display: { fontSize: 45, fontWeight: '700', color: colors.accent },
});

/** How far text grows with the phone's setting. Figures start out large, and bars have no room. */
export const textScales = { full: 2, figure: 1.5, bar: 1.4 };

export const opacities = { pressed: 0.6, disabled: 0.5 };

export const shadows = { floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' } };
