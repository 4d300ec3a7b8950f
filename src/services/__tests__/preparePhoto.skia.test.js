import { File } from 'expo-file-system';
import { picked } from '../../../dev/jest/imagePicker';
import { startSkia } from '../../../dev/jest/skia';
import { loadAsync } from '../../../dev/jest/systemImages';
import { colorCard, DRAWN_PHOTOS, faultsOf, SAMPLE_PHOTOS } from '../../../e2e/support/photoCases';
import { preparePhoto } from '../preparePhoto';

const prepare = (bytes) => preparePhoto(new File(picked(bytes).assets[0].uri));

// The system's decoder is a double here, so only files that test what Skia does are worth the time.
const COLOR_SAMPLES = Object.entries(SAMPLE_PHOTOS).filter(([name]) =>
  /adobe|display_p3|greyscale|png_alpha/.test(name),
);

beforeAll(startSkia);

test.each([...Object.entries(DRAWN_PHOTOS), ...COLOR_SAMPLES])(
  'a photo comes out right: %s',
  async (_, make) => {
    const original = await make();
    expect(await faultsOf((await prepare(original)).bytes, original)).toEqual([]);
  },
);

test('a file past the size limit is refused unread', async () => {
  const file = { size: 21_000_000, arrayBuffer: jest.fn() };
  await expect(preparePhoto(file)).rejects.toThrow('This file is 21 MB. The limit is 20 MB.');
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

test('a photo past the pixel limit is refused undecoded', async () => {
  const png = await colorCard().png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(15_000, 20);
  loadAsync.mockClear();
  await expect(prepare(png)).rejects.toThrow('This photo has 300 megapixels. The limit is 250.');
  expect(loadAsync).not.toHaveBeenCalled();
});
