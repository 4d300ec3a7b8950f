import { readFileSync } from 'node:fs';
import { colorCard } from '../../../e2e/support/photoCases';
import { heicColorSpace } from '../heicColorSpace';
import { checkFileSize, checkPhoto, photoLayout } from '../photoRules';

const readHeic = () => readFileSync(`${__dirname}/../../../e2e/fixtures/colorCardP3.heic`);

async function jpegWithThumbnail() {
  const [photo, thumbnail] = await Promise.all(
    [colorCard(), colorCard(16, 12)].map((card) => card.jpeg().toBuffer()),
  );
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(2 + thumbnail.length, 2);
  return Buffer.concat([photo.subarray(0, 2), header, thumbnail, photo.subarray(2)]);
}

function verdictOn(bytes) {
  try {
    return checkPhoto(new Uint8Array(bytes));
  } catch (error) {
    return error.message;
  }
}

describe.each([
  ['JPEG with a thumbnail', 'jpg', jpegWithThumbnail],
  ['progressive JPEG', 'jpg', () => colorCard().jpeg({ progressive: true }).toBuffer()],
  ['PNG', 'png', () => colorCard().png().toBuffer()],
  ['HEIC', 'heic', readHeic],
])('a %s', (_, type, make) => {
  test('is known by its content, also with a video after it', async () => {
    const bytes = await make();
    expect(verdictOn(bytes)).toBe(type);
    expect(verdictOn(Buffer.concat([bytes, Buffer.from('MotionPhoto_Data ftypmp42')]))).toBe(type);
  });

  test('is refused wherever it is cut off', async () => {
    const bytes = await make();
    const verdicts = new Set();
    for (let length = bytes.length - 5; length > 40; length -= 97)
      verdicts.add(verdictOn(bytes.subarray(0, length)));
    expect([...verdicts]).toEqual([expect.stringContaining('cut off or damaged')]);
  });
});

test('other files are refused by what they are', async () => {
  expect(verdictOn(Buffer.from('Blue teapot'))).toMatch('This file isn’t a photo');
  expect(verdictOn(await colorCard(8, 8).webp().toBuffer())).toMatch('can’t use WEBP files');
});

test('a small photo is refused with its upright size and the limit', async () => {
  const onItsSide = await colorCard(900, 599).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(verdictOn(onItsSide)).toBe(
    'This photo is 599 × 900 px. It needs at least 600 px on its short side.',
  );
});

test('a file may be 20 MB, but not empty or a byte more', () => {
  expect(() => checkFileSize(20_000_000)).not.toThrow();
  expect(() => checkFileSize(20_000_001)).toThrow('This file is 20.1 MB. The limit is 20 MB.');
  expect(() => checkFileSize(0)).toThrow('This file is empty');
});

test('a photo is shrunk to 2048 px, and never enlarged', () => {
  expect(photoLayout({ width: 6048, height: 8064 })).toMatchObject({ width: 1536, height: 2048 });
  expect(photoLayout({ width: 801, height: 600 })).toMatchObject({ width: 801, height: 600 });
});

test('a HEIC’s color space is read from its profile, or from its coded primaries', () => {
  const heic = readHeic();
  expect(heicColorSpace(heic)).toBe('display-p3');

  const kind = heic.indexOf('colrprof') + 4;
  heic.write('nclx\0\x01', kind);
  expect(heicColorSpace(heic)).toBe('srgb');
  heic.write('nclx\0\x0c', kind);
  expect(heicColorSpace(heic)).toBe('display-p3');
});
