export const spacing = {
  xs: 4,
  sm: 8,
  /** The gap between cards. */
  md: 12,
  /** The screen margin and card padding. */
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  badge: 8,
  control: 12,
  tile: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  row: 54,
  maxContentWidth: 640,
  maxWideContentWidth: 1080,
} as const;

export const shadows = {
  control: '0 1px 2px rgba(14, 18, 25, 0.16)',
  floating: '0 4px 12px rgba(14, 18, 25, 0.22)',
} as const;

/** In milliseconds. */
export const durations = { short: 160, medium: 240 } as const;
