import { fontFamilies } from './fonts';

const lightColors = {
  background: '#F5F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EAECE6',
  surfaceRaised: '#FFFFFF',
  border: '#DDE1DA',
  borderStrong: '#7A8C8C',
  text: '#132E33',
  textMuted: '#50656A',
  primary: '#11615F',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DCEEE9',
  onPrimaryMuted: '#0D4F4D',
  accent: '#F6B655',
  onAccent: '#3A2A08',
  accentMuted: '#FDF0D5',
  onAccentMuted: '#6B4707',
  danger: '#B23A2A',
  onDanger: '#FFFFFF',
  dangerMuted: '#FCE7E1',
  onDangerMuted: '#9A2F21',
  info: '#4A4F9E',
  infoMuted: '#E6E7F8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0B1A20',
  surface: '#14282F',
  surfaceMuted: '#1D363E',
  surfaceRaised: '#34555F',
  border: '#264149',
  borderStrong: '#6E898F',
  text: '#EEF4F1',
  textMuted: '#A3B8BA',
  primary: '#7FD3C4',
  onPrimary: '#07302E',
  primaryMuted: '#16403F',
  onPrimaryMuted: '#A5E6DA',
  accent: '#F6B655',
  onAccent: '#3A2A08',
  accentMuted: '#2B3530',
  onAccentMuted: '#F8D08E',
  danger: '#F59C8B',
  onDanger: '#3D100A',
  dangerMuted: '#47272F',
  onDangerMuted: '#FAB9AC',
  info: '#B3B8F2',
  infoMuted: '#272D52',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The same in both schemes. `face` is the foreground on all five. */
export const moodColors = {
  1: '#A9AEE6',
  2: '#93C4E6',
  3: '#9FD8C3',
  4: '#F8D672',
  5: '#F9AE6B',
  face: '#132E33',
};

export type Tint = 'primary' | 'accent' | 'danger' | 'info' | 'neutral';

export const tints: Record<Tint, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primaryMuted', foreground: 'onPrimaryMuted' },
  accent: { background: 'accentMuted', foreground: 'onAccentMuted' },
  danger: { background: 'dangerMuted', foreground: 'onDangerMuted' },
  info: { background: 'infoMuted', foreground: 'info' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
};

export const typography = {
  counter: { fontFamily: fontFamilies.displayBold, fontSize: 64, lineHeight: 68 },
  display: { fontFamily: fontFamilies.displayBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.displayBold, fontSize: 22, lineHeight: 28 },
  quote: { fontFamily: fontFamilies.displayRegular, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 17 },
};

/** `bar` applies to headers and the tab bar, which cannot scroll; system bars scale less too. */
export const maxFontScale = { text: 2, title: 1.6, display: 1.3, bar: 1.2 };

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type Spacing = keyof typeof spacing;

export const radius = { sm: 12, md: 16, lg: 24, sheet: 32, full: 999 };

export const size = {
  minTouchTarget: 44,
  touchTarget: 48,
  button: 54,
  icon: 22,
  smallIcon: 18,
  maxContentWidth: 560,
};

export const durationMs = { press: 120, transition: 240, celebration: 900 };

export const cardShadow = '0 2px 10px rgba(19, 46, 51, 0.06)';
