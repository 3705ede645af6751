export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, card: 16, sheet: 24, round: 999 } as const;

export const PAGE_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;

/** Narrower windows use smaller type in headers, figures and segments. */
export const MIN_REGULAR_WIDTH = 360;
