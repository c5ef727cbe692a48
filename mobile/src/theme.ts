import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { pill: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, tabHeader: 64, screenMargin: 16 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

const darkTones = {
  primary: '#4facfe',
  success: '#4cd964',
  warning: '#ffb340',
  danger: '#ff6b61',
  neutral: '#c2c2c2',
  blue: '#4facfe',
  purple: '#b794f6',
  orange: '#ff8a65',
  pink: '#f783b5',
  lime: '#d4d95a',
  teal: '#3dd6c4',
  indigo: '#8fa8ff',
};

const lightTones: typeof darkTones = {
  primary: '#0a62b5',
  success: '#17702d',
  warning: '#8a5300',
  danger: '#b8261c',
  neutral: '#50555e',
  blue: '#0a62b5',
  purple: '#6b3fc0',
  orange: '#ad3f17',
  pink: '#b02a68',
  lime: '#626600',
  teal: '#0a6e64',
  indigo: '#3b53bd',
};

const darkColors = {
  ...darkTones,
  background: '#121212',
  card: '#1e1e1e',
  /** A surface that floats above cards. */
  raised: '#2c2c2c',
  border: '#303030',
  /** Outline of inputs and outline buttons. */
  borderStrong: '#454545',
  /** Tracks, skeletons and inactive toggles. */
  fill: '#303030',
  text: '#ffffff',
  textSecondary: '#a0a0a0',
  onPrimary: '#04203a',
  /** Text and icons on any solid tone other than `primary`. */
  onTone: '#121212',
  /** The streak's graphics and the tint of `warning`. It is too pale for text on a light surface. */
  amber: darkTones.warning,
  backdrop: '#000000a6',
  switchThumb: '#ffffff',
  switchTrack: '#4a4a4a',
};

const lightColors: typeof darkColors = {
  ...lightTones,
  background: '#f4f5f7',
  card: '#ffffff',
  raised: '#ffffff',
  border: '#e1e3e8',
  borderStrong: '#c3c7cf',
  fill: '#e6e8ec',
  text: '#14161a',
  textSecondary: '#5c616a',
  onPrimary: '#ffffff',
  onTone: '#ffffff',
  amber: '#d97000',
  backdrop: '#14161a73',
  switchThumb: '#ffffff',
  switchTrack: '#b4b9c2',
};

export type ColorScheme = 'dark' | 'light';
export type ColorName = keyof typeof darkColors;
/** A colour that is legible as text on a card and on its own tint. */
export type Tone = keyof typeof darkTones;
export type TextVariant = keyof typeof typography;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Returns the translucent background for text or an icon in `tone`. */
  getTint: (tone: Tone) => string;
  /** Returns the tint composited over `surface`, so that a gradient behind it cannot lower contrast. */
  getOpaqueTint: (tone: Tone, surface: 'background' | 'card') => string;
  /** Returns the two stops of a gradient that fades `tone` out. */
  getGradient: (tone: Tone) => [string, string];
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function parseChannel(color: string, channelIndex: number): number {
  const offset = 1 + 2 * channelIndex;
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Appends `opacity` (0 to 1) to a `#rrggbb` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Composites a `#rrggbbaa` colour over a `#rrggbb` backdrop. */
function compositeColor(color: string, backdrop: string): string {
  const alpha = parseChannel(color, 3) / 255;
  const channels = [0, 1, 2].map((index) =>
    formatChannel(alpha * parseChannel(color, index) + (1 - alpha) * parseChannel(backdrop, index)),
  );
  return `#${channels.join('')}`;
}

function createPaperTheme(base: MD3Theme, colors: Theme['colors']): MD3Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onTone,
      backdrop: colors.backdrop,
    },
  };
}

function createNavigationTheme(base: NavigationTheme, colors: Theme['colors']): NavigationTheme {
  const { primary, background, card, text, border, danger } = colors;
  return { ...base, colors: { primary, background, card, text, border, notification: danger } };
}

function createTheme(colorScheme: ColorScheme): Theme {
  const isDark = colorScheme === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const tintOpacity = isDark ? 0.16 : 0.1;
  const gradientOpacity = isDark ? 0.26 : 0.16;
  // The light `warning` is a brown, whose own tint would look grey.
  const tintColors = { ...colors, warning: colors.amber };
  const getTint = (tone: Tone) => applyOpacity(tintColors[tone], tintOpacity);
  return {
    colorScheme,
    colors,
    getTint,
    getOpaqueTint: (tone, surface) => compositeColor(getTint(tone), colors[surface]),
    getGradient: (tone) => [
      applyOpacity(tintColors[tone], gradientOpacity),
      applyOpacity(tintColors[tone], 0),
    ],
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigation: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: createTheme('dark'),
  light: createTheme('light'),
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}

const disciplineTones = new Map<string, Tone>([
  ['Brazilian Jiu-Jitsu', 'blue'],
  ['MMA', 'purple'],
  ['Muay Thai', 'orange'],
  ['Boxing', 'pink'],
  ['Kickboxing', 'lime'],
  ['Grappling', 'teal'],
]);

/** `discipline` is the stored English name. All gym-defined disciplines share one tone. */
export function getDisciplineTone(discipline: string): Tone {
  return disciplineTones.get(discipline) ?? 'indigo';
}

export const eventTypeTones = {
  seminar: 'purple',
  open_mat: 'teal',
  grading: 'pink',
  competition: 'warning',
} as const satisfies Record<string, Tone>;

/** The colours of real belts, so they are the same in both colour schemes. */
export const beltColors = {
  white: '#f5f5f0',
  grey: '#8e939b',
  yellow: '#f7d038',
  orange: '#f2842b',
  green: '#1f9d4d',
  blue: '#2160c9',
  purple: '#7239b8',
  brown: '#7a4a26',
  red: '#d42a2a',
  black: '#08080a',
} as const;

const monogramTones: Tone[] = ['blue', 'teal', 'orange', 'pink', 'purple', 'warning', 'indigo'];

/** Returns the same tone for the same `name` on every screen. */
export function getMonogramTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return monogramTones[checksum % monogramTones.length] ?? 'blue';
}
