// Opens a photo upright and in its own color space.
import { AppError } from '../utils/appError';
import { heicColorSpace } from '../utils/heicColorSpace';
import { photoLayout } from '../utils/photoRules';
import { drawCanvas } from './jpegCanvas.web';

// Its own chunk, since it is large and under the LGPL.
const loadHeicDecoder = () =>
  import('heic-to').catch((cause) => {
    throw new AppError('unreachable', {
      message: 'Opening a HEIC photo needs a connection. Go online, or choose a JPEG or PNG.',
      cause,
    });
  });

async function decodeHeic(file, bytes) {
  const { heicTo } = await loadHeicDecoder();
  const untagged = await heicTo({ blob: file, type: 'bitmap' });
  const layout = photoLayout(untagged);
  const { data, width, height } = drawCanvas(untagged, layout).getImageData(
    0,
    0,
    layout.width,
    layout.height,
  );
  untagged.close();
  // The decoder drops the color profile, which would leave an iPhone's colors dull.
  return createImageBitmap(new ImageData(data, width, height, { colorSpace: heicColorSpace(bytes) }));
}

export const decodePhoto = ({ file, bytes, type }) =>
  type === 'heic' ? decodeHeic(file, bytes) : createImageBitmap(file);
