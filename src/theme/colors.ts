export const lightColors = {
  background: '#EEF1F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E4E9F1',
  outline: '#76839A',
  divider: '#E3E8F0',
  onSurface: '#1F2733',
  onSurfaceVariant: '#515E73',
  primary: '#2C5A9B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9E6F9',
  onPrimaryContainer: '#1B3F73',
  error: '#B0303F',
  errorContainer: '#FBE4E6',
  warning: '#8A5200',
  warningContainer: '#FCEFD6',
  success: '#2F6B45',
  successContainer: '#DFF1E4',
  inverseSurface: '#242D3B',
  inverseOnSurface: '#EEF1F6',
  inversePrimary: '#A9C9F6',
  selectedSegment: '#FFFFFF',
  scrim: '#0E1219',
} as const;

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, `#${string}`>;

export const darkColors: Palette = {
  background: '#0E1219',
  surface: '#181E29',
  surfaceVariant: '#242D3B',
  outline: '#76839A',
  divider: '#262F3D',
  onSurface: '#EAEEF5',
  onSurfaceVariant: '#A7B3C6',
  primary: '#9EC2F4',
  onPrimary: '#0F2A4D',
  primaryContainer: '#233B5C',
  onPrimaryContainer: '#CFE1FB',
  error: '#F4A3AB',
  errorContainer: '#45222A',
  warning: '#F0C674',
  warningContainer: '#3D3118',
  success: '#9BD0A9',
  successContainer: '#1E3727',
  inverseSurface: '#EAEEF5',
  inverseOnSurface: '#1F2733',
  inversePrimary: '#2C5A9B',
  selectedSegment: '#233B5C',
  scrim: '#000000',
};

export type Tone =
  'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'inverse';

/** Each pair has a text contrast of at least 4.5:1 in both palettes. */
export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; container: ColorName }
> = {
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
  primary: { foreground: 'onPrimaryContainer', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  inverse: { foreground: 'inverseOnSurface', container: 'inverseSurface' },
};

/** The app icon has the same colours in both appearances. */
export const logoColors = {
  background: lightColors.primary,
  checkMark: lightColors.onPrimary,
  lines: lightColors.inversePrimary,
} as const;
