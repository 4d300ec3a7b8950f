// A pass is one inference on a rect of the source: { rect, mask }.
import { runNetwork } from '../network.js';
import { viewOf } from '../workingPhoto.js';

// A smaller input loses accuracy, and a larger one comes too close to the CPU limit of a step.
export const INPUT_SIZE = { width: 256, height: 256 };

const getFileName = (passIndex) => `pass${passIndex}.mask`;

function flipRows(pixels) {
  const { width } = INPUT_SIZE;
  for (let start = 0; start < pixels.length; start += width) pixels.subarray(start, start + width).reverse();
}

export async function runPass(photo, rect, { isFlipped }) {
  const input = viewOf(photo, rect, INPUT_SIZE);
  if (isFlipped) flipRows(new Uint32Array(input.data.buffer));
  const mask = await runNetwork(input);
  if (isFlipped) flipRows(mask.data);
  return { rect, mask };
}

/** Returns the step `state` and `files` that persist the last of `passes` for readPasses. */
export function storeLastPass(passes) {
  return {
    state: { passRects: passes.map(({ rect }) => rect) },
    files: { [getFileName(passes.length - 1)]: passes.at(-1).mask.data },
  };
}

export function readPasses(job) {
  return Promise.all(
    job.state.passRects.map(async (rect, passIndex) => ({
      rect,
      mask: { data: await job.read(getFileName(passIndex)), ...INPUT_SIZE },
    })),
  );
}
