import assert from 'node:assert/strict';
import sharp from 'sharp';
import { replyImage } from '../../../functions/_shared/generator/remote/replyImage.js';
import { replyWithFile } from '../../support/modelServer.js';

const PORTRAIT = { width: 1600, height: 2000 };

const plain = (width, height, background = '#3366cc') =>
  sharp({ create: { width, height, channels: 4, background } });
const read = async (response) => replyImage(await response.bytes(), PORTRAIT);
const fileReply = async (drawing) => replyWithFile(await drawing.toBuffer());

for (const [name, drawing] of Object.entries({
  'a PNG': plain(512, 640).removeAlpha().png(),
  'a palette PNG': plain(512, 640).png({ palette: true }),
  'a JPEG': plain(512, 640).jpeg(),
})) {
  Deno.test(`reads ${name}`, async () => {
    const { data, width, height } = await read(await fileReply(drawing));
    assert.deepEqual([width, height], [512, 640]);
    [0x33, 0x66, 0xcc, 255].forEach((value, channel) => assert.ok(Math.abs(data[channel] - value) <= 2));
  });
}

async function hugeHeader() {
  const bytes = await plain(8, 10).png().toBuffer();
  bytes.writeUInt32BE(40_000, 16);
  bytes.writeUInt32BE(50_000, 20);
  return replyWithFile(bytes);
}

async function cutShort(drawing) {
  const bytes = await drawing.toBuffer();
  return replyWithFile(bytes.subarray(0, Math.floor(bytes.length * 0.9)));
}

for (const [name, reply, message] of [
  ['a web page', () => new Response('<html>Sign in</html>'), /JSON/],
  ['no images', () => Response.json({ data: [] }), /b64_json/],
  ['a link in place of the image', () => Response.json({ data: [{ url: '/1.png' }] }), /b64_json/],
  ['bytes that are no image', () => replyWithFile(new Uint8Array(100).fill(7)), /no usable image/],
  ['a WebP', () => fileReply(plain(512, 640).webp()), /webp/],
  ['a header that claims 2 gigapixels', hugeHeader, /40000×50000/],
  ['a tiny image', () => fileReply(plain(64, 80).png()), /64×80/],
  ['another shape', () => fileReply(plain(640, 640).png()), /shape/],
  ['a transparent image', () => fileReply(plain(512, 640, '#0000').png()), /transparent/],
  ['a PNG cut short', () => cutShort(plain(512, 640).png()), /no usable image/],
  ['a JPEG cut short', () => cutShort(plain(512, 640).jpeg()), /no usable image/],
]) {
  Deno.test(`${name} is generator_bad_reply`, async () => {
    await assert.rejects(read(await reply()), { code: 'generator_bad_reply', message });
  });
}
