import assert from 'node:assert/strict';
import { runResult } from '../../../../scripts/lib/localPipeline.js';
import { BACKGROUNDS, goalOf } from '../../../functions/_shared/catalog.js';
import { builtInGenerator } from '../../../functions/_shared/generator/builtIn/index.js';
import { engineWith } from '../../../functions/_shared/generator/realEngine.js';
import { decodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { resizeImage } from '../../../functions/_shared/imaging/resize.js';
import { drawnMug } from '../../support/drawnMug.js';
import {
  MODEL_SCENE_COLOR,
  repaint,
  replyWithImage,
  uploadedImage,
  withModelServer,
} from '../../support/modelServer.js';

const TASK_ID = '7d1f3c52-90ab-4e6d-8c11-5f2e4b7a9d03';
const mug = await drawnMug();

const resultFrom = (answer) =>
  withModelServer(answer, (url) =>
    runResult(mug.chain, 'gradient', { engine: engineWith({ url }), taskId: TASK_ID }),
  );

function pixelAt({ data, width, height }, across, down) {
  const at = (Math.floor(height * down) * width + Math.floor(width * across)) * 4;
  return [...data.subarray(at, at + 4)];
}

Deno.test(
  "a faithful model's scene is published, with the source's own pixels in place of its relit product",
  async (t) => {
    let sent;
    const { output, errorCode } = await resultFrom(async (form, request) => {
      sent = { form, headers: [...request.headers] };
      const image = await repaint(form);
      const mask = await uploadedImage(form, 'mask');
      for (let at = 0; at < image.data.length; at += 4) if (mask.data[at] === 0) image.data[at + 2] += 20;
      return replyWithImage(image);
    });

    await t.step('the result', async () => {
      assert.equal(errorCode, null);
      const clean = await decodeJpeg(output.clean);
      assert.deepEqual([clean.width, clean.height], [1600, 2000]);
      MODEL_SCENE_COLOR.forEach((value, channel) => assert.ok(Math.abs(clean.data[channel] - value) <= 2));
      assert.ok(output.checks.pixelDifference < 1.5, `pixels differ by ${output.checks.pixelDifference}`);
    });

    await t.step('the request', async () => {
      assert.deepEqual([...sent.form.keys()], ['prompt', 'image', 'mask', 'size']);
      assert.match(
        sent.form.get('prompt'),
        /Preserve the product's exact pixels and change only the background/,
      );
      assert.equal(sent.form.get('size'), '1024x1280');
      const mask = await uploadedImage(sent.form, 'mask');
      assert.deepEqual([mask.width, mask.height], [1024, 1280]);
      assert.deepEqual(pixelAt(mask, 0.02, 0.02), [255, 255, 255, 0]);
      assert.deepEqual(pixelAt(mask, 0.4, 0.5), [0, 0, 0, 255]);
      const texts = [...sent.headers.flat(), ...[...sent.form.values()].map((value) => value.name ?? value)];
      assert.ok(!texts.join().includes(TASK_ID));
    });
  },
);

Deno.test('a reply without the product fails, although pasting it back would hide that', async () => {
  const { errorCode, output } = await resultFrom(async (form) => {
    const image = await repaint(form);
    for (let at = 0; at < image.data.length; at += 4) image.data.set(MODEL_SCENE_COLOR, at);
    return replyWithImage(image);
  });
  assert.deepEqual({ errorCode, output }, { errorCode: 'subject_changed', output: null });
});

Deno.test('a reply with the product enlarged fails', async () => {
  const { errorCode } = await resultFrom(async (form) => {
    const image = await repaint(form);
    const { width, height } = image;
    const middle = { x: width * 0.025, y: height * 0.025, width: width * 0.95, height: height * 0.95 };
    return replyWithImage(resizeImage(image, image, middle));
  });
  assert.equal(errorCode, 'subject_changed');
});

Deno.test('only catalog scenes go to the model, and only when its address is set', () => {
  const withModel = engineWith({ url: 'http://127.0.0.1' });
  for (const background of Object.keys(BACKGROUNDS)) {
    assert.equal(engineWith({}).generatorFor(background), builtInGenerator);
    assert.equal(
      withModel.generatorFor(background) === builtInGenerator,
      goalOf(background) === 'marketplace',
    );
  }
});
