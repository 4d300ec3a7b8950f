// Opens a photo with the system's decoders, which know HEIC, and hands it to Skia upright and small.
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LIMITS } from '../../supabase/functions/_shared/catalog.js';
import { decodeImage } from './jpegCanvas';

const BOUNDS = { maxWidth: PHOTO_LIMITS.sourceLongSide, maxHeight: PHOTO_LIMITS.sourceLongSide };

async function saveSmallCopy(uri, format) {
  let loaded, context, upright;
  try {
    // expo-image shrinks while it decodes. The manipulator would hold every pixel: 800 MB at 200 MP.
    loaded = await Image.loadAsync({ uri }, BOUNDS);
    context = ImageManipulator.manipulate(loaded);
    upright = await context.renderAsync();
    return new File((await upright.saveAsync({ format, compress: 1 })).uri);
  } finally {
    [upright, context, loaded].forEach((object) => object?.release());
    // loadAsync always keeps a copy on disk, which on iOS still holds the location.
    await Image.clearDiskCache();
  }
}

export async function decodePhoto({ file, type }) {
  const mayBeTransparent = type !== 'jpg';
  const copy = await saveSmallCopy(file.uri, mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG);
  return decodeImage(await copy.bytes().finally(() => copy.delete()));
}
