// Draws one picture on a plain canvas and encodes it, with Skia.
import { FilterMode, ImageFormat, Skia, TileMode } from '@shopify/react-native-skia';

const CATMULL_ROM = [0, 0.5];

const rectOf = ({ x = 0, y = 0, width, height }) => Skia.XYWHRect(x, y, width, height);

/** A JPEG or PNG as `{ width, height, close }`, for `drawJpeg`. */
export async function decodeImage(bytes) {
  // Copied, since Skia reads the whole buffer behind a view.
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const pixels = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!pixels) throw new Error('Skia could not decode the image.');
  return { pixels, width: pixels.width(), height: pixels.height(), close: () => pixels.dispose() };
}

function record(image, layout) {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(rectOf(layout));
  canvas.drawColor(Skia.Color(layout.fill));
  canvas.drawImageRectCubic(image.pixels, rectOf(image), rectOf(layout.picture), ...CATMULL_ROM);
  return recorder.finishRecordingAsPicture();
}

/** An sRGB JPEG of `layout`, which is `{ width, height, fill, picture }`. */
export async function drawJpeg(image, layout, quality) {
  // A phone's Skia surface has no color space, so it would take Display P3 numbers for sRGB ones.
  // A picture shader is rendered in sRGB first, which converts them. It is exact up to 2048 × 2048.
  const drawing = record(image, layout);
  const shader = drawing.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
  const paint = Skia.Paint();
  paint.setShader(shader);

  const surface = Skia.Surface.Make(layout.width, layout.height);
  surface.getCanvas().drawPaint(paint);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, quality);
  [snapshot, surface, paint, shader, drawing].forEach((object) => object.dispose());
  return bytes;
}
