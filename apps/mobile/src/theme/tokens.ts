import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EADC',
  /** The selected segment, on `surfaceMuted`. */
  surfaceSelected: '#FFFFFF',
  border: '#E3DBC9',
  text: '#1B2420',
  textSecondary: '#5A645E',
  accent: '#14573F',
  onAccent: '#FFFFFF',
  accentMuted: '#DFEDE4',
  /** Live, pending and offline states. */
  highlight: '#845708',
  highlightMuted: '#F8EBCB',
  danger: '#A8322A',
  dangerMuted: '#F9E3DF',
  backdrop: '#00000088',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1412',
  surface: '#1A211E',
  surfaceMuted: '#242D29',
  surfaceSelected: '#3A4741',
  border: '#2E3934',
  text: '#EDF0EA',
  textSecondary: '#9FABA3',
  accent: '#7BD3A6',
  onAccent: '#08231A',
  accentMuted: '#19362A',
  highlight: '#E8BC66',
  highlightMuted: '#372C14',
  danger: '#F29A8E',
  dangerMuted: '#3B1F1C',
  backdrop: '#000000A0',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { control: 14, card: 16, sheet: 24, pill: 999 } as const;

/** `large` is for Live log and Listen, which are used with one hand. */
export const TOUCH_TARGET = { minimum: 44, regular: 52, large: 56 } as const;

export const ICON_SIZE = { small: 16, regular: 20, large: 24 } as const;

export const ANIMATION_DURATION_MS = 220;

export const MAX_FONT_SCALE = 2;
/** Headers and search fields do not scroll, so their text grows less than the content's. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** Each weight is its own font family, so styles never set `fontWeight`. */
export const TYPOGRAPHY = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  name: { fontFamily: 'Fraunces_600SemiBold', fontSize: 18, lineHeight: 24 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Colour pairs with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  filled: { background: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentMuted', foreground: 'accent' },
  highlight: { background: 'highlightMuted', foreground: 'highlight' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
