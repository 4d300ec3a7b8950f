// A HEIC file is a tree of boxes, each of which states its size and type.
import { numberAt, textAt } from './byteReading';

const RUNS_TO_THE_END = 0;
const HAS_LONG_SIZE = 1;

/** The boxes in a range, as `{ type, start, end }` of their contents. */
export function heicBoxes(bytes, { start, end } = { start: 0, end: bytes.length }) {
  const boxes = [];
  for (let at = start; at + 8 <= end; at = boxes.at(-1).end) {
    const stated = numberAt(bytes, at);
    const [header, size] = stated === HAS_LONG_SIZE ? [16, numberAt(bytes, at + 8, 8)] : [8, stated];
    if (size < header && stated !== RUNS_TO_THE_END) break;
    boxes.push({ type: textAt(bytes, at + 4), start: at + header, end: size ? at + size : end });
  }
  return boxes;
}
