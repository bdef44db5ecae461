/** A text colour and the tint that it is legible on. It is legible on the page too. */
export interface Tint {
  text: string;
  tint: string;
}

export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'bad';

export interface Palette extends Record<Tone, Tint> {
  page: string;
  card: string;
  /** Tracks, skeletons and fields. */
  well: string;
  border: string;
  /** The edge of a field or switch, which must stand out more than a card's. */
  outline: string;
  text: string;
  secondary: string;
  /** The accent word of a title, and artwork. For large type only. */
  accentDisplay: string;
  accentFill: string;
  dangerFill: string;
  onFill: string;
  /** The tab bar and toasts. */
  bar: string;
  onBar: string;
  scrim: string;
  ripple: string;
  /** `boxShadow` values. */
  shadow: { card: string; floating: string };
}

const fills = { accentFill: '#C9431A', dangerFill: '#A32B20', onFill: '#FFFFFF', onBar: '#E4DBCE' };

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    ...fills,
    accentDisplay: '#C9431A',
    page: '#FFFFFF',
    card: '#FFFFFF',
    well: '#F7F3EE',
    border: '#E9E2D7',
    outline: '#8F8578',
    text: '#1C1712',
    secondary: '#6E655A',
    bar: '#1C1712',
    scrim: 'rgba(28, 23, 18, 0.5)',
    ripple: 'rgba(28, 23, 18, 0.1)',
    shadow: {
      card: '0 2px 10px rgba(28, 23, 18, 0.05)',
      floating: '0 8px 24px rgba(28, 23, 18, 0.22)',
    },
    neutral: { text: '#574F45', tint: '#F1ECE4' },
    accent: { text: '#A8360F', tint: '#FBE3D8' },
    good: { text: '#17594F', tint: '#D8E6E1' },
    caution: { text: '#7A4E0C', tint: '#F3E4C6' },
    bad: { text: '#A32B20', tint: '#F7DAD5' },
  },
  dark: {
    ...fills,
    accentDisplay: '#FF8F61',
    page: '#171310',
    card: '#211C18',
    well: '#2C2621',
    border: '#3B342D',
    outline: '#857B6E',
    text: '#F7F1E8',
    secondary: '#B8AE9F',
    bar: '#332C26',
    scrim: 'rgba(0, 0, 0, 0.65)',
    ripple: 'rgba(247, 241, 232, 0.12)',
    shadow: { card: '0 2px 10px rgba(0, 0, 0, 0.2)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
    neutral: { text: '#D5CCBE', tint: '#352E28' },
    accent: { text: '#FFB394', tint: '#48210F' },
    good: { text: '#9FDCCB', tint: '#14352F' },
    caution: { text: '#F0CB85', tint: '#3F2D0C' },
    bad: { text: '#FFB0A6', tint: '#491A15' },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { field: 14, card: 20, sheet: 28, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** The widest that the member app, a sheet or a toast grows. */
export const COLUMN = 560;

/** A phone cannot embolden or slant a custom font, so each style is a family of its own. */
export const typeface = {
  serif: 'LibreCaslonDisplay_400Regular',
  serifItalic: 'LibreCaslonText_400Regular_Italic',
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;
