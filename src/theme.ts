// Design tokens. LOOK.md explains their use.

const INK = '#2B1220';

const lightColors = {
  background: '#FBF2E3',
  surface: '#FFFDF9',
  surfaceMuted: '#F3E6D0',
  outline: INK,
  border: '#DFCBB0',
  text: INK,
  textSecondary: '#6C4D55',
  primary: '#FFA41F',
  onPrimary: INK,
  primaryContainer: '#FFE9BF',
  onPrimaryContainer: '#8F4700',
  netYield: '#9BD187',
  netYieldContainer: '#E4F2DA',
  onNetYieldContainer: '#2B6526',
  waste: '#CE2F68',
  wasteContainer: '#FCE2EB',
  onWasteContainer: '#AB1B4E',
  error: '#B3261E',
  errorContainer: '#FDE5E0',
  navigation: INK,
  onNavigation: '#C9AFB4',
  /** The same in both themes: the fill of a button on `primary`, of a toast and of a tooltip. */
  ink: INK,
  onInk: '#FFFDF9',
  scrim: 'rgba(43, 18, 32, 0.56)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#190F15',
  surface: '#271A22',
  surfaceMuted: '#33242D',
  outline: '#46333E',
  border: '#46333E',
  text: '#FAEEE3',
  textSecondary: '#C9AFB4',
  primary: '#FFB443',
  onPrimary: INK,
  primaryContainer: '#44300F',
  onPrimaryContainer: '#FFC468',
  netYield: '#9BD187',
  netYieldContainer: '#21341E',
  onNetYieldContainer: '#A9DD96',
  waste: '#F0679A',
  wasteContainer: '#451B2B',
  onWasteContainer: '#FF93B8',
  error: '#FF9A8F',
  errorContainer: '#47201C',
  navigation: '#271A22',
  onNavigation: '#C9AFB4',
  ink: INK,
  onInk: '#FFFDF9',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** `systemWeight` applies to the system font, which draws the scripts that `family` lacks. */
export const fonts = {
  title: { family: 'BricolageGrotesque_700Bold', systemWeight: '700' },
  regular: { family: 'NunitoSans_400Regular', systemWeight: '400' },
  bold: { family: 'NunitoSans_800ExtraBold', systemWeight: '700' },
  figure: { family: 'SpaceGrotesk_700Bold', systemWeight: '700' },
} as const;

export interface TypeToken {
  font: keyof typeof fonts;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  isUppercase?: boolean;
}

export const typography = {
  titleLarge: { font: 'title', fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  titleMedium: { font: 'title', fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  titleSmall: { font: 'title', fontSize: 19, lineHeight: 25 },
  bodyLarge: { font: 'regular', fontSize: 17, lineHeight: 24 },
  bodyMedium: { font: 'regular', fontSize: 15, lineHeight: 21 },
  bodySmall: { font: 'regular', fontSize: 13, lineHeight: 18 },
  labelLarge: { font: 'bold', fontSize: 17, lineHeight: 23 },
  labelMedium: { font: 'bold', fontSize: 15, lineHeight: 21 },
  labelSmall: { font: 'bold', fontSize: 13, lineHeight: 18 },
  overline: { font: 'bold', fontSize: 12, lineHeight: 17, letterSpacing: 0.9, isUppercase: true },
  figureHero: { font: 'figure', fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  figureLarge: { font: 'figure', fontSize: 36, lineHeight: 44, letterSpacing: -1.2 },
  figureMedium: { font: 'figure', fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  figureSmall: { font: 'figure', fontSize: 16, lineHeight: 21, letterSpacing: -0.4 },
} satisfies Record<string, TypeToken>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { input: 14, button: 16, card: 22, sheet: 28, pill: 999 } as const;
export const borderWidths = { thin: 1, outline: 2 } as const;
export const shadowOffsets = { control: 3, card: 5 } as const;
export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const controlSizes = {
  normal: { textScale: 1, targetSize: 48 },
  large: { textScale: 1.25, targetSize: 60 },
} as const;

/** The limits of the system font scale and the large-controls scale together. */
export const maxTextScales = { body: 1.6, heading: 1.3, icon: 1.25 } as const;

/** Window sizes in dp. */
export const breakpoints = {
  mediumWidth: 600,
  wideWidth: 900,
  shortHeight: 500,
  /** The shorter edge of a 7-inch tablet without its navigation bar. */
  tabletEdge: 550,
} as const;

export const durationsMs = { fast: 120, normal: 180 } as const;

export const springs = {
  sheet: { stiffness: 520, damping: 42, mass: 0.9, overshootClamping: true },
  indicator: { stiffness: 420, damping: 32, mass: 1 },
} as const;
