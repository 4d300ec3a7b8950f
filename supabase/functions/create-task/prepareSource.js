import { StepFailure } from '../_shared/generator/stepFailure.js';
import { decodeJpeg, encodeJpeg } from '../_shared/imaging/jpeg.js';
import { resizeImage } from '../_shared/imaging/resize.js';
import { readSourcePhoto, sourceKeyOf } from '../_shared/sourcePhoto.js';
import { upload } from '../_shared/storage.js';

const THUMBNAIL_LONG_SIDE = 320;
const THUMBNAIL_QUALITY = 80;

function thumbnailOf(image) {
  const scale = THUMBNAIL_LONG_SIDE / Math.max(image.width, image.height);
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  return encodeJpeg(resizeImage(image, size), { quality: THUMBNAIL_QUALITY, halveChroma: true });
}

/** Proves that the upload is a usable photo before anything is charged, and stores its thumbnail. */
export async function prepareSource(folder) {
  const bytes = await readSourcePhoto(folder);
  const image = await decodeJpeg(bytes).catch(() => {
    throw new StepFailure('bad_photo', 'The photo is damaged and cannot be read.');
  });
  const thumbnailKey = `${folder.userId}/${folder.taskId}/thumbnail.jpg`;
  await upload('sources', thumbnailKey, await thumbnailOf(image));
  return { key: sourceKeyOf(folder), thumbnailKey, width: image.width, height: image.height };
}
