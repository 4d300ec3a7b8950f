// `npm run draw:icons`: draws Plinth's mark, a ball on a plinth, into the icon and splash files.
import { join } from 'node:path';
import sharp from 'sharp';
import { color } from '../src/constants/tokens.js';
import { ROOT } from './lib/run.js';

const PAINTS = `
  <radialGradient id="wall" cx="0.36" cy="0.26" r="0.95">
    <stop offset="0" stop-color="#2F8FE0"/><stop offset="0.5" stop-color="${color.primary}"/><stop offset="1" stop-color="#024585"/>
  </radialGradient>
  <linearGradient id="side">
    <stop offset="0" stop-color="#DCEBFA"/><stop offset="0.28" stop-color="#F2F8FE"/><stop offset="1" stop-color="#93BFE8"/>
  </linearGradient>
  <radialGradient id="ball" cx="0.34" cy="0.28" r="0.85">
    <stop offset="0" stop-color="#FFE2AE"/><stop offset="0.45" stop-color="#FFB24D"/><stop offset="1" stop-color="#DD6B1B"/>
  </radialGradient>
  <radialGradient id="shade">
    <stop offset="0.2" stop-color="${color.deep}" stop-opacity="0.55"/><stop offset="1" stop-color="${color.deep}" stop-opacity="0"/>
  </radialGradient>`;

const WALL = '<rect width="100" height="100" fill="url(#wall)"/>';

const MARK = `
  <path d="M23 57v18a27 8.5 0 0 0 54 0V57z" fill="url(#side)"/>
  <ellipse cx="50" cy="57" rx="27" ry="8.5" fill="#fff"/>
  <ellipse cx="53" cy="56.5" rx="18" ry="5" fill="url(#shade)"/>
  <circle cx="50" cy="38" r="19" fill="url(#ball)"/>`;

const SILHOUETTE = `
  <path d="M23 55v20a27 8.5 0 0 0 54 0V55a27 7 0 0 1-54 0z"/>
  <circle cx="50" cy="38" r="19"/>`;

// Android may crop an adaptive icon to a circle two thirds as wide.
const inSafeZone = (shapes) => `<g transform="translate(18 17.5) scale(0.64)">${shapes}</g>`;

const FILES = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': { shapes: WALL + MARK, opaque: true },
  'adaptive-background.png': { shapes: WALL },
  'adaptive-foreground.png': { shapes: inSafeZone(MARK) },
  'adaptive-monochrome.png': { shapes: inSafeZone(SILHOUETTE) },
  'splash.png': { shapes: MARK },
  'favicon.png': { shapes: WALL + MARK, side: 96 },
};

for (const [name, { shapes, opaque = false, side = 1024 }] of Object.entries(FILES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100"><defs>${PAINTS}</defs>${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(opaque)
    .png({ compressionLevel: 9 })
    .toFile(join(ROOT, 'assets', name));
}
