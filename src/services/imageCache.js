// Pictures on the device, fetched from the server when they are missing or damaged.
import { AppError } from '../utils/appError';
import { fileUri, listFiles, readFile, removeFile, writeFile } from './fileStore';
import { downloadImage } from './mediaApi';

const MAX_CACHE_BYTES = 300_000_000;

const knownWhole = new Set();
const downloads = new Map();

const endsLikeJpeg = (bytes) => bytes?.[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;

export async function saveImage({ name }, bytes) {
  try {
    await writeFile(name, bytes);
  } catch (cause) {
    throw new AppError('storage_full', { cause });
  }
  knownWhole.add(name);
}

/** `{ name, uri, watermarked }`, or null unless the whole picture is on the device. */
export async function findImage({ name, watermarked }) {
  if (!knownWhole.has(name) && !endsLikeJpeg(await readFile(name))) return null;
  knownWhole.add(name);
  const uri = await fileUri(name);
  return uri && { name, uri, watermarked };
}

async function download(image) {
  const bytes = await downloadImage(image);
  if (!endsLikeJpeg(bytes)) throw new AppError('unreachable', { passing: true });
  const isStillWanted = downloads.has(image.name);
  if (isStillWanted) await saveImage(image, bytes);
}

export async function loadImage(image) {
  let file = await findImage(image);
  if (!file && image.key) {
    const { name } = image;
    const forget = () => downloads.delete(name);
    if (!downloads.has(name)) downloads.set(name, download(image).finally(forget));
    await downloads.get(name);
    file = await findImage(image);
  }
  if (!file) throw new AppError('file_missing');
  return file;
}

export const loadImageBytes = async (image) => readFile((await loadImage(image)).name);

/** Also drops downloads under way, which would bring the files back. */
export async function removeImages(matchesName) {
  [...downloads.keys()].filter(matchesName).forEach((name) => downloads.delete(name));
  const names = (await listFiles()).map((file) => file.name).filter(matchesName);
  await Promise.all(names.map(removeFile));
}

/** Removes the oldest pictures until the cache fits its limit. */
export async function trimImages(namesToKeep, maxBytes = MAX_CACHE_BYTES) {
  const newestFirst = (await listFiles()).sort((a, b) => b.savedAt - a.savedAt);
  let total = 0;
  for (const { name, size } of newestFirst) {
    total += size;
    if (total > maxBytes && !namesToKeep.includes(name)) await removeFile(name);
  }
}
