// Turns fitted outlines into the image's alpha, and takes the old background's color out of the edge.

const FEATHER = 1.4;
// Distances are kept in a byte, in these parts of a pixel.
const DISTANCE_UNITS = 16;
const FAR = 255;

function fillOutlines({ data, width, height }, outlines) {
  const turns = new Int8Array(width * height);
  for (const { loop } of outlines) {
    const { x, y } = loop;
    for (let to = 0, from = x.length - 1; to < x.length; from = to++) {
      const end = Math.min(height, Math.round(Math.max(y[from], y[to])));
      for (let row = Math.max(0, Math.round(Math.min(y[from], y[to]))); row < end; row++) {
        const column = Math.round(x[from] + ((x[to] - x[from]) * (row + 0.5 - y[from])) / (y[to] - y[from]));
        if (column < width) turns[row * width + Math.max(0, column)] += y[to] < y[from] ? 1 : -1;
      }
    }
  }
  for (let row = 0; row < turns.length; row += width)
    for (let i = row, winding = 0; i < row + width; i++)
      data[i * 4 + 3] = (winding += turns[i]) > 0 ? 255 : 0;
}

// Calls back with each pixel within the depth of each of the outline's segments, and its distance from it.
function visitBand({ width, height }, { loop: { x, y }, depth }, visit) {
  for (let point = 0; point < x.length; point++) {
    const stepX = x[(point + 1) % x.length] - x[point];
    const stepY = y[(point + 1) % x.length] - y[point];
    const perStep = 1 / (stepX * stepX + stepY * stepY + 1e-6);
    const reach = depth[point];
    const left = Math.max(0, Math.round(x[point] + Math.min(0, stepX) - reach));
    const right = Math.min(width, Math.round(x[point] + Math.max(0, stepX) + reach));
    const bottom = Math.min(height, Math.round(y[point] + Math.max(0, stepY) + reach));
    for (let row = Math.max(0, Math.round(y[point] + Math.min(0, stepY) - reach)); row < bottom; row++)
      for (let column = left; column < right; column++) {
        const toX = column + 0.5 - x[point];
        const toY = row + 0.5 - y[point];
        const along = Math.min(1, Math.max(0, (toX * stepX + toY * stepY) * perStep));
        const distance = Math.sqrt((toX - along * stepX) ** 2 + (toY - along * stepY) ** 2);
        if (distance < reach)
          visit(row * width + column, Math.min(FAR - 1, (distance * DISTANCE_UNITS + 0.5) | 0), point);
      }
  }
}

const unit = (value) => Math.min(1, Math.max(0, value));

function matteEdgePixel(data, at, inward, { inside, outside, fur, depth }, point) {
  // The pixel's share of product, from where its color lies between those of the two sides.
  let along = 0;
  let span = 1;
  for (let c = 0; c < 3; c++) {
    const difference = inside[c][point] - outside[c][point];
    along += (data[at + c] - outside[c][point]) * difference;
    span += difference * difference;
  }
  const share = unit(along / span);
  const place = inward / depth[point];
  const hard = unit(0.5 + inward / FEATHER);
  const soft = Math.max(unit(2 * place), unit(1.5 * share - 0.3) * unit(1.5 * (1 + place)));
  const alpha = hard + (soft - hard) * fur[point];
  const spill = (1 - share) * unit((2 + fur[point]) * (1 - place) - 1.5 * fur[point]);
  if (alpha === 1 && spill < 0.02) return;
  for (let c = 0; c < 3; c++) {
    const cleaned = data[at + c] + spill * (inside[c][point] - outside[c][point]);
    data[at + c] = cleaned + (inside[c][point] - cleaned) * spill;
  }
  // 255 is kept for pixels that are the photo's own.
  data[at + 3] = Math.min(254, alpha * 255);
}

/** Works on the image in place. */
export function applyMatte(image, outlines) {
  const { data } = image;
  fillOutlines(image, outlines);
  const nearest = new Uint8Array(image.width * image.height).fill(FAR);
  for (const outline of outlines)
    visitBand(image, outline, (i, distance) => {
      if (distance < nearest[i]) nearest[i] = distance;
    });
  for (const outline of outlines)
    visitBand(image, outline, (i, distance, point) => {
      if (distance !== nearest[i]) return;
      nearest[i] = FAR;
      matteEdgePixel(data, i * 4, (data[i * 4 + 3] ? distance : -distance) / DISTANCE_UNITS, outline, point);
    });
}
