// A set of pixels is a mask that holds only 0 and 1. Its width is a multiple of PIXELS_A_WORD, so that most
// operations handle four pixels at once.
import { connectedParts, maskArea } from './regions.js';

export const PIXELS_A_WORD = 4;
const FULL_WORD = 0x01010101;

const wordsOf = (set) => new Int32Array(set.data.buffer);
const copyOf = (set) => ({ ...set, data: set.data.slice() });

export const emptySet = ({ width, height }) => ({ data: new Uint8Array(width * height), width, height });
export const sizeOf = (set) => maskArea(set, 1);

export function atLeast(mask, level) {
  const set = emptySet(mask);
  for (let pixel = 0; pixel < set.data.length; pixel++) set.data[pixel] = mask.data[pixel] >= level ? 1 : 0;
  return set;
}

export function not(set) {
  const result = copyOf(set);
  const words = wordsOf(result);
  for (let word = 0; word < words.length; word++) words[word] ^= FULL_WORD;
  return result;
}

export function any(first, ...others) {
  const result = copyOf(first);
  const words = wordsOf(result);
  for (const other of others.map(wordsOf))
    for (let word = 0; word < words.length; word++) words[word] |= other[word];
  return result;
}

export function all(first, ...others) {
  const intersection = copyOf(first);
  const words = wordsOf(intersection);
  for (const otherWords of others.map(wordsOf)) {
    for (let index = 0; index < words.length; index++) words[index] &= otherWords[index];
  }
  return intersection;
}

function addNeighbors(from, to, rowLength) {
  for (let row = 0; row < from.length; row += rowLength) {
    const [above, below] = [row > 0 ? -rowLength : 0, row + rowLength < from.length ? rowLength : 0];
    for (let word = row, last = row + rowLength - 1; word <= last; word++) {
      const beside = (word > row ? from[word - 1] >> 24 : 0) | (word < last ? from[word + 1] << 24 : 0);
      to[word] =
        from[word] | (from[word] << 8) | (from[word] >> 8) | beside | from[word + above] | from[word + below];
    }
  }
}

export function grown(set, pixels) {
  let [result, spare] = [copyOf(set), emptySet(set)];
  for (let round = 0; round < pixels; round++) {
    addNeighbors(wordsOf(result), wordsOf(spare), set.width / PIXELS_A_WORD);
    [result, spare] = [spare, result];
  }
  return result;
}

export const shrunk = (set, pixels) => not(grown(not(set), pixels));

/** Drops whatever is no thicker than twice `pixels`. */
export const withoutHairlines = (set, pixels) => grown(shrunk(set, pixels), pixels);

/** A set's connected parts, largest first, with ways to count in them and to pick from them. */
export function partsOf(set) {
  const { labels, parts } = connectedParts(set, 1);
  return {
    parts,
    // By label.
    overlapsWith({ data }) {
      const counts = new Int32Array(parts.length + 1);
      for (let pixel = 0; pixel < labels.length; pixel++) if (data[pixel]) counts[labels[pixel]]++;
      return counts;
    },
    where(isSelected) {
      const selectedLabels = new Uint8Array(parts.length + 1);
      for (const { label } of parts.filter(isSelected)) selectedLabels[label] = 1;
      const result = emptySet(set);
      for (let pixel = 0; pixel < labels.length; pixel++) result.data[pixel] = selectedLabels[labels[pixel]];
      return result;
    },
  };
}

export const selectLargestPart = (set) => partsOf(set).where((_, sizeRank) => sizeRank === 0);

/** The level of `mask` that `share` of the set's pixels do not exceed. */
export function quantile(mask, { data }, share) {
  const counts = new Int32Array(256);
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel]) counts[mask.data[pixel]]++;
  let remaining = share * counts.reduce((sum, count) => sum + count);
  return counts.findIndex((count) => (remaining -= count) <= 0);
}
