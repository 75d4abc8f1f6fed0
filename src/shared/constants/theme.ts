import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const corner = { sm: 6, md: 12, lg: 20, xl: 24 };
/** The least size of anything that can be tapped. */
export const TOUCH_TARGET = 48;

const night = {
  ground: '#0F1729',
  card: '#18233C',
  raised: '#22345A',
  line: '#2C3B5E',
  outline: '#7C8DB3',
  text: '#F4F7FC',
  muted: '#AEBBD6',
  accent: '#3FD4EE',
  onAccent: '#04222B',
  accentSoft: '#12405A',
  good: '#5BDD9A',
  goodSoft: '#143D38',
  warn: '#FFC45C',
  warnSoft: '#40351F',
  bad: '#FF9188',
  badSoft: '#47252F',
  land: '#1D2A47',
  water: '#0A1120',
  road: '#3A4C75',
  violet: '#B79CFF',
  sand: '#EBD3A7',
  pink: '#F58FC6',
};

const day: typeof night = {
  ground: '#EDF1F7',
  card: '#FFFFFF',
  raised: '#E1E8F3',
  line: '#D3DBE9',
  outline: '#6B7A99',
  text: '#101A30',
  muted: '#495873',
  accent: '#00667F',
  onAccent: '#FFFFFF',
  accentSoft: '#D2F0F7',
  good: '#0B6B3F',
  goodSoft: '#DAF3E5',
  warn: '#824F00',
  warnSoft: '#FDEECF',
  bad: '#B3241C',
  badSoft: '#FDE3E0',
  land: '#F8F9F6',
  water: '#C5DDEE',
  road: '#C3CCDB',
  violet: '#8A63E8',
  sand: '#B5822B',
  pink: '#B8327F',
};

export const fontFamily = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

// Each file is one weight. Asking for another would make Android fake it.
function typeStyle(
  weight: keyof typeof fontFamily,
  fontSize: number,
  lineHeight: number,
) {
  return {
    fontFamily: fontFamily[weight],
    fontWeight: undefined,
    letterSpacing: 0,
    fontSize,
    lineHeight,
  };
}

const fonts = configureFonts({
  config: {
    default: typeStyle('regular', 14, 20),
    displaySmall: typeStyle('bold', 44, 52),
    headlineLarge: typeStyle('bold', 32, 38),
    headlineMedium: typeStyle('bold', 24, 30),
    headlineSmall: typeStyle('bold', 20, 26),
    titleLarge: typeStyle('semiBold', 18, 24),
    titleMedium: typeStyle('semiBold', 16, 22),
    titleSmall: typeStyle('semiBold', 14, 20),
    bodyLarge: typeStyle('regular', 16, 22),
    bodyMedium: typeStyle('regular', 14, 20),
    bodySmall: typeStyle('regular', 12, 17),
    labelLarge: typeStyle('semiBold', 14, 20),
    labelMedium: typeStyle('semiBold', 12, 16),
    labelSmall: typeStyle('semiBold', 12, 16),
  },
});

function themeFrom(base: MD3Theme, palette: typeof night) {
  return {
    ...base,
    roundness: corner.md / 3,
    fonts,
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentSoft,
      onPrimaryContainer: palette.text,
      secondary: palette.accent,
      onSecondary: palette.onAccent,
      secondaryContainer: palette.accentSoft,
      onSecondaryContainer: palette.text,
      background: palette.ground,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.text,
      inverseOnSurface: palette.ground,
      inversePrimary: palette.accentSoft,
      outline: palette.outline,
      outlineVariant: palette.line,
      error: palette.bad,
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.raised,
        level5: palette.raised,
      },
    },
    map: { land: palette.land, water: palette.water, road: palette.road },
    /** A colour for text and icons, and a ground on which it stays readable. */
    tones: {
      neutral: { ink: palette.muted, ground: palette.raised },
      accent: { ink: palette.accent, ground: palette.accentSoft },
      good: { ink: palette.good, ground: palette.goodSoft },
      warn: { ink: palette.warn, ground: palette.warnSoft },
      bad: { ink: palette.bad, ground: palette.badSoft },
    },
    /** The parts of the cost bar. None is a status colour. */
    costKinds: {
      fuel: palette.accent,
      vignette: palette.violet,
      toll: palette.sand,
      night: palette.pink,
      extra: palette.outline,
    },
  };
}

export const darkTheme = themeFrom(MD3DarkTheme, night);
export const lightTheme = themeFrom(MD3LightTheme, day);

export type AppTheme = typeof darkTheme;
export type Tone = keyof AppTheme['tones'];

export const useAppTheme = () => useTheme<AppTheme>();
