import { numberAt, textAt } from './byteReading';
import { heicBoxes } from './heicBoxes';

const NCLX_DISPLAY_P3 = 12;
const ICC_TAG_TABLE = 128;
// Makers name their profiles freely, but the red primary is the same in all. In sRGB it is 0.436.
const DISPLAY_P3_RED_X = 0.515;

function colorBoxes(bytes) {
  const child = (type, parent) => heicBoxes(bytes, parent).find((box) => box.type === type);
  const meta = child('meta');
  const afterVersion = { start: meta.start + 4, end: meta.end };
  return heicBoxes(bytes, child('ipco', child('iprp', afterVersion)))
    .filter(({ type }) => type === 'colr')
    .map(({ start, end }) => ({ kind: textAt(bytes, start), data: bytes.subarray(start + 4, end) }));
}

function redPrimaryX(profile) {
  const tableEnd = Math.min(profile.length, ICC_TAG_TABLE + 12 * numberAt(profile, ICC_TAG_TABLE));
  for (let at = ICC_TAG_TABLE + 4; at < tableEnd; at += 12) {
    if (textAt(profile, at) === 'rXYZ') return numberAt(profile, numberAt(profile, at + 4) + 8) / 65536;
  }
  return 0;
}

const isDisplayP3 = ({ kind, data }) =>
  kind === 'nclx'
    ? numberAt(data, 0, 2) === NCLX_DISPLAY_P3
    : Math.abs(redPrimaryX(data) - DISPLAY_P3_RED_X) < 0.01;

/** 'display-p3' or 'srgb', the two that phones save. */
export const heicColorSpace = (bytes) => (colorBoxes(bytes).some(isDisplayP3) ? 'display-p3' : 'srgb');
