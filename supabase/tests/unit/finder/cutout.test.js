// Defects that sellers report in other background removers, each reproduced on a drawn photo.
import assert from 'node:assert/strict';
import { runCutout } from '../../../../scripts/lib/localPipeline.js';
import { encodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { assertAtLeast, assertAtMost } from '../../support/assertRange.js';
import { drawPhoto } from './drawing.js';
import { cutOutDrawing, measureEdgeColorError, measureOpacity } from './drawnCutout.js';

const WALL_COLOR = '#d9d4ca';
const drawBackdrop = (color) => `<rect width="1000" height="1000" fill="${color}"/>`;
const ROOM = `${drawBackdrop(WALL_COLOR)}<rect y="640" width="1000" height="360" fill="#b3946c"/>`;
const drawJar = (x, color) => `<rect x="${x}" y="340" width="280" height="440" rx="50" fill="${color}"/>`;

Deno.test('removes the background inside a ring', async () => {
  const ring = '<circle cx="500" cy="500" r="210" fill="none" stroke="#c9962b" stroke-width="60"/>';
  const { image } = await cutOutDrawing(drawBackdrop('#51606e') + ring);
  assert.equal(await measureOpacity(image, '<circle cx="500" cy="500" r="175"/>'), 0);
});

Deno.test('removes the background inside a small handle', async () => {
  const handle = '<circle cx="660" cy="480" r="65" fill="none" stroke="#27508f" stroke-width="34"/>';
  const { image } = await cutOutDrawing(ROOM + handle + drawJar(360, '#27508f'));
  assert.equal(await measureOpacity(image, '<circle cx="674" cy="480" r="28"/>'), 0);
});

Deno.test('keeps a label opaque when its color is close to the background color', async () => {
  const label = '<rect x="400" y="450" width="200" height="170" fill="#e6e2d9"/>';
  const print =
    '<path d="M425 500h150M425 540h110" stroke="#222" stroke-width="14" stroke-dasharray="10 5"/>';
  const { image } = await cutOutDrawing(ROOM + drawJar(360, '#7a2a1c') + label + print);
  assert.equal(await measureOpacity(image, label), 1);
});

Deno.test('keeps a blank white screen opaque on a white background', async () => {
  const phone = '<rect x="340" y="190" width="320" height="620" rx="44" fill="#1d1f24"/>';
  const screen = '<rect x="362" y="250" width="276" height="490" fill="#fdfdff"/>';
  const { image } = await cutOutDrawing(drawBackdrop('#ebe9e4') + phone + screen);
  assert.equal(await measureOpacity(image, screen), 1);
});

Deno.test('keeps a thin neck', async () => {
  const neck = '<rect x="494" y="400" width="12" height="360" fill="#6b6f75"/>';
  const shadeAndBase = `<path d="M420 170h160l90 240H330z" fill="#2f6b55"/>
    <ellipse cx="500" cy="775" rx="120" ry="32" fill="#33363b"/>`;
  const { image } = await cutOutDrawing(ROOM + neck + shadeAndBase);
  assertAtLeast(await measureOpacity(image, neck), 0.9);
});

Deno.test('keeps an antenna', async () => {
  const antenna = '<path d="M620 530L790 130" stroke="#6b6f75" stroke-width="6"/>';
  const radio = `<rect x="260" y="520" width="440" height="260" rx="26" fill="#a8322a"/>
    <circle cx="380" cy="650" r="85" fill="#2a2a2e"/>`;
  const { image } = await cutOutDrawing(ROOM + antenna + radio);
  assertAtLeast(await measureOpacity(image, antenna), 0.9);
});

Deno.test('keeps a smaller second item', async () => {
  const lid = '<rect x="680" y="690" width="150" height="90" rx="16" fill="#27508f"/>';
  const { image } = await cutOutDrawing(ROOM + drawJar(240, '#27508f') + lid);
  assertAtLeast(await measureOpacity(image, lid), 0.97);
});

Deno.test('keeps a white cap in front of a white wall', async () => {
  const cap = `<linearGradient id="cap"><stop stop-color="#fff"/><stop offset="1" stop-color="#dcdcda"/></linearGradient>
    <rect x="430" y="220" width="140" height="130" rx="14" fill="url(#cap)"/>`;
  const { image } = await cutOutDrawing(drawBackdrop('#f0f0ed') + cap + drawJar(360, '#8a4a12'));
  assertAtLeast(await measureOpacity(image, cap), 0.95);
});

Deno.test('removes the wall between two antennas', async () => {
  const antennas = '<path d="M420 350L380 160M580 350L620 160" stroke="#6b6f75" stroke-width="6"/>';
  const { image } = await cutOutDrawing(ROOM + antennas + drawJar(360, '#a8322a'));
  assert.equal(await measureOpacity(image, '<rect x="440" y="170" width="120" height="160"/>'), 0);
});

Deno.test('removes a cast shadow from a plain backdrop', async () => {
  const shadow = `<filter id="penumbra"><feGaussianBlur stdDeviation="4"/></filter>
    <path d="M400 780h220l260-190H640z" opacity="0.3" filter="url(#penumbra)"/>`;
  const { image } = await cutOutDrawing(drawBackdrop(WALL_COLOR) + shadow + drawJar(360, '#27508f'));
  assert.equal(await measureOpacity(image, '<rect x="646" width="354" height="1000"/>'), 0);
});

Deno.test('does not clip a product 8 px from the border of the photo', async () => {
  const jar = drawJar(8, '#27508f');
  const { image } = await cutOutDrawing(ROOM + jar);
  assertAtLeast(await measureOpacity(image, jar), 0.99);
});

Deno.test('sets touchesEdge when the border of the photo crops the product', async () => {
  const { state } = await cutOutDrawing(ROOM + drawJar(-40, '#27508f'));
  assert.equal(state.touchesEdge, true);
});

for (const [name, backdropColor] of Object.entries({
  green: '#1fb83c',
  dark: '#0c0c0e',
  bright: '#ffffff',
})) {
  Deno.test(`leaves no ${name} fringe on the edge`, async () => {
    const productColor = [170, 96, 120];
    const ball = `<circle cx="500" cy="500" r="260" fill="rgb(${productColor})"/>`;
    const { image } = await cutOutDrawing(drawBackdrop(backdropColor) + ball);
    assertAtMost(measureEdgeColorError(image, productColor), 6);
  });
}

Deno.test('removes specks around the product', async () => {
  const specks = `<g fill="#2b1d12"><circle cx="300" cy="800" r="9"/><circle cx="700" cy="760" r="12"/>
    <circle cx="560" cy="840" r="7"/><circle cx="690" cy="300" r="10"/></g>`;
  const { image } = await cutOutDrawing(ROOM + drawJar(360, '#2b1d12') + specks);
  assert.equal(await measureOpacity(image, specks), 0);
});

Deno.test('keeps the item inside productBox when a more salient one is outside', async () => {
  const markedJar = drawJar(100, '#8a8f7a');
  const productBox = { x: 0.05, y: 0.28, width: 0.38, height: 0.56 };
  const { image } = await cutOutDrawing(ROOM + markedJar + drawJar(480, '#d01818'), { productBox });
  assertAtLeast(await measureOpacity(image, markedJar), 0.99);
});

Deno.test('keeps no pixel outside productBox', async () => {
  const productBox = { x: 0.3, y: 0.28, width: 0.3, height: 0.56 };
  const { image } = await cutOutDrawing(ROOM + drawJar(360, '#27508f'), { productBox });
  assert.equal(await measureOpacity(image, '<rect x="600" width="400" height="1000"/>'), 0);
});

Deno.test('fails with no_subject on a photo of a bare wall', async () => {
  const { errorCode } = await runCutout(await encodeJpeg(await drawPhoto(drawBackdrop(WALL_COLOR))));
  assert.equal(errorCode, 'no_subject');
});
