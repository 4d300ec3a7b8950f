import { parse } from 'node:path';
import { parseArgs } from 'node:util';
import { BACKGROUNDS } from '../../supabase/functions/_shared/catalog.js';

export const USAGE =
  'Usage: npm run render -- PHOTO... --out DIR [--backgrounds white_studio,wood] [--box X,Y,WIDTH,HEIGHT]';

function boxFrom(text) {
  const [x, y, width, height] = text.split(',').map(Number);
  const fits = (start, length) => start >= 0 && length > 0 && start + length <= 1 + Number.EPSILON;
  if (fits(x, width) && fits(y, height)) return { x, y, width, height };
  throw new Error(`--box takes four fractions of the photo, such as 0.2,0.1,0.6,0.8, not "${text}".`);
}

/** Throws an error that names the bad argument. */
export function parseOptions(args) {
  const text = { type: 'string' };
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { out: text, backgrounds: text, box: text },
  });
  if (positionals.length === 0) throw new Error('Name at least one photo.');
  if (!values.out) throw new Error('Name a folder with --out.');

  const photos = positionals.map((path) => ({ path, name: parse(path).name }));
  const twin = photos.find(({ name }, index) => photos.findIndex((other) => other.name === name) < index);
  if (twin) throw new Error(`Two photos are named "${twin.name}", so one would overwrite the other.`);

  const backgrounds = values.backgrounds?.split(',').map((name) => name.trim()) ?? [];
  const unknown = backgrounds.find((name) => !Object.hasOwn(BACKGROUNDS, name));
  if (unknown !== undefined) {
    throw new Error(
      `There is no background "${unknown}". Choose from: ${Object.keys(BACKGROUNDS).join(', ')}.`,
    );
  }
  return { photos, backgrounds, out: values.out, productBox: values.box ? boxFrom(values.box) : null };
}
