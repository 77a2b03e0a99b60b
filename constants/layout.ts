export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 28 } as const;

export const RADII = { tile: 12, input: 14, button: 16, card: 18, sheet: 26, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  input: 48,
  button: 52,
  tabBar: 64,
  rail: 88,
  listPane: 400,
  formMaxWidth: 560,
  contentMaxWidth: 760,
} as const;

export const TABLET_MIN_WIDTH = 768;

export const MOTION_DURATION_MS = 200;
