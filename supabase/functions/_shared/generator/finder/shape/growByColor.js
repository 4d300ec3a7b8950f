// The network often misses an arm, a strap or a neck. Region growing recovers such a part when it is
// connected to the foreground and its color is rare in the background.
import { ramp } from '../../../imaging/ramp.js';
import { connectedParts, HALF } from '../../../imaging/regions.js';
import { computeColorPosterior } from './colorPosterior.js';

const MIN_POSTERIOR = 0.55;
const FULL_POSTERIOR = 0.85;
const GROWN_PROBABILITY = 150;
const CONNECTION_THRESHOLD = 50;

/** Returns a copy of `probabilities`, raised wherever the foreground grew. */
export function growByColor(image, probabilities) {
  const { data } = probabilities;
  const posterior = computeColorPosterior(image, probabilities);
  const grown = data.map((probability, i) =>
    Math.max(probability, GROWN_PROBABILITY * ramp(MIN_POSTERIOR, FULL_POSTERIOR, posterior[i])),
  );
  const { labels, parts } = connectedParts({ ...probabilities, data: grown }, CONNECTION_THRESHOLD);
  const hasForeground = new Uint8Array(parts.length + 1);
  for (let i = 0; i < data.length; i++) if (data[i] >= HALF) hasForeground[labels[i]] = 1;
  for (let i = 0; i < data.length; i++) if (!hasForeground[labels[i]]) grown[i] = data[i];
  return { ...probabilities, data: grown };
}
