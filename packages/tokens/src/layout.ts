export const space = { xs: 4, sm: 8, md: 12, lg: 20, xl: 28, xxl: 40 } as const;

export const radius = { tight: 4, soft: 14, round: 22, pill: 999 } as const;

/** Two tight corners and two round ones: the shape of every card. */
export const leafCorners = {
  borderTopLeftRadius: radius.tight,
  borderTopRightRadius: radius.round,
  borderBottomRightRadius: radius.tight,
  borderBottomLeftRadius: radius.round,
} as const;

export const floatingShadow = '0 4px 14px rgba(58, 44, 18, 0.12)';

/** The least width and height of anything that can be tapped, in points. */
export const touchTarget = 44;

export const dotGridStep = 22;

/** Milliseconds. */
export const duration = { quick: 120, usual: 180, slow: 240 } as const;
