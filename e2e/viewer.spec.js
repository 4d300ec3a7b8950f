// Review's viewer, judged by the pixels on screen.
import { pinch, spread, touch } from './support/fingers.js';
import { inspect } from './support/inspect.js';
import { expect, test as base } from './support/test.js';
import { look, openTestCard, seedTestCard } from './support/testCard.js';

// React reports each commit to its DevTools hook, in a production build too.
function countCommits() {
  window.commits = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commits++,
  };
}

const test = base.extend({
  // The stage's rect, with the test card open in Review.
  stage: async ({ phone, page }, use) => {
    await seedTestCard(phone);
    await page.addInitScript(countCommits);
    await phone.relaunch();
    await openTestCard(phone);
    await page.getByRole('slider').waitFor();
    const stage = page.getByTestId('stage');
    await stage.locator('img').evaluateAll((images) => Promise.all(images.map((image) => image.decode())));
    await use(await stage.boundingBox());
  },
});

const plus = (point, by) => ({ x: point.x + by.x, y: point.y + by.y });
const apart = (a, b) => (a && b ? Math.hypot(a.x - b.x, a.y - b.y) : Infinity);
const dotIn = async (page, rect, name) => (await look(page, rect)).dot(name);
const expectZoom = (page, zoom) => expect(page.getByTestId('zoom')).toHaveValue(zoom);
const expectDot = (page, rect, name, { at, within }) =>
  expect.poll(async () => apart(await dotIn(page, rect, name), at)).toBeLessThan(within);

function halvesOf(stage) {
  const width = stage.width / 2 - 1;
  return [
    { ...stage, width },
    { ...stage, width, x: stage.x + width + 2 },
  ];
}

test('a pinch zooms about the fingers to 8×, and React renders nothing while they move', async ({
  page,
  stage,
}) => {
  const slider = page.getByRole('slider');
  const commits = () => page.evaluate(() => window.commits);
  const red = await dotIn(page, stage, 'red');
  const onRed = plus(stage, red);

  const fingers = await touch(page, ...spread(onRed, 10));
  const commitsAtTouch = await commits();
  await fingers.moveTo(spread(onRed, 180), 20);
  await expectZoom(page, /^[23]\.\d×/);
  await expectDot(page, stage, 'red', { at: red, within: 8 });
  expect(await commits()).toBe(commitsAtTouch);
  await fingers.lift();
  await expect.poll(commits).toBeGreaterThan(commitsAtTouch);

  await pinch(page, onRed, { from: 10, to: 180 });
  await pinch(page, onRed, { from: 10, to: 180 });
  await expectZoom(page, '8.0×');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();

  // Sliding uncovers the result, whose dot lies where the photo's did.
  const inPhoto = await dotIn(page, stage, 'red');
  const handle = plus(await slider.boundingBox(), { x: 22, y: 22 });
  const finger = await touch(page, handle);
  const commitsAtSlide = await commits();
  await finger.moveTo([{ ...handle, x: 0 }], 20);
  expect(await commits()).toBe(commitsAtSlide);
  await finger.lift();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expectDot(page, stage, 'red', { at: inPhoto, within: 0.75 });

  const backdrop = async () => (await look(page, stage)).grayAt({ x: 300, y: 200 });
  expect(await backdrop()).toBeGreaterThan(250);
  const held = await touch(page, plus(stage, { x: 200, y: 200 }));
  await expect.poll(backdrop, 'holding shows the photo').toBeLessThan(160);
  await held.lift();
  await expect.poll(backdrop).toBeGreaterThan(250);
});

test('side by side, both pictures follow a double tap and a drag, and stop at the edge', async ({
  phone,
  page,
  stage,
}) => {
  await page.getByRole('radio', { name: 'Side by side' }).click();
  const [left, right] = halvesOf(stage);
  await expect.poll(() => dotIn(page, left, 'blue')).not.toBeNull();
  const blue = await dotIn(page, left, 'blue');
  await expectDot(page, right, 'blue', { at: blue, within: 0.75 });

  await page.mouse.dblclick(right.x + blue.x, right.y + blue.y);
  await expectZoom(page, '4.0×');
  await expectDot(page, left, 'blue', { at: blue, within: 4 });

  const start = plus(left, { x: 150, y: 200 });
  const finger = await touch(page, start);
  await finger.moveTo([plus(start, { x: -10, y: 0 })], 2);
  const gripped = await dotIn(page, left, 'blue');
  await finger.moveTo([plus(start, { x: -70, y: 50 })]);
  for (const half of [left, right]) {
    await expectDot(page, half, 'blue', { at: plus(gripped, { x: -60, y: 50 }), within: 1 });
  }
  await finger.moveTo([{ x: 1, y: 1 }]);
  await finger.lift();
  const corner = { x: right.width - 3, y: right.height - 40 };
  expect((await look(page, right)).grayAt(corner), 'the result still reaches the corner').toBe(255);
  await expect(phone.text('AI results may contain errors. Inspect before publishing.')).toBeInViewport();

  await phone.button('Enlarge the picture').click();
  await expect.poll(async () => (await page.getByTestId('stage').boundingBox()).height).toBeGreaterThan(650);
  await expectZoom(page, '4.0×');
  await inspect(page, 'review-enlarged');
});

test('buttons, keys, wheel and mouse reach every pixel, and the whole photo', async ({
  phone,
  page,
  stage,
}) => {
  const slider = page.getByRole('slider');
  const pictures = page.getByRole('img', { name: 'The White Studio result' });
  const betweenTags = { ...stage, x: stage.x + 48, y: stage.y + 200, width: 254, height: 140 };
  const sharpLines = async () => (await look(page, betweenTags)).sharpLines();
  const green = await dotIn(page, stage, 'green');

  for (let press = 0; press < 3; press++) await phone.button('Zoom in').click();
  await expectZoom(page, '8.0×');
  await expect(page.getByRole('status').filter({ hasText: 'Zoom 8×' })).toBeAttached();
  for (const [key, percent] of [
    ['Home', '0'],
    ['End', '100'],
  ]) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuenow', percent);
    await expect.poll(sharpLines).toBeGreaterThanOrEqual(30);
  }

  await pictures.press('0');
  await expectDot(page, stage, 'green', { at: green, within: 1 });
  expect(await dotIn(page, stage, 'magenta')).toBeNull();
  await pictures.press('-');
  await expect.poll(() => dotIn(page, stage, 'magenta')).not.toBeNull();
  await expect(phone.button('Zoom out')).toBeDisabled();
  await pictures.press('+');
  await expect(page.getByTestId('zoom').locator('..')).toHaveCSS('opacity', '0');

  const pointer = plus(stage, green);
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -600);
  await expectZoom(page, '4.0×');
  await expectDot(page, stage, 'green', { at: green, within: 5 });

  const zoomed = await dotIn(page, stage, 'green');
  await page.mouse.down();
  await page.mouse.move(pointer.x, pointer.y + 100, { steps: 10 });
  await expectDot(page, stage, 'green', { at: plus(zoomed, { x: 0, y: 100 }), within: 11 });
  const dragged = await dotIn(page, stage, 'green');
  await pictures.press('ArrowRight');
  await expectDot(page, stage, 'green', { at: plus(dragged, { x: -stage.width / 4, y: 0 }), within: 1 });
});
