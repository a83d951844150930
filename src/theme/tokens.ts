export const DARK_COLORS = {
  background: '#000000',
  surface: '#1A1A1C',
  surfaceRaised: '#303030',
  border: '#343438',
  text: '#F5F3F0',
  textMuted: '#A9A6A3',
  heading: '#E5484D',
  primary: '#B12020',
  primaryDeep: '#6E1212',
  onPrimary: '#FFFFFF',
  primaryText: '#FF7A70',
  accent: '#62D0F5',
  success: '#6FD39A',
  warning: '#F2BC57',
  sectionTreasures: '#6CC5CF',
  sectionMinistry: '#E9B44C',
  sectionLiving: '#F58B7C',
  scrim: '#000000A6',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F7F4EF',
  surface: '#FFFFFF',
  surfaceRaised: '#EDE9E2',
  border: '#E0DBD2',
  text: '#1B1A19',
  textMuted: '#625E5A',
  heading: '#A51C1C',
  primary: '#B12020',
  primaryDeep: '#6E1212',
  onPrimary: '#FFFFFF',
  primaryText: '#A51C1C',
  accent: '#005A9C',
  success: '#17693D',
  warning: '#835A00',
  sectionTreasures: '#1F6973',
  sectionMinistry: '#835A00',
  sectionLiving: '#A93222',
  scrim: '#1B1A1973',
};

/** The fonts' PostScript names, which are also their file names in `assets/fonts/`. */
export const FONTS = {
  display: 'PlayfairDisplay-Bold',
  serif: 'EBGaramond-SemiBold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
} as const;

/** `maxScale` limits how far large-text settings enlarge a style that is already large. */
export const TYPOGRAPHY = {
  brand: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 56, maxScale: 1.1 },
  heading: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 40, maxScale: 1.2 },
  figure: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34, maxScale: 1.4 },
  figureSmall: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28, maxScale: 1.6 },
  button: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22, maxScale: 1.6 },
  input: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, maxScale: 2 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  secondaryStrong: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 6, card: 12, addButton: 15, sheet: 20 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

/** Returns the translucent form of a `#RRGGBB` colour, for the ground behind text in that colour. */
export function tintColor(color: string): string {
  return `${color}21`;
}
