'worklet';

export const STEP = 1 / 60;
export const GRAVITY = 2800;

/** Stickers tuck under each other's edges, as paper does, by this share of the lesser rim. */
export const TUCK = 0.28;

/** Contacts give way under a heavy blow, but a wall by no more than this. */
export const WALL_GIVE = 1;
