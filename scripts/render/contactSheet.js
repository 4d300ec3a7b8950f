import sharp from 'sharp';

const CELL = 300;
const MIN_COLUMNS = 8;
const BACKGROUND = '#777';

/** `rows` holds the pictures of each photo as paths, with null where one failed. Short rows share a line. */
export async function writeContactSheet(path, rows) {
  const columns = rows[0].length * Math.min(rows.length, Math.ceil(MIN_COLUMNS / rows[0].length));
  const pictures = rows.flat();
  const cells = [];
  for (const [index, picture] of pictures.entries()) {
    if (!picture) continue;
    const input = await sharp(picture)
      .autoOrient()
      .resize(CELL - 4, CELL - 4, { fit: 'contain', background: BACKGROUND })
      .png()
      .toBuffer();
    cells.push({ input, left: 2 + (index % columns) * CELL, top: 2 + Math.floor(index / columns) * CELL });
  }
  const size = { width: columns * CELL, height: Math.ceil(pictures.length / columns) * CELL };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND } })
    .composite(cells)
    .jpeg({ quality: 90 })
    .toFile(path);
}
