// Which files are taken as photos, judged by their content and before any decoding.
import { imageMeta } from 'image-meta';
import { PHOTO_LIMITS } from '../../supabase/functions/_shared/catalog.js';
import { AppError } from './appError';
import { fitInside } from './fitInside';
import { isWholeImage } from './isWholeImage';

const { minShortSide, maxBytes, maxPixels, sourceLongSide } = PHOTO_LIMITS;

const TYPES = ['jpg', 'png', 'heic'];
const TYPE_NAMES = 'JPEG, PNG or HEIC';

// Rounded up, so that a figure just past a limit never reads as the limit.
const millions = (count) => Math.ceil(count / 100_000) / 10;

export const LIMITS_IN_WORDS = `${TYPE_NAMES} · ${minShortSide} px or more · up to ${millions(maxBytes)} MB`;

const refusal = (code, message, cause) => new AppError(code, { message, cause });

const damaged = (cause) =>
  refusal('photo_damaged', 'This photo is cut off or damaged. Save it again, or choose another.', cause);

export function checkFileSize(size) {
  if (size === 0) throw refusal('photo_empty', 'This file is empty. Choose another photo.');
  if (size > maxBytes) {
    throw refusal(
      'photo_too_large',
      `This file is ${millions(size)} MB. The limit is ${millions(maxBytes)} MB.`,
    );
  }
}

function readHeader(bytes) {
  try {
    return imageMeta(bytes);
  } catch (cause) {
    if (!cause.message.startsWith('Unsupported file type')) throw damaged(cause);
    throw refusal('not_a_photo', `This file isn’t a photo. Choose a ${TYPE_NAMES}.`, cause);
  }
}

/** Returns 'jpg', 'png' or 'heic', or throws the reason for refusing the file. */
export function checkPhoto(bytes) {
  const { type, width, height, orientation } = readHeader(bytes);
  if (!TYPES.includes(type)) {
    throw refusal('not_a_photo', `Plinth can’t use ${type.toUpperCase()} files. Choose a ${TYPE_NAMES}.`);
  }
  if (Math.min(width, height) < minShortSide) {
    const isOnItsSide = orientation >= 5;
    const size = (isOnItsSide ? [height, width] : [width, height]).join(' × ');
    throw refusal(
      'photo_too_small',
      `This photo is ${size} px. It needs at least ${minShortSide} px on its short side.`,
    );
  }
  if (width * height > maxPixels) {
    throw refusal(
      'photo_too_large',
      `This photo has ${millions(width * height)} megapixels. The limit is ${millions(maxPixels)}.`,
    );
  }
  if (!isWholeImage(bytes, type)) throw damaged();
  return type;
}

/** The canvas of a prepared photo: white behind any transparency, and never larger than the photo. */
export function photoLayout(photo) {
  const side = Math.min(sourceLongSide, Math.max(photo.width, photo.height));
  const size = fitInside(photo, { width: side, height: side });
  return { ...size, fill: '#ffffff', picture: { x: 0, y: 0, ...size } };
}
