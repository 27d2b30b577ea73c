const cream = (opacity) => `rgba(255, 243, 229, ${opacity})`;

/** Every text colour here keeps a contrast of 4.5 or more on both `screen` and `card`. */
const charcoal = {
  screen: '#2e2e2e',
  splash: '#282828',
  card: '#1c1c1c',
  accent: '#fff3e5',
  onAccent: '#1c1c1c',
  text: '#ffffff',
  textSecondary: '#c4bcb2',
  textFaint: '#aba49b',
  cardBorder: cream(0.1),
  controlBorder: cream(0.2),
  fieldBorder: cream(0.45),
  fieldFill: cream(0.06),
  selectedFill: cream(0.12),
  trough: '#5a5856',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  statusBarShade: 'rgba(28, 28, 28, 0.7)',
  transparent: 'transparent',
  stop: '#ff5252',
  record: '#d92d20',
  error: '#ff6b6b',
  warning: '#ffb14d',
  success: '#74cc78',
  info: '#6cb8f6',
  waiting: '#b3b1f0',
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

export const palettes = { charcoal };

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

export const sizes = { touch: 44, button: 50, column: 600, dialog: 420 };

/** Fills a phone's width, and keeps to the middle of a tablet's. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const iconSizes = { inline: 16, row: 20, bar: 24, state: 48 };

export const typeStyles = (colors) => ({
  caption: { fontSize: 12, color: colors.textSecondary },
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
