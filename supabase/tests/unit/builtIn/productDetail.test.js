// Fine detail, from a drawn photo through the real finder to each background.
import { runCutout } from '../../../../scripts/lib/localPipeline.js';
import { BACKGROUNDS } from '../../../functions/_shared/catalog.js';
import { decodeJpeg, encodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { assertAtMost } from '../../support/assertRange.js';
import { drawPhoto } from '../finder/drawing.js';
import { getColorAtSource, getColorDistance, getMeanColor, renderResult } from './renderedResult.js';

// The letters are 12 px strokes, so the test needs no installed font.
const PHOTO = `<rect width="1000" height="1000" fill="#d9d4ca"/>
  <rect x="360" y="300" width="280" height="440" rx="50" fill="#27508f"/>
  <rect x="400" y="420" width="200" height="120" fill="#f4ecd8"/>
  <path d="M420 450v12h8m5-12v12m5-12h10m-5 0v12m18-12h-8v12h8m-8-6h6" fill="none" stroke="#111" stroke-width="2"/>
  <path d="M420 620l140 30" stroke="#fff" stroke-width="3"/>`;
const DETAIL_RECTS = {
  'small label text': { x: 414, y: 444, width: 54, height: 24 },
  'a 3 px scratch': { x: 414, y: 612, width: 152, height: 46 },
};
// Both details differ from their surroundings by more than 150 levels.
const MAX_COLOR_ERROR = 30;

const sourceJpeg = await encodeJpeg(await drawPhoto(PHOTO));
const source = await decodeJpeg(sourceJpeg);
const cutoutChain = await runCutout(sourceJpeg);

function measureMaxColorError(result, rect) {
  let maxError = 0;
  for (let y = rect.y; y < rect.y + rect.height; y++)
    for (let x = rect.x; x < rect.x + rect.width; x++) {
      const expected = getMeanColor(source, { x, y, width: 1, height: 1 });
      maxError = Math.max(maxError, getColorDistance(getColorAtSource(result, x + 0.5, y + 0.5), expected));
    }
  return maxError;
}

for (const background of Object.keys(BACKGROUNDS)) {
  Deno.test(background, async (context) => {
    const result = await renderResult(cutoutChain, background);
    for (const [detail, rect] of Object.entries(DETAIL_RECTS))
      await context.step(`preserves ${detail}`, () =>
        assertAtMost(measureMaxColorError(result, rect), MAX_COLOR_ERROR),
      );
  });
}
