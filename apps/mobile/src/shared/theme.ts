import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

const darkColors = {
  background: '#000000',
  sheet: '#0E0D0C',
  surface: '#171614',
  control: '#2A2825',
  separator: '#34312D',
  outline: '#7A746B',
  text: '#F6F3EE',
  muted: '#B5AFA5',
  accent: '#FFB340',
  accentFill: '#FFB340',
  onAccent: '#1F1400',
  danger: '#FF7A70',
  record: '#DE2A20',
  onRecord: '#FFFFFF',
  thumb: '#FFFFFF',
  /** Opaque enough for `muted` text to keep 4.5:1 over a white preview. */
  capsule: 'rgba(28, 27, 25, 0.92)',
  glassTint: 'rgba(20, 19, 17, 0.75)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const lightColors: typeof darkColors = {
  ...darkColors,
  background: '#F3F1EC',
  sheet: '#F3F1EC',
  surface: '#FFFFFF',
  control: '#E6E2DA',
  separator: '#DDD8CF',
  outline: '#857E73',
  text: '#1A1815',
  muted: '#5C564D',
  accent: '#854E00',
  danger: '#B52016',
  backdrop: 'rgba(26, 24, 21, 0.45)',
};

export type ColorToken = keyof typeof darkColors;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorToken, string>;
}

export const darkTheme: Theme = { scheme: 'dark', colors: darkColors };
const lightTheme: Theme = { scheme: 'light', colors: lightColors };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const cornerRadius = { group: 14, sheet: 24, round: 999 } as const;
export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MAX_CONTENT_WIDTH = 600;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.65;

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const MONO = 'JetBrainsMono_500Medium';

export const textVariants = StyleSheet.create({
  display: { fontFamily: SEMIBOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: SEMIBOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
  readout: { fontFamily: MONO, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: MONO, fontSize: 40, lineHeight: 52, letterSpacing: -1.5 },
});

export type TextVariant = keyof typeof textVariants;

/** True inside the viewfinder, which is dark whatever the system's scheme. */
export const ViewfinderContext = createContext(false);

export function useTheme(): Theme {
  const isViewfinder = useContext(ViewfinderContext);
  const systemScheme = useColorScheme();
  return isViewfinder || systemScheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds the styles once for each theme and returns a hook that picks the current ones. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const styles = {
    dark: StyleSheet.create(defineStyles(darkColors)),
    light: StyleSheet.create(defineStyles(lightColors)),
  };
  return function useStyles() {
    return styles[useTheme().scheme];
  };
}
