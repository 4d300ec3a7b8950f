import { decodeImage, drawJpeg } from './jpegCanvas';

const QUALITY = 95;

/** The bytes of an export. A result that already has the layout's size is not compressed again. */
export async function renderExport(bytes, result, layout) {
  if (layout.width === result.width && layout.height === result.height) return bytes;
  const image = await decodeImage(bytes);
  return drawJpeg(image, layout, QUALITY).finally(() => image.close());
}
