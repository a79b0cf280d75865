export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { input: 14, button: 16, card: 20, pill: 999 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_TARGET = 48;
export const MOTION_DURATION_MS = 200;
