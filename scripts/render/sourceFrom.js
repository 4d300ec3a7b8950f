import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../supabase/functions/_shared/catalog.js';

const { sourceLongSide, maxPixels } = PHOTO_LIMITS;

/** A photo as the app would upload it, with the upright `size` of the photo itself. */
export async function sourceFrom(path) {
  const photo = sharp(path, { limitInputPixels: maxPixels });
  const { autoOrient: size } = await photo.metadata();
  const jpeg = await photo
    .autoOrient()
    .resize(sourceLongSide, sourceLongSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 95 })
    .toBuffer();
  return { jpeg, size };
}
