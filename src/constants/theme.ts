const LIGHT_COLORS = {
  background: '#FFF9F4',
  surface: '#FFFFFF',
  surfaceMuted: '#FBEFE5',
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#2A211C',
  onInverseSurface: '#FFF9F4',
  textPrimary: '#2A211C',
  textSecondary: '#6B5D54',
  border: '#F0E1D5',
  inputBorder: '#96857A',
  primary: '#B5461A',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: 'rgba(255, 255, 255, 0.3)',
  primaryContainer: '#FFE6D7',
  success: '#14703F',
  successContainer: '#DFF3E5',
  warning: '#855700',
  warningContainer: '#FDEFC9',
  danger: '#B3202F',
  dangerContainer: '#FCE4E6',
  info: '#1C5F94',
  infoContainer: '#E0EEFA',
  backdrop: 'rgba(42, 33, 28, 0.45)',
  translucentSurface: 'rgba(255, 255, 255, 0.94)',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#17120F',
  surface: '#231C17',
  surfaceMuted: '#2F251F',
  surfaceRaised: '#4D3F36',
  inverseSurface: '#4D3F36',
  onInverseSurface: '#F7EFE8',
  textPrimary: '#F7EFE8',
  textSecondary: '#B8AAA0',
  border: '#3A2F27',
  inputBorder: '#85766B',
  primary: '#FF9B6A',
  onPrimary: '#2A1206',
  onPrimaryMuted: 'rgba(42, 18, 6, 0.2)',
  primaryContainer: '#45261A',
  success: '#62D694',
  successContainer: '#173523',
  warning: '#F2BE55',
  warningContainer: '#3A2D0E',
  danger: '#FF8F94',
  dangerContainer: '#451B1F',
  info: '#8CC4F2',
  infoContainer: '#172E41',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  translucentSurface: 'rgba(35, 28, 23, 0.95)',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  shadows: { card: string; raised: string; floating: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 8px 16px -6px rgba(181, 70, 26, 0.16), 0 1px 2px rgba(181, 70, 26, 0.06)',
      raised: '0 2px 8px rgba(181, 70, 26, 0.12)',
      floating: '0 8px 24px rgba(74, 40, 20, 0.18)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    shadows: {
      card: '0 1px 2px rgba(0, 0, 0, 0.3)',
      raised: '0 1px 4px rgba(0, 0, 0, 0.4)',
      floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
    },
  },
};

/** Foreground and background pairs that keep a contrast of 4.5:1. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  plain: { foreground: 'textPrimary', background: 'surface' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONTS = {
  title: 'Fredoka_600SemiBold',
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { sm: 14, md: 16, lg: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** From this window width a sidebar replaces the tab bar and sheets become dialogs. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
