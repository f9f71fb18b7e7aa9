import type { TextStyle } from 'react-native';

export const colors = {
  page: '#000000',
  surface: '#1A1A1A',
  raised: '#262626',
  border: '#333333',
  outline: '#666666',

  text: '#FFFFFF',
  textSoft: '#CCCCCC',
  textMuted: '#999999',
  /** For text on teal, cream and red, where white fails AA contrast. */
  onAccent: '#000000',

  teal: '#04A7C7',
  tealDeep: '#0091AD',
  /** The one teal that carries white text. */
  tealDark: '#006B7D',
  cream: '#FCD3AA',
  online: '#4ADE80',
  danger: '#FF6B6B',

  tealWash: 'rgba(4, 167, 199, 0.14)',
  creamWash: 'rgba(252, 211, 170, 0.08)',
  creamSelected: 'rgba(252, 211, 170, 0.15)',
  creamLine: 'rgba(252, 211, 170, 0.35)',
  dangerWash: 'rgba(255, 107, 107, 0.1)',
  whiteWash: 'rgba(255, 255, 255, 0.05)',
  whiteSelected: 'rgba(255, 255, 255, 0.1)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.25)',
  dots: 'rgba(252, 211, 170, 0.05)',
  onPhoto: 'rgba(0, 0, 0, 0.55)',
  /** The lightest ground for a caption: white text on it has AA contrast over a white photo. */
  shade: 'rgba(0, 0, 0, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  action: [colors.tealDeep, colors.teal],
  brand: [colors.teal, colors.cream],
  glass: ['rgba(255, 255, 255, 0.08)', 'rgba(255, 255, 255, 0.02)'],
  divider: [colors.clear, 'rgba(252, 211, 170, 0.25)', 'rgba(4, 167, 199, 0.15)', colors.clear],
  underline: [colors.clear, colors.cream, colors.clear],
  aboveShade: ['rgba(0, 0, 0, 0)', colors.shade],
  photoShade: [colors.shade, 'rgba(0, 0, 0, 0.9)'],
  intoPage: [colors.shade, colors.page],
  /** Behind the silhouettes that stand in for hidden likes. Muted, since a blur saturates. */
  lagoon: ['#9CC7CD', '#3F7A85'],
  peach: ['#E9D3BE', '#BE9078'],
  rose: ['#E3C0CB', '#A2788E'],
  lilac: ['#BFBBDD', '#74709F'],
} as const;

/** The drawn people on Welcome. */
export const figures = {
  skins: ['#EEBF98', '#9A6240', '#DBA27A'],
  hair: ['#5A2150', '#15110F', '#1D3557'],
} as const;

export const shadows = {
  glow: '0 4px 18px rgba(4, 167, 199, 0.35)',
  lifted: '0 6px 20px rgba(0, 0, 0, 0.55)',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, round: 999 } as const;

export const sizes = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  control: 52,
  gutter: space.lg,
  column: 480,
  wideColumn: 1040,
  dialog: 400,
  dot: 10,
  badge: 18,
  bar: 4,
  textArea: 120,
  icon: { xs: 14, sm: 18, md: 22, lg: 28, xl: 48 },
  disc: { sm: 40, md: 64, lg: 96 },
  avatar: { xs: 32, sm: 40, md: 52, lg: 80, xl: 120 },
  /** Width over height. */
  tileRatio: 0.88,
} as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** How far the system's text size enlarges a text. */
export const textScale = {
  full: 2,
  /** Type that is large to begin with grows less, as it does in the platforms' own styles. */
  large: 1.6,
  /** On a photo or in a track, which cannot grow with it. */
  confined: 1.3,
} as const;

export const motion = {
  quickMs: 160,
  calmMs: 260,
  pulseMs: 900,
  pressedScale: 0.96,
  disabledOpacity: 0.45,
} as const;
