// The system's decoder (expo-image's loadAsync) and encoder (expo-image-manipulator), on sharp.
// Like a phone's, they leave a photo in its own color space.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

export const loadAsync = jest.fn(async ({ uri }, { maxWidth, maxHeight }) => ({
  pipeline: sharp(Buffer.from(await new File(uri).bytes()), { autoOrient: true })
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .keepIccProfile(),
  release() {},
}));

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function save(pipeline, { format, compress }) {
  const options = format === SaveFormat.JPEG ? { quality: 100 * compress } : { compressionLevel: 0 };
  const file = new File(Paths.cache, `${randomUUID()}.${format}`);
  file.write(new Uint8Array(await pipeline.toFormat(format, options).toBuffer()));
  return { uri: file.uri };
}

export const ImageManipulator = {
  manipulate: ({ pipeline }) => ({
    renderAsync: async () => ({ saveAsync: (options) => save(pipeline, options), release() {} }),
    release() {},
  }),
};
