import type { TextStyle } from 'react-native';

export const lightColors = {
  canvas: '#F5F7F3',
  surface: '#FFFFFF',
  /** Cards, tracks and other low-contrast fills that sit on `surface`. */
  surfaceMuted: '#F5F7F3',
  /** Floating cards and dialogs. */
  surfaceRaised: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  nonWorkingDay: '#F3F5F1',
  text: '#171C19',
  textSecondary: '#5F6962',
  separator: '#DDE3DB',
  /** Between the rows and the periods of a chart. */
  gridLine: 'rgba(95, 115, 90, 0.12)',
  accent: '#24594A',
  onAccent: '#FFFFFF',
  accentTint: '#E5F0EA',
  taskDone: '#3F72A3',
  taskRemaining: '#B9D0E6',
  criticalDone: '#C8352B',
  criticalRemaining: '#F3BDB8',
  blueSeriesDone: '#3F72A3',
  blueSeriesRemaining: '#B9D0E6',
  ochreSeriesDone: '#A8741A',
  ochreSeriesRemaining: '#F0D9A8',
  violetSeriesDone: '#7358B5',
  violetSeriesRemaining: '#D3C8EE',
  tealSeriesDone: '#1B8580',
  tealSeriesRemaining: '#A9DEDA',
  oliveSeriesDone: '#66852A',
  oliveSeriesRemaining: '#CFE0A6',
  pinkSeriesDone: '#B04A92',
  pinkSeriesRemaining: '#EDC2E0',
  brownSeriesDone: '#86603F',
  brownSeriesRemaining: '#DCC7B4',
  indigoSeriesDone: '#3B4A9E',
  indigoSeriesRemaining: '#A9B2E6',
  greySeriesDone: '#7C867F',
  greySeriesRemaining: '#DDE3DB',
  /** Translucent, so that it lies over the rows without hiding them. */
  nonWorkingOverlay: 'rgba(70, 100, 50, 0.055)',
  baseline: '#8A938D',
  link: '#7C867F',
  green: '#1F7244',
  amber: '#8A5A00',
  red: '#BF3028',
  onRed: '#FFFFFF',
  greenTint: '#E5F0EA',
  amberTint: '#FDF1D7',
  redTint: '#FCEBE9',
  /** Toasts and tooltips. */
  inverseSurface: '#171C19',
  onInverse: '#FFFFFF',
  inverseAccent: '#7CCBA8',
  pressed: 'rgba(23, 28, 25, 0.06)',
  backdrop: 'rgba(14, 18, 16, 0.36)',
  shadow: 'rgba(23, 28, 25, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  canvas: '#0E1210',
  surface: '#161B18',
  surfaceMuted: '#1F2622',
  surfaceRaised: '#222925',
  selectedSegment: '#46524A',
  nonWorkingDay: '#1B211D',
  text: '#E9EEEA',
  textSecondary: '#9BA69F',
  separator: '#333D37',
  gridLine: 'rgba(200, 235, 210, 0.07)',
  accent: '#7CCBA8',
  onAccent: '#0B1F17',
  accentTint: '#1D3129',
  taskDone: '#79ADDF',
  taskRemaining: '#33506C',
  criticalDone: '#FF7A6E',
  criticalRemaining: '#74332E',
  blueSeriesDone: '#79ADDF',
  blueSeriesRemaining: '#33506C',
  ochreSeriesDone: '#E0AB4A',
  ochreSeriesRemaining: '#5E4718',
  violetSeriesDone: '#B09BEA',
  violetSeriesRemaining: '#483B70',
  tealSeriesDone: '#55C7C0',
  tealSeriesRemaining: '#1C5451',
  oliveSeriesDone: '#A6C765',
  oliveSeriesRemaining: '#41521F',
  pinkSeriesDone: '#E68FCB',
  pinkSeriesRemaining: '#66305A',
  brownSeriesDone: '#C79F7C',
  brownSeriesRemaining: '#54402F',
  indigoSeriesDone: '#8290F0',
  indigoSeriesRemaining: '#2C3575',
  greySeriesDone: '#8A958E',
  greySeriesRemaining: '#363F39',
  nonWorkingOverlay: 'rgba(200, 235, 210, 0.032)',
  baseline: '#68726B',
  link: '#8A958E',
  green: '#74D19A',
  amber: '#F0BC5C',
  red: '#FF7A6E',
  onRed: '#2A0B08',
  greenTint: '#1D3129',
  amberTint: '#372B12',
  redTint: '#3A1D1A',
  inverseSurface: '#E9EEEA',
  onInverse: '#171C19',
  inverseAccent: '#24594A',
  pressed: 'rgba(233, 238, 234, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 52,
  row: 52,
  tabBar: 54,
  /** Forms and lists stop growing at this width on tablets. */
  maxContentWidth: 680,
} as const;

/** Milliseconds. */
export const motion = { enter: 260, exit: 160 } as const;

/** The largest text scale for labels in controls of a fixed size, such as tabs and headers. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** The largest text scale for a heading. At twice its size, a long word is wider than a phone. */
export const MAX_HEADING_FONT_SCALE = 1.5;

/** An input in a row widens with the text scale up to this factor, at which it still fits a 320 pt screen. */
export const MAX_CONTROL_WIDTH_SCALE = 2;

export const typography = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  sectionTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  metric: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  microStrong: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
