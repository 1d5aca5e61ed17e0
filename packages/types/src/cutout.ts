import type { Size } from './records';

/** U²-Netp, loaded. */
export interface SubjectModel {
  /** Takes 1×3×320×320 normalised RGB, and gives 320×320 probabilities. */
  run(input: Float32Array): Promise<Float32Array>;
}

/** "unsupported" where the device has no model runtime. Rejects when loading fails. */
export type LoadSubjectModel = () => Promise<SubjectModel | 'unsupported'>;

export interface Mask extends Size {
  values: Float32Array;
}

export type Extraction = { pngPath: string; mask: Mask } | 'none' | 'unsupported';

export interface Cutout {
  /** Starts loading the model, so that the first photo doesn't wait for it. */
  warmUp(): void;
  extract(imagePath: string): Promise<Extraction>;
}
