import { AppError } from '../utils/appError';
import { checkFileSize, checkPhoto, photoLayout } from '../utils/photoRules';
import { drawJpeg } from './jpegCanvas';
import { decodePhoto } from './photoDecoder';

const QUALITY = 95;

function explainUndecodable(cause) {
  if (cause instanceof AppError) throw cause;
  throw new AppError('photo_unreadable', {
    message: 'This device couldn’t open the photo. Save it again as a JPEG, or choose another.',
    cause,
  });
}

/** Turns a picked file into `{ bytes, width, height }`: an upright sRGB JPEG with none of its metadata. */
export async function preparePhoto(file) {
  checkFileSize(file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const type = checkPhoto(bytes);
  const image = await decodePhoto({ file, bytes, type }).catch(explainUndecodable);
  const layout = photoLayout(image);
  const jpeg = await drawJpeg(image, layout, QUALITY).finally(() => image.close());
  return { bytes: jpeg, width: layout.width, height: layout.height };
}
