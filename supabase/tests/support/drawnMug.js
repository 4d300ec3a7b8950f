// A drawn product with a handle, a label and a scratch, as a finished cut-out chain.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { cutoutFiles } from '../../functions/_shared/generator/finder/cutoutFile.js';
import { alphaOf } from '../../functions/_shared/imaging/pixels.js';
import { maskArea } from '../../functions/_shared/imaging/regions.js';

const BOX = { x: 300, y: 240, width: 640, height: 700 };

/** `cutout` is { image, box }, and `chain` is what runResult takes. */
export async function drawnMug({ lit = '#d9442e', shaded = '#7c1d12' } = {}) {
  const { width, height } = BOX;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="glaze"><stop stop-color="${lit}"/><stop offset="1" stop-color="${shaded}"/></linearGradient>
    <ellipse cx="470" cy="330" rx="145" ry="170" fill="none" stroke="${shaded}" stroke-width="50"/>
    <rect width="460" height="700" rx="70" fill="url(#glaze)"/>
    <rect x="70" y="220" width="320" height="240" fill="#f4ecd8"/>
    <path d="M100 280h260M100 340h200M100 400h240" stroke="#20242c" stroke-width="22" stroke-dasharray="14 8"/>
    <path d="M90 560l170 60" stroke="#fff" stroke-width="3"/>
  </svg>`;
  const data = new Uint8ClampedArray(await sharp(Buffer.from(drawing)).raw().toBuffer());
  const image = { data, width, height };
  const state = {
    sourceWidth: 1200,
    sourceHeight: 1200,
    box: BOX,
    area: maskArea(alphaOf(image)),
    items: 1,
    touchesEdge: false,
    confidence: 0.9,
  };
  return { cutout: { image, box: BOX }, chain: { state, files: cutoutFiles(image) } };
}
