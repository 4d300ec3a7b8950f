// Darkens a backdrop by a shadow that was worked out on a smaller grid.
import { clamp } from '../../imaging/ramp.js';

const UNSEEN = 0.001;

/** Weakens the shadow in place by `strengthAt(u, v)`, where u and v run 0–1 from the top left. */
export function fadeShadow(light, strengthAt) {
  const { data, width, height } = light;
  for (let y = 0, i = 0; y < height; y++)
    for (let x = 0; x < width; x++, i++)
      if (data[i] < 1) data[i] = 1 - (1 - data[i]) * strengthAt((x + 0.5) / width, (y + 0.5) / height);
  return light;
}

/** `tint` is how much of the shadow red, green and blue each take. */
export function shade(image, light, [red, green, blue]) {
  const { data, width, height } = image;
  const step = light.width / width;
  const row = new Float32Array(light.width + 1);
  for (let y = 0; y < height; y++) {
    const gridY = clamp((y + 0.5) * step - 0.5, 0, light.height - 1.001);
    for (let x = 0, i = Math.floor(gridY) * light.width, share = gridY % 1; x < light.width; x++, i++)
      row[x] = 1 - light.data[i] - (light.data[i + light.width] - light.data[i]) * share;
    row[light.width] = row[light.width - 1];
    const from = Math.max(0, Math.floor((row.findIndex((dark) => dark > UNSEEN) - 1) / step));
    const to = Math.min(width, (row.findLastIndex((dark) => dark > UNSEEN) + 2) / step);
    for (let x = from, at = (y * width + from) * 4; x < to; x++, at += 4) {
      const gridX = Math.max(0, (x + 0.5) * step - 0.5);
      const left = gridX | 0;
      const dark = row[left] + (row[left + 1] - row[left]) * (gridX - left);
      data[at] *= 1 - dark * red;
      data[at + 1] *= 1 - dark * green;
      data[at + 2] *= 1 - dark * blue;
    }
  }
  return image;
}
