// `npm run draw:samples -- [PART...]`: Plinth's own sample product, and the app's pictures of it.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { BACKGROUNDS } from '../../../supabase/functions/_shared/catalog.js';
import { runCutout, runResult } from '../../lib/localPipeline.js';
import { ROOT } from '../../lib/run.js';
import { develop } from '../film.js';
import { hero } from './hero.js';
import { sellerPhoto } from './sellerPhoto.js';

const PHOTO = 'dev/samples/product.jpg';
const CARD_WIDTH = 600;
// The task id seeds the variants. This one gives six samples that are easy to tell apart.
const SAMPLE_TASK_ID = 'sample-62';

const save = (picture, path) => picture.jpeg({ quality: 90, mozjpeg: true }).toFile(join(ROOT, path));

function saveFilm(film, path) {
  const { data, width, height } = develop(film);
  return save(sharp(data, { raw: { width, height, channels: 4 } }), path);
}

const PARTS = {
  hero: () => saveFilm(hero({ width: 1200, height: 1000 }), 'assets/samples/hero.jpg'),
  photo: () => saveFilm(sellerPhoto({ width: 1536, height: 2048 }), PHOTO),
  async backgrounds() {
    const cutout = await runCutout(await readFile(join(ROOT, PHOTO)));
    for (const background of Object.keys(BACKGROUNDS)) {
      const { output } = await runResult(cutout, background, { taskId: SAMPLE_TASK_ID });
      await save(sharp(output.clean).resize(CARD_WIDTH), `assets/samples/${background}.jpg`);
    }
  },
};

for (const part of Deno.args.length > 0 ? Deno.args : Object.keys(PARTS)) await PARTS[part]();
