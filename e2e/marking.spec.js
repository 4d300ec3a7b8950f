import { drawPhoto, sql } from '../supabase/tests/support/index.js';
import { savedDraft } from './support/draft.js';
import { swipe } from './support/fingers.js';
import { inspect } from './support/inspect.js';
import { expect, test } from './support/test.js';

const near = (x, y, width, height) =>
  Object.fromEntries(
    Object.entries({ x, y, width, height }).map(([key, value]) => [key, expect.closeTo(value, 2)]),
  );

const expectBox = (page, box) => expect.poll(async () => (await savedDraft(page)).productBox).toEqual(box);

test.beforeEach(async ({ phone }) => {
  await phone.pickPhoto({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto({ width: 1500, height: 2000 }),
  });
  await phone.button('Mark the product').click();
});

test('a box is drawn, moved and resized by touch, and sent with the task', async ({ phone, page }) => {
  async function drag(...places) {
    const photo = await page.getByRole('img', { name: 'Your photo' }).boundingBox();
    await swipe(
      page,
      ...places.map(([x, y]) => ({ x: photo.x + x * photo.width, y: photo.y + y * photo.height })),
    );
  }
  const warning = page.getByRole('status').filter({ hasText: 'may look soft' });
  await inspect(page, 'mark-empty');

  await drag([0.5, 0.4], [0.1, 0.1]);
  await expectBox(page, near(0.1, 0.1, 0.4, 0.3));
  await expect(warning).toBeVisible();
  await inspect(page, 'mark-too-small');

  await drag([0.3, 0.25], [0.4, 0.35]);
  await expectBox(page, near(0.2, 0.2, 0.4, 0.3));
  await drag([0.6, 0.5], [0.8, 0.8]);
  await expectBox(page, near(0.2, 0.2, 0.6, 0.6));
  await expect(warning).toBeHidden();

  await phone.button('Done').click();
  await expect(page.getByRole('img', { name: 'Your photo, with the product marked' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'I own this photo' }).check();
  await phone.button('Continue').click();
  await page.getByRole('radio', { name: 'Marketplace main image' }).click();
  await phone.choice('white_studio').click();
  await phone.button('Generate').click();
  await phone.expectState('white_studio', 'Done');
  const [task] = await sql`select product_box from tasks where user_id = ${await phone.userId()}`;
  expect(task.product_box).toEqual(near(0.2, 0.2, 0.6, 0.6));
});

test('a box is added, fitted and cleared with the keyboard alone', async ({ phone, page }) => {
  await phone.button('Add a box').press('Enter');
  await expectBox(page, near(0.15, 0.15, 0.7, 0.7));

  for (const key of ['Shift+Tab', 'ArrowUp', 'ArrowUp', 'Shift+Tab', 'ArrowRight'])
    await page.keyboard.press(key);
  await expectBox(page, near(0.15, 0.15, 0.72, 0.66));
  await expect(page.getByRole('slider', { name: 'Right edge' })).toHaveAttribute(
    'aria-valuetext',
    '87% from the left',
  );
  await inspect(page, 'mark-box');

  await phone.button('Clear the box').press('Enter');
  await expectBox(page, null);
  await expect(page.getByRole('slider')).toHaveCount(0);
});
