import { listFiles, writeFile } from '../fileStore';
import { findImage, loadImage, removeImages, saveImage, trimImages } from '../imageCache';

const jpegOf = (length) => Uint8Array.from([0xff, 0xd8, ...Array(length - 4).fill(0), 0xff, 0xd9]);
const names = async () => (await listFiles()).map(({ name }) => name).sort();

beforeEach(() => removeImages(() => true));

test('a saved picture is found, and can be replaced', async () => {
  await saveImage({ name: 'a.jpg' }, jpegOf(10));
  await saveImage({ name: 'a.jpg' }, jpegOf(20));
  expect(await findImage({ name: 'a.jpg' })).toMatchObject({
    uri: expect.stringMatching(/^file:.*\/a\.jpg$/),
  });
  expect(await listFiles()).toMatchObject([{ name: 'a.jpg', size: 20 }]);
});

test('a half-written picture counts as missing', async () => {
  await writeFile('cut.jpg', jpegOf(100).subarray(0, 50));
  expect(await findImage({ name: 'cut.jpg' })).toBeNull();
  await expect(loadImage({ name: 'cut.jpg' })).rejects.toMatchObject({ code: 'file_missing' });
});

test('over its limit, the cache drops the oldest pictures but never one that is only here', async () => {
  for (const name of ['draft.jpg', 'old.jpg', 'newer.jpg', 'newest.jpg']) {
    await saveImage({ name }, jpegOf(100));
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  await trimImages(['draft.jpg'], 250);
  expect(await names()).toEqual(['draft.jpg', 'newer.jpg', 'newest.jpg']);
});
