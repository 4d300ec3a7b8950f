// The last step: makes the files that a result hands out, and the measurements that Review shows.
import { goalOf } from '../../catalog.js';
import { decodeJpeg, encodeJpeg } from '../../imaging/jpeg.js';
import { pixelDifference } from '../fidelity/pixelDifference.js';
import { smallView } from '../fidelity/smallView.js';
import { readCutout } from '../finder/cutoutFile.js';
import { medianBorderColor, whiteBorderShare } from './border.js';
import { drawWatermark } from './watermark.js';

const PREVIEW_QUALITY = 90;
const THUMBNAIL_QUALITY = 82;

export async function publish(job) {
  const { frame, areaDifference } = job.state;
  const { items, touchesEdge, confidence } = job.cutout;
  const clean = await job.read('image.jpg');
  const image = await decodeJpeg(clean);
  const thumbnail = smallView(image);
  const cutout = await readCutout(job);
  const { width, height } = image;
  const isOnWhite = goalOf(job.background) === 'marketplace';

  const edgeColor = isOnWhite ? '#ffffff' : medianBorderColor(image);
  const checks = {
    areaDifference,
    pixelDifference: pixelDifference(thumbnail, cutout, frame),
    borderWhite: isOnWhite ? whiteBorderShare(image) : null,
    fill: Math.max(cutout.box.width / frame.width, cutout.box.height / frame.height),
    items,
    touchesEdge,
    enlargement: width / frame.width,
    confidence,
  };

  const cleanThumbnail = await encodeJpeg(thumbnail, { quality: THUMBNAIL_QUALITY });
  drawWatermark(thumbnail);
  const previewThumbnail = await encodeJpeg(thumbnail, { quality: THUMBNAIL_QUALITY });
  drawWatermark(image);
  const preview = await encodeJpeg(image, { quality: PREVIEW_QUALITY });

  return { clean, preview, cleanThumbnail, previewThumbnail, width, height, frame, edgeColor, checks };
}
