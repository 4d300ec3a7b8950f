// The app is killed, or a reply is lost, at each point of a task. It must end up charged once.
import { ageTask, sql, storedFiles } from '../supabase/tests/support/index.js';
import { inspect } from './support/inspect.js';
import { answer, breakCall, CALLS, drop, hang, loseReply, watchCall } from './support/network.js';
import { expect, test } from './support/test.js';
import { setVisibility } from './support/visibility.js';

const BOTH = ['white_studio', 'soft_shadow'];
const QUIET_MS = 3000;

const called = (fault, times = 1) => expect.poll(() => fault.times.length).toBeGreaterThanOrEqual(times);

async function expectFinishedAndChargedOnce(phone) {
  for (const background of BOTH) {
    await phone.expectState(background, 'Done');
    await expect(phone.card(background).locator('img')).toBeVisible();
  }
  await expect(phone.text('2 credits charged')).toBeVisible();
  expect(await phone.ledger()).toEqual([3, -2]);
}

const KILL_POINTS = {
  uploading: { call: CALLS.upload, fault: hang, ledger: [3] },
  'uploaded, with the reply lost': { call: CALLS.upload, fault: loseReply, ledger: [3], tries: 2 },
  'accepted, with the reply lost': { call: CALLS.createTask, fault: loseReply, ledger: [3, -2], tries: 2 },
  downloading: { call: CALLS.download, fault: hang, ledger: [3, -2] },
};

for (const [point, { call, fault, ledger, tries }] of Object.entries(KILL_POINTS)) {
  test(`killed when ${point}, the app reopens on the task`, async ({ phone, page }) => {
    const broken = await breakCall(page, call, fault);
    await phone.generate(BOTH);
    await called(broken, tries);
    if (call === CALLS.download) await phone.expectState('soft_shadow', 'Done');
    expect(await phone.ledger()).toEqual(ledger);

    await phone.kill();
    broken.mend();
    await phone.open();
    await expectFinishedAndChargedOnce(phone);
  });
}

test('a failed upload is retried, and no task is accepted until it succeeds', async ({ phone, page }) => {
  const creates = await watchCall(page, CALLS.createTask);
  const uploads = await breakCall(page, CALLS.upload, answer(503, {}));
  await phone.generate(BOTH);
  await called(uploads, 2);
  await inspect(page, 'task-uploading');
  expect(creates.times).toEqual([]);

  uploads.mend();
  await expectFinishedAndChargedOnce(phone);
});

test('canceling an upload charges nothing, leaves no file and keeps the photo', async ({ phone, page }) => {
  const uploads = await breakCall(page, CALLS.upload, loseReply);
  await phone.generate(BOTH);
  await called(uploads, 2);
  await phone.button('Cancel').click();

  await expect(phone.button('Continue')).toBeEnabled();
  await expect.poll(async () => storedFiles(await phone.userId())).toEqual([]);
  expect(await phone.ledger()).toEqual([3]);
});

test('a task that the server refuses says why, and keeps the photo', async ({ phone, page }) => {
  await phone.chooseBackgrounds(BOTH);
  await sql`select private.post_credits(${await phone.userId()}, -2, 'generation', gen_random_uuid()::text)`;
  await phone.button('Generate').click();

  await expect(page.getByText('Nothing was charged. (insufficient_credits)')).toBeVisible();
  await inspect(page, 'task-refused');
  await phone.button('Back to Studio').click();
  await phone.button('Continue').click();
  await page.getByRole('radio', { checked: true }).click();
  await expect(phone.text('You need 1 more credit.')).toBeVisible();
});

test('a retry whose reply is lost is charged once', async ({ phone, page }) => {
  await phone.plan({ wood: { fail: 'generator_unavailable' } });
  await phone.generate(['wood']);
  await phone.expectState('wood', 'Failed');

  await phone.plan({});
  await breakCall(page, CALLS.retryResult, loseReply);
  await phone.button('Retry · 1 credit').click();
  await phone.expectState('wood', 'Done');
  expect(await phone.ledger()).toEqual([3, -1, 1, -1]);
});

test('a result past 120 s is timed out and refunded while its neighbors finish', async ({ phone, page }) => {
  await phone.plan({ gradient: { hold: true } });
  await phone.generate(['gradient', 'marble', 'wood']);
  await phone.expectState('marble', 'Done');
  await phone.expectState('wood', 'Done');
  await phone.expectState('gradient', 'Running');
  await inspect(page, 'task-running');

  const [{ id }] = await sql`select id from tasks where user_id = ${await phone.userId()}`;
  await ageTask(id, 121);
  await phone.expectState('gradient', 'Timed out');
  await expect(phone.text('3 credits charged, 1 refunded')).toBeVisible();
  await inspect(page, 'task-timed-out');
});

test('with no product found, all is refunded and the seller can start again', async ({ phone, page }) => {
  await phone.plan({ cutout: { fail: 'no_subject' } });
  await phone.generate(BOTH);
  await expect(phone.text('2 credits charged, 2 refunded')).toBeVisible();
  await expect(phone.card('white_studio')).toContainText('Code: no_subject');
  await expect(phone.card('white_studio')).toContainText('Try another photo');
  await inspect(page, 'task-failed');

  await phone.button('Start again and mark the product').click();
  await expect(phone.heading('Mark the product')).toBeVisible();
});

test('polling runs only while a task is unfinished and the app is in front', async ({ phone, page }) => {
  const polls = await watchCall(page, CALLS.poll);
  async function expectNoPolls() {
    await page.waitForTimeout(500);
    const before = polls.times.length;
    await page.waitForTimeout(QUIET_MS);
    expect(polls.times).toHaveLength(before);
  }

  await phone.plan({ wood: { hold: true } });
  await phone.generate(['wood']);
  await called(polls, 3);
  await setVisibility(page, 'hidden');
  await expectNoPolls();

  await phone.plan({});
  await setVisibility(page, 'visible');
  await phone.expectState('wood', 'Done');
  await expectNoPolls();
});

test('a task goes on after the backend was out of reach', async ({ phone, page }) => {
  await phone.plan({ soft_shadow: { hold: true } });
  await phone.generate(BOTH);
  await phone.expectState('soft_shadow', 'Running');

  const polls = await breakCall(page, CALLS.poll, drop);
  await expect(phone.text('Can’t reach Plinth')).toBeVisible();
  await phone.goOffline();
  await expect(phone.text('Offline')).toBeVisible();
  await inspect(page, 'task-offline');

  await phone.plan({});
  polls.mend();
  await phone.goOnline();
  await expectFinishedAndChargedOnce(phone);
});
