'worklet';

export const STEP = 1 / 60;
export const GRAVITY = 2800;

/** Stickers tuck under each other's edges, as paper does, by this share of the lesser radius. */
export const TUCK = 0.28;
