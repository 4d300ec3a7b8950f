import { connectedParts } from '../../../imaging/regions.js';
import { reachesBorder } from '../rects.js';

// As shares of the largest part.
const SMALLEST_ITEM = 0.01;
const SMALLEST_CUT_OFF_ITEM = 0.3;

/** Drops specks, and lesser things that reach in from outside `limit`. Gives the rest and their number. */
export function keepItems(mask, limit, threshold) {
  const { labels, parts } = connectedParts(mask, threshold);
  const items = parts.filter(
    ({ area, bounds }) =>
      area >= parts[0].area * (reachesBorder(bounds, limit) ? SMALLEST_CUT_OFF_ITEM : SMALLEST_ITEM),
  );
  const valueOf = new Uint8Array(parts.length + 1);
  for (const { label } of items) valueOf[label] = 255;
  return { mask: { ...mask, data: mask.data.map((_, i) => valueOf[labels[i]]) }, items: items.length };
}
