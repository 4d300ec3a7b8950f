import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCutout, runResult } from '../lib/localPipeline.js';
import { sourceFrom } from './sourceFrom.js';
import { writeMask } from './writeMask.js';

/** Writes one photo's mask and results. Gives its `report`, and the `pictures` for the contact sheet. */
export async function renderPhoto({ path, name }, { backgrounds, out, productBox }) {
  const { jpeg, size } = await sourceFrom(path).catch((error) => {
    throw Object.assign(error, { code: 'bad_photo' });
  });
  // The task's id chooses the scene variant.
  const job = { taskId: name, productBox };
  const cutout = await runCutout(jpeg, job);
  const maskPath = join(out, `${name}.mask.png`);
  await writeMask(maskPath, size, cutout);

  const pictures = [path, maskPath];
  const results = {};
  for (const background of backgrounds) {
    const {
      output,
      steps = [],
      errorCode,
    } = cutout.errorCode ? { errorCode: cutout.errorCode } : await runResult(cutout, background, job);
    const { clean, width, height, frame, edgeColor, checks } = output ?? {};
    const resultPath = join(out, `${name}.${background}.jpg`);
    await (clean ? writeFile(resultPath, clean) : rm(resultPath, { force: true }));
    pictures.push(clean ? resultPath : null);
    results[background] = { errorCode, width, height, frame, edgeColor, checks, steps };
  }
  return {
    report: { errorCode: cutout.errorCode, cutout: { ...cutout.state, steps: cutout.steps }, results },
    pictures,
  };
}
