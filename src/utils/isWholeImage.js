// Whether a file holds all of its picture. Decoders would fill a missing part with gray and say nothing.
// Phones append videos and gain maps, so a picture need not end where its file does.
import { numberAt, textAt } from './byteReading';
import { heicBoxes } from './heicBoxes';

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };

function firstScanOf(bytes) {
  let at = 2;
  while (at !== -1 && bytes[at + 1] !== JPEG.startOfScan) {
    const isPadding = bytes[at + 1] === JPEG.marker;
    at = bytes.indexOf(JPEG.marker, isPadding ? at + 1 : at + 2 + numberAt(bytes, at + 2, 2));
  }
  return at;
}

function isWholeJpeg(bytes) {
  // An end marker before the first scan is a thumbnail's.
  const scan = firstScanOf(bytes);
  if (scan === -1) return false;
  for (let at = bytes.length - 1; at > scan; at = bytes.lastIndexOf(JPEG.endOfImage, at - 1)) {
    if (bytes[at] === JPEG.endOfImage && bytes[at - 1] === JPEG.marker) return true;
  }
  return false;
}

function isWholePng(bytes) {
  for (let at = 8; at < bytes.length; at += 12 + numberAt(bytes, at)) {
    if (textAt(bytes, at + 4) === 'IEND') return true;
  }
  return false;
}

function isWholeHeic(bytes) {
  const pictureData = heicBoxes(bytes).filter(({ type }) => type === 'mdat');
  return pictureData.length > 0 && pictureData.every(({ end }) => end <= bytes.length);
}

const CHECKS = { jpg: isWholeJpeg, png: isWholePng, heic: isWholeHeic };

export const isWholeImage = (bytes, type) => CHECKS[type](bytes);
