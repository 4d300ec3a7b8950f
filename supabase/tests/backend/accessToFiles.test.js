// Tries every stored file of a task, in every bucket, through each way that the SDK has to reach a file.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { brokenInvariants } from '../faults/invariants.js';
import {
  dataOf,
  drawPhoto,
  eventually,
  finishedTask,
  givePurchase,
  newClient,
  newSeller,
  planGenerator,
  sql,
  uploadPhoto,
} from '../support/index.js';

const JPEG = { contentType: 'image/jpeg' };
const photo = await drawPhoto();
const [owner, stranger] = await Promise.all([newSeller(), newSeller()]);
const signedOut = { id: owner.id, client: newClient() };
await givePurchase(stranger.id);

// A failed result keeps the cut-out, which holds the mask, in the work bucket.
await planGenerator(owner.id, { marble: { fail: 'generator_refused' } });
const task = await finishedTask(owner, ['wood', 'marble']);
await eventually(async () => assert.deepEqual(await brokenInvariants(sql, [owner.id]), {}));
const folder = `${owner.id}/${task.id}`;
const listFiles = () => sql`select bucket_id as bucket, name as key, updated_at from storage.objects
                            where name like ${`${folder}/%`} order by 1, 2`;
const files = await listFiles();

const newSourceKey = ({ id }) => `${id}/${randomUUID()}/source.jpg`;

async function waysToReach(caller, { bucket, key }) {
  const storage = caller.client.storage.from(bucket);
  const copyKey = newSourceKey(caller);
  const works = {
    download: !(await storage.download(key)).error,
    sign: !(await storage.createSignedUrl(key, 60)).error,
    copy: !(await storage.copy(key, copyKey, { destinationBucket: 'sources' })).error,
    list: (await storage.list(key.slice(0, key.lastIndexOf('/')))).data?.length > 0,
    publicUrl: (await fetch(storage.getPublicUrl(key).data.publicUrl)).ok,
  };
  // Copies count as unclaimed uploads, and their limit must not be what refuses a later one.
  if (works.copy) await caller.call('delete-task', { taskId: copyKey.split('/')[1] });
  return Object.keys(works).filter((way) => works[way]);
}

async function assertReadsOnly(caller, buckets) {
  for (const file of files) {
    const allowed = buckets.includes(file.bucket) ? ['download', 'sign', 'copy', 'list'] : [];
    assert.deepEqual(await waysToReach(caller, file), allowed, `${file.bucket}/${file.key}`);
  }
}

test('every bucket is private, and the task has a file in each', async () => {
  const buckets = await sql`select id, public from storage.buckets order by id`;
  const used = [...new Set(files.map(({ bucket }) => bucket))];
  assert.deepEqual(
    [...buckets],
    used.map((id) => ({ id, public: false })),
  );
});

test('a signed-out caller and another paying seller read nothing', async () => {
  await assertReadsOnly(signedOut, []);
  await assertReadsOnly(stranger, []);
});

test('the owner reads clean files only while a verified purchaser, and never the mask', async () => {
  await dataOf(owner.client.auth.updateUser({ data: { verifiedPurchaser: true, entitlement: 'pack' } }));
  await assertReadsOnly(owner, ['sources', 'previews']);

  await givePurchase(owner.id, { periodEnd: new Date(Date.now() + 3_600_000) });
  await assertReadsOnly(owner, ['sources', 'previews', 'clean']);

  await sql`update purchases set period_end = now() where user_id = ${owner.id}`;
  assert.equal((await owner.account()).verifiedPurchaser, false);
  await assertReadsOnly(owner, ['sources', 'previews']);

  await givePurchase(owner.id);
  await assertReadsOnly(owner, ['sources', 'previews', 'clean']);
});

test('no one replaces, moves or removes a file', async () => {
  for (const caller of [owner, stranger, signedOut]) {
    for (const { bucket, key } of files) {
      const storage = caller.client.storage.from(bucket);
      await storage.upload(key, photo, { ...JPEG, upsert: true });
      await storage.update(key, photo, JPEG);
      await storage.move(key, newSourceKey(caller), { destinationBucket: 'sources' });
      await storage.remove([key]);
      const { data: signed } = await storage.createSignedUploadUrl(key, { upsert: true });
      if (signed) await storage.uploadToSignedUrl(key, signed.token, photo, { ...JPEG, upsert: true });
    }
    assert.deepEqual([...(await listFiles())], [...files]);
  }
});

test('a seller uploads nothing but source.jpg, in a task folder of their own', async () => {
  const refused = [
    ...['previews', 'clean', 'work'].map((bucket) => [owner, bucket, newSourceKey(owner)]),
    [owner, 'sources', `${owner.id}/${randomUUID()}/thumbnail.jpg`],
    [owner, 'sources', `${folder}/more/source.jpg`],
    [owner, 'sources', `${owner.id}/my-task/source.jpg`],
    [owner, 'sources', 'source.jpg'],
    [stranger, 'sources', newSourceKey(owner)],
    [signedOut, 'sources', newSourceKey(owner)],
  ];
  for (const [{ client }, bucket, key] of refused) {
    await assert.rejects(
      dataOf(client.storage.from(bucket).upload(key, photo, JPEG)),
      { statusCode: '403' },
      key,
    );
  }
});

test('the token of a deleted account reads and uploads nothing, even before the files are swept', async () => {
  await sql.begin(async (sql) => {
    await sql`delete from auth.users where id = ${owner.id}`;
    await sql`update private.open_folders set sweep_at = now() + interval '1 hour' where user_id = ${owner.id}`;
  });
  await assertReadsOnly(owner, []);
  await assert.rejects(uploadPhoto(owner), { statusCode: '403' });
  assert.equal((await listFiles()).length, files.length);
});
