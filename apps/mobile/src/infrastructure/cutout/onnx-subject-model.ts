import type { SubjectModel } from '@stickleaf/types';
import { createTurns } from '../create-turns';
import { MODEL_SIDE } from './shapes/model-tensors';

const INPUT_NAME = 'input.1';
const OUTPUT_NAME = '1959';

/** What ONNX Runtime's phone, browser and Node packages have in common. */
interface OnnxRuntime<Tensor> {
  Tensor: new (type: 'float32', data: Float32Array, shape: number[]) => Tensor;
}

interface OnnxSession<Tensor> {
  run(feeds: Record<string, Tensor>, outputs: string[]): Promise<Record<string, { data: unknown }>>;
}

export function onnxSubjectModel<Tensor>(
  runtime: OnnxRuntime<Tensor>,
  session: OnnxSession<NoInfer<Tensor>>,
): SubjectModel {
  // A cancelled photo's run may still be under way, and a session takes one at a time.
  const inTurn = createTurns();
  return {
    async run(input) {
      const tensor = new runtime.Tensor('float32', input, [1, 3, MODEL_SIDE, MODEL_SIDE]);
      const outputs = await inTurn(() => session.run({ [INPUT_NAME]: tensor }, [OUTPUT_NAME]));
      return outputs[OUTPUT_NAME]?.data as Float32Array;
    },
  };
}
