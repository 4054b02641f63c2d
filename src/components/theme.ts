export interface Accent {
  readonly fill: string;
  /** The darker bottom edge of a raised shape. */
  readonly border: string;
  readonly background: string;
}

export const accents = {
  coral: { fill: '#FF6B6B', border: '#D9464F', background: '#FFE3DF' },
  blue: { fill: '#3D9BFF', border: '#1F72D1', background: '#DCEEFF' },
  violet: { fill: '#7C5CFA', border: '#5738CF', background: '#EAE3FF' },
  amber: { fill: '#FFB42E', border: '#DB8A0B', background: '#FFF0C9' },
  green: { fill: '#2FBF71', border: '#1B9152', background: '#DAF6E2' },
  teal: { fill: '#1CBFC7', border: '#0E9098', background: '#D5F5F5' },
  pink: { fill: '#F86BB0', border: '#CF4389', background: '#FFE1F0' },
} as const satisfies Record<string, Accent>;

export const colors = {
  text: '#2B2350',
  secondaryText: '#655E8A',
  surface: '#FFFFFF',
  onAccent: '#FFFFFF',
  adultBackground: '#F7F5FD',
  adultPrimary: '#6A48F0',
  border: '#E0DCEF',
  error: '#C92F3E',
  faintGuide: '#E7E3F6',
  ink: accents.violet.fill,
  /** The bottom edge of a white button. */
  surfaceEdge: '#D9D3EE',
  translucentSurface: 'rgba(255, 255, 255, 0.7)',
  highlightHalo: 'rgba(255, 180, 46, 0.4)',
  lockedSurface: '#F6F2FA',
  padlock: '#FFD052',
} as const;

/** For a child button with text: white reaches 4.5:1 on this fill, and on no fill of `accents`. */
export const textButtonAccent: Accent = {
  ...accents.violet,
  fill: colors.adultPrimary,
  border: '#4A2DBD',
};

export const shadows = {
  button: '0 8px 14px rgba(43, 35, 80, 0.14)',
  card: '0 8px 0 rgba(43, 35, 80, 0.1)',
  badge: '0 1px 3px rgba(43, 35, 80, 0.22)',
} as const;

export const fontFamilies = {
  heading: 'Fredoka_600SemiBold',
  body: 'Nunito_600SemiBold',
  bodyBold: 'Nunito_800ExtraBold',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 16, adultCard: 22, childCard: 34, pill: 999 } as const;

/** Minimum touch target sizes in dp. */
export const controlSizes = { adult: 48, child: 72, childMain: 96 } as const;

/** The height of the bottom edge that a pressed button sinks onto. */
export const BUTTON_EDGE_HEIGHT = 6;
