export const space = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 40 } as const;
export const radius = {
  control: 12,
  card: 16,
  greeting: 22,
  sheet: 24,
  tabBar: 28,
  round: 999,
} as const;

export const TOUCH_TARGET = 44;
export const SHEET_GUTTER = 20;
export const READABLE_WIDTH = 640;
