import assert from 'node:assert/strict';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { OUTPUT_NAME, readModel } from '../../../../scripts/model/u2netp.js';
import { runNetwork } from '../../../functions/_shared/generator/finder/network.js';
import { resizeImage } from '../../../functions/_shared/imaging/resize.js';
import { drawPhoto } from './drawing.js';

const SIDE = 320;

async function runOnnxRuntime({ data }) {
  const planes = [
    [0.485, 0.229],
    [0.456, 0.224],
    [0.406, 0.225],
  ].flatMap(([mean, deviation], channel) =>
    Array.from({ length: SIDE * SIDE }, (_, i) => (data[i * 4 + channel] / 255 - mean) / deviation),
  );
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(readModel());
  const outputs = await session.run({
    [session.inputNames[0]]: new Tensor('float32', planes, [1, 3, SIDE, SIDE]),
  });
  await session.release();
  return outputs[OUTPUT_NAME].data;
}

Deno.test("the network's output matches ONNX Runtime's on the original model", async () => {
  const photo = await drawPhoto(`
    <rect width="1000" height="1000" fill="#b9c4cc"/><rect y="640" width="1000" height="360" fill="#7a5a3c"/>
    <path d="M260 90h190l110 800H170z" fill="#c8372d"/><circle cx="760" cy="600" r="130" fill="#a9b0a0"/>`);
  const input = resizeImage(photo, { width: SIDE, height: SIDE });

  const expected = await runOnnxRuntime(input);
  const { data } = await runNetwork(input);

  assert.ok(expected.filter((chance) => chance > 0.1 && chance < 0.9).length > 200, 'some pixels are unsure');
  const worst = expected.reduce((most, chance, i) => Math.max(most, Math.abs(chance * 255 - data[i])), 0);
  assert.ok(worst < 0.6, `a pixel differs by ${worst} of 255, which is more than rounding`);
});
