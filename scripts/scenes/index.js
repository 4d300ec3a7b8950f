// Renders the catalog scenes: deno run -A scripts/scenes/index.js [part of a file name ...]
// Everything is seeded, so the same code gives the same files.
import sharp from 'sharp';
import {
  SCENE_SIDE,
  SCENE_VARIANTS,
  sceneUrl,
  TABLE_EDGE,
} from '../../supabase/functions/_shared/generator/builtIn/sceneList.js';
import { develop } from './film.js';
import { sceneFilm } from './recipes.js';

// Scenes count toward the 20 MB function limit. Baseline JPEG decodes faster than progressive.
const JPEG_OPTIONS = { quality: 82, trellisQuantization: true, quantizationTable: 3 };

const scenes = Object.entries(SCENE_VARIANTS).flatMap(([background, variants]) =>
  variants.flatMap((variant) => Object.keys(TABLE_EDGE).map((view) => [background, variant, view])),
);
const isSelected = (scene) =>
  Deno.args.length === 0 || Deno.args.some((part) => scene.join('-').includes(part));

for (const scene of scenes.filter(isSelected)) {
  const { data, width, height } = develop(sceneFilm(...scene, SCENE_SIDE));
  const bytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  await Deno.writeFile(sceneUrl(...scene), bytes);
  console.log(`${scene.join('-')}: ${Math.round(bytes.length / 1000)} kB`);
}
