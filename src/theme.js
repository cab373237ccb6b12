import { DefaultTheme as NavigationDefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

export const colors = {
  ink: '#0B0D10',
  secondary: '#5B6472',
  background: '#F7F8FA',
  surface: '#FFFFFF',
  inset: '#F0F2F5',
  border: '#E2E5EA',
  inputBorder: '#CFD4DC',
  accent: '#0B3AA8',
  brand: '#F26B1D',
  success: '#06724B',
  warning: '#9A5200',
  error: '#B42318',
  plate: '#FFD43B',
  star: '#D98A00',
  /** Text on `ink`. */
  inverse: '#FFFFFF',
  inverseSecondary: '#AEB5C0',
  inkRaised: '#343A44',
  scrim: 'rgba(11, 13, 16, 0.5)',
  mapLand: '#EEF1EE',
  mapWater: '#D3E0EE',
};

/** Text on tint, for tags, notices and icon tiles. */
export const tones = {
  neutral: { color: colors.secondary, backgroundColor: colors.inset },
  info: { color: colors.accent, backgroundColor: '#EAF0FF' },
  success: { color: colors.success, backgroundColor: '#E8F7EF' },
  warning: { color: colors.warning, backgroundColor: '#FFF5E0' },
  error: { color: colors.error, backgroundColor: '#FDEEEC' },
};

/** Fills for the yard map. `pale` and `medium` lead up to the accent. */
export const seriesColors = {
  pale: '#9DB3E8',
  medium: '#5B7FD9',
  muted: '#AEB5C0',
  categories: [colors.accent, colors.brand, '#1F9D7A', '#E9B824', '#A05BC9'],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tag: 4, control: 10, card: 12, sheet: 20 };
export const TOUCH_TARGET = 48;

export const fontFamilies = {
  en: { regular: 'Plex400', medium: 'Plex500', semibold: 'Plex600', bold: 'Plex700' },
  hi: {
    regular: 'PlexDevanagari400',
    medium: 'PlexDevanagari500',
    semibold: 'PlexDevanagari600',
    bold: 'PlexDevanagari700',
  },
  mono: 'JetBrainsMono600',
};

export const typeScale = {
  display: { fontSize: 32, weight: 'bold', letterSpacing: -0.8 },
  title: { fontSize: 26, weight: 'bold', letterSpacing: -0.6 },
  figure: { fontSize: 20, weight: 'bold', letterSpacing: -0.4 },
  heading: { fontSize: 17, weight: 'bold', letterSpacing: -0.2 },
  body: { fontSize: 15, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular', color: 'secondary' },
  label: { fontSize: 11, weight: 'bold', letterSpacing: 1.1, textTransform: 'uppercase', color: 'secondary' },
};

export const paperTheme = {
  ...PaperDefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.en.regular } }),
  colors: {
    ...PaperDefaultTheme.colors,
    primary: colors.ink,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.ink,
    inverseSurface: colors.ink,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: { ...PaperDefaultTheme.colors.elevation, level3: colors.surface },
  },
};

export const navigationTheme = {
  ...NavigationDefaultTheme,
  colors: {
    primary: colors.ink,
    background: colors.background,
    card: colors.surface,
    text: colors.ink,
    border: colors.border,
    notification: colors.error,
  },
};
