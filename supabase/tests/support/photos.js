import sharp from 'sharp';

/** A drawn photo of a red product on a gray wall, as a JPEG. */
export function drawPhoto({ width = 800, height = 600, ...jpegOptions } = {}) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#d8d8d4"/>
    <rect x="30%" y="25%" width="40%" height="50%" fill="#c8321e"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg(jpegOptions).toBuffer();
}
