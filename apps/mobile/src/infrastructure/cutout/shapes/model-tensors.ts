export const MODEL_SIDE = 320;
const PLANE = MODEL_SIDE * MODEL_SIDE;

const SURE = 0.9;
const POSSIBLE = 0.1;
const LEAST_SURE_SHARE_OF_PHOTO = 0.002;

function normalisedLevels(mean: number, deviation: number): number[] {
  return Array.from({ length: 256 }, (_, level) => (level / 255 - mean) / deviation);
}

// ImageNet's mean and deviation, which the model was trained with.
const REDS = normalisedLevels(0.485, 0.229);
const GREENS = normalisedLevels(0.456, 0.224);
const BLUES = normalisedLevels(0.406, 0.225);

export function toModelInput(rgba: Uint8Array): Float32Array {
  const input = new Float32Array(3 * PLANE);
  for (let pixel = 0, byte = 0; pixel < PLANE; pixel++, byte += 4) {
    input[pixel] = REDS[rgba[byte] as number] as number;
    input[pixel + PLANE] = GREENS[rgba[byte + 1] as number] as number;
    input[pixel + 2 * PLANE] = BLUES[rgba[byte + 2] as number] as number;
  }
  return input;
}

/** Black RGBA pixels, each as opaque as it is probable. */
export function toAlphaPixels(probabilities: Float32Array): Uint8Array {
  const rgba = new Uint8Array(4 * PLANE);
  for (let pixel = 0; pixel < PLANE; pixel++)
    rgba[pixel * 4 + 3] = (probabilities[pixel] as number) * 255.5;
  return rgba;
}

/** The share of the possible subject that the model is sure of. 0 means that there is none. */
export function confidenceOf(probabilities: Float32Array): number {
  // A sample gives the same shares. The step doesn't divide a row, so it visits every column.
  const step = 3;
  let sure = 0;
  let possible = 0;
  for (let pixel = 0; pixel < PLANE; pixel += step) {
    const probability = probabilities[pixel] as number;
    if (probability > POSSIBLE) possible += step;
    if (probability > SURE) sure += step;
  }
  return sure < PLANE * LEAST_SURE_SHARE_OF_PHOTO ? 0 : sure / possible;
}
