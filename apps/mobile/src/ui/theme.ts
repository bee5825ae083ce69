import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF5',
  surfaceSelected: '#FFFFFF',
  border: '#E1E7F0',
  borderStrong: '#7C8BA1',
  text: '#0B1B33',
  textMuted: '#52627A',
  primary: '#0A5CE0',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E4EEFF',
  success: '#0A7549',
  successMuted: '#DDF5E9',
  warning: '#8F5200',
  warningMuted: '#FFF0D1',
  danger: '#C0262D',
  dangerMuted: '#FDE7E7',
  hero: '#0B2350',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4C6E8',
  accent: '#4FE0E6',
  onAccent: '#062A3A',
  heroRaised: '#FFFFFF1F',
  scrim: '#06101F99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0A111D',
  surface: '#141E2F',
  surfaceMuted: '#1E2B41',
  surfaceSelected: '#364869',
  border: '#243149',
  borderStrong: '#66779A',
  text: '#F1F5FB',
  textMuted: '#9DACC4',
  primary: '#74ABFF',
  onPrimary: '#06152E',
  primaryMuted: '#162C50',
  success: '#5BD6A0',
  successMuted: '#10332A',
  warning: '#F5BD5C',
  warningMuted: '#382A10',
  danger: '#FF8F8F',
  dangerMuted: '#401C20',
  hero: '#12306B',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4C6E8',
  accent: '#4FE0E6',
  onAccent: '#062A3A',
  heroRaised: '#FFFFFF1F',
  scrim: '#000000B3',
};

/** Each has a contrast of at least 4.5 with `onHero`. */
export const AVATAR_COLORS = ['#B4480B', '#B02A6B', '#0A5CE0', '#0B7285', '#0A7549', '#6741D9'];

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 52, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { tile: 12, control: 14, card: 18, hero: 24, pill: 999 };
export const SIZE = { minTouchTarget: 48, button: 54, listRow: 64, screenPadding: 16, leading: 40 };

/** `warning` and `danger` mean that someone must act. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates the style sheet of each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
