import { Platform } from 'react-native';

export const colors = {
  background: '#0a0e17',
  homeGradient: ['#0f172a', '#1e293b', '#0f172a'],
  panel: '#1e1e1e',
  row: '#2a2a2a',
  track: '#52525b',
  glass: 'rgba(255, 255, 255, 0.05)',
  glassBorder: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#ffffff',
  textMuted: 'rgba(255, 255, 255, 0.7)',
  textOnLight: '#1a1206',
  amber: '#fbbf24',
  amberTint: 'rgba(251, 191, 36, 0.14)',
  violet: '#6200ee',
  lavender: '#c4a7ff',
  teal: '#03dac6',
  danger: '#cf6679',
  // The danger fill has less than 4.5:1 against a row, so text takes a lighter shade.
  dangerText: '#f09aa9',
  ivory: '#f4ecd8',
  shadow: '#000000',
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radii = { segment: 8, row: 14, panel: 20, sheet: 24, pill: 999 };
export const sizes = { target: 44, compactTarget: 40, maxContentWidth: 680 };

export const typography = {
  title: { fontSize: 28, fontWeight: '700', color: colors.amber },
  section: { fontSize: 18, fontWeight: '700', color: colors.text },
  row: { fontSize: 16, color: colors.text },
  control: { fontSize: 14, fontWeight: '600', color: colors.text },
  subtitle: { fontSize: 14, lineHeight: 20, color: colors.textMuted },
  meta: { fontSize: 12, color: colors.textMuted },
  value: { fontSize: 14, fontWeight: '700', color: colors.teal, fontVariant: ['tabular-nums'] },
  label: {
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
};

/** Text in the fixed-height bars around the neck grows with the system setting only this far. */
export const COMPACT_FONT_SCALE = 1.3;
/** In a browser, SVG text and tab labels do not get the font of other text by themselves. */
export const SYSTEM_FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** Lets a browser move and fade a view without repainting it, as phones always do. */
export const COMPOSITED_LAYER = Platform.select({ web: { willChange: 'transform, opacity' } });

/** Keeps a browser from laying out the whole screen when the content of a fixed-size view changes. */
export const CONTAINED_LAYOUT = Platform.select({ web: { contain: 'strict' } });

export const surfaces = {
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  selected: {
    backgroundColor: colors.amberTint,
    borderColor: colors.amber,
    boxShadow: '0 0 8px rgba(251, 191, 36, 0.35)',
  },
};

export const neckColors = {
  wire: ['#43474d', '#d5d9de', '#8d939b', '#33363b'],
  nut: ['#bfb394', '#fbf5e4', '#efe5cb', '#a89b7b'],
  pearl: ['#ffffff', '#d9e6e8', '#e6d7e6', '#9fb0b4'],
  binding: '#d9c9a3',
  soundHole: '#070403',
  dimmedMarker: '#40362f',
  stripShade: 'rgba(10, 14, 23, 0.78)',
};

const BRONZE = ['#6b4420', '#f0c48a', '#b9803f', '#42280f'];
const NICKEL = ['#5f6670', '#eef1f5', '#a6adb7', '#3c4149'];
const STEEL = ['#b9c0c9', '#ffffff', '#d5dae0', '#7d858f'];
const NYLON = ['#b8b09a', '#fffdf3', '#e8e1cb', '#968e78'];
const STEEL_GAUGES = [1.5, 1.8, 2.3, 2.9, 3.5, 4];

/** By instrument type. `gauges` are in points from string 1; `top` runs from center to edge. */
export const guitarFinishes = {
  classical: {
    wood: ['#17110e', '#2b201a', '#1b1410'],
    grain: '#5c4638',
    top: ['#eab065', '#d28c3e', '#8f5220'],
    wound: NICKEL,
    plain: NYLON,
    firstWoundString: 4,
    gauges: [2.4, 2.8, 3.3, 2.8, 3.4, 4],
  },
  acoustic: {
    wood: ['#1a0d08', '#2e160d', '#241009'],
    grain: '#8a4a2a',
    top: ['#f2b544', '#b4541a', '#2a1007'],
    wound: BRONZE,
    plain: STEEL,
    firstWoundString: 3,
    gauges: STEEL_GAUGES,
  },
  electric: {
    wood: ['#43240f', '#693b18', '#4f2a11'],
    grain: '#c08446',
    top: ['#e5533a', '#a11d1d', '#36080a'],
    wound: NICKEL,
    plain: STEEL,
    firstWoundString: 4,
    gauges: STEEL_GAUGES,
  },
  overdrive: {
    wood: ['#0b0b0d', '#1b1a1e', '#101012'],
    grain: '#4c4954',
    top: ['#7c3aed', '#3b1580', '#0d0620'],
    wound: NICKEL,
    plain: STEEL,
    firstWoundString: 4,
    gauges: STEEL_GAUGES,
  },
};

export const pedalColors = {
  overdrive: '#fb923c',
  delay: '#60a5fa',
  chorus: '#4ade80',
  reverb: colors.lavender,
  flanger: '#f472b6',
};
