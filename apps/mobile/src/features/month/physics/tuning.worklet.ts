'worklet';

export const STEP = 1 / 60;
export const GRAVITY = 2800;
