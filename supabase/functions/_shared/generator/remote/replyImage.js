// Reads the image out of a reply. Its header is checked first, since a small file can decode to gigabytes.
import { Buffer } from 'node:buffer';
import { decode as decodePng } from 'npm:@jsquash/png@4.1.1';
import { imageMeta } from 'npm:image-meta@0.3.1';
import { decodeJpeg } from '../../imaging/jpeg.js';
import { alphaOf } from '../../imaging/pixels.js';
import { maskArea } from '../../imaging/regions.js';
import { faultInScans } from '../../photoCheck.js';
import { StepFailure } from '../stepFailure.js';

const DECODERS = { png: decodePng, jpg: decodeJpeg };
const MIN_SIDE = 512;
const MAX_SIDE = 2048;
// In pixels. Any other shape would put the product somewhere else than the frame says.
const SHAPE_TOLERANCE = 1;

function imageBytes(reply) {
  const encoded = JSON.parse(new TextDecoder().decode(reply))?.data?.[0]?.b64_json;
  if (typeof encoded !== 'string' || encoded === '') throw new Error('It has no data[0].b64_json.');
  return new Uint8Array(Buffer.from(encoded, 'base64'));
}

async function decodeImage(bytes, shape) {
  const { type, width, height } = imageMeta(bytes);
  if (!DECODERS[type]) throw new Error(`It is a ${type} file, not a PNG or JPEG.`);
  if (Math.min(width, height) < MIN_SIDE || Math.max(width, height) > MAX_SIDE) {
    throw new Error(`It is ${width}×${height}, and each side must be ${MIN_SIDE} to ${MAX_SIDE} px.`);
  }
  if (Math.abs(height - (width * shape.height) / shape.width) > SHAPE_TOLERANCE) {
    throw new Error(`It is ${width}×${height}, which is not the shape asked for.`);
  }
  const fault = type === 'jpg' && faultInScans(bytes);
  if (fault) throw new Error(fault);
  const { data } = await DECODERS[type](bytes);
  const image = { data, width, height };
  if (maskArea(alphaOf(image), 255) < width * height) throw new Error('It has transparent pixels.');
  return image;
}

export async function replyImage(reply, shape) {
  try {
    return await decodeImage(imageBytes(reply), shape);
  } catch (error) {
    throw new StepFailure('generator_bad_reply', `The reply holds no usable image. ${error.message}`);
  }
}
