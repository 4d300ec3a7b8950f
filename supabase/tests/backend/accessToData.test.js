// Tables, SQL functions and Edge Functions are listed from the catalog and the folder, so a new one is covered.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import {
  callFunction,
  dataOf,
  finishedTask,
  newClient,
  newSeller,
  payAtStore,
  planGenerator,
  sql,
  taskRequest,
  uploadPhoto,
} from '../support/index.js';

const SELLER_FUNCTIONS = [
  'account_summary',
  'list_tasks',
  'poll_tasks',
  'purchases_to_check',
  'record_export',
  'reject_result',
  'save_checklist',
];
const DENIED = { code: '42501' };
const EDGE_FUNCTIONS = readdirSync(new URL('../../functions', import.meta.url)).filter((name) =>
  /^[a-z-]+$/.test(name),
);

const tables = await sql`
  select c.relname as name, c.relrowsecurity as secured, a.attname as key
  from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum = 1
  where c.relnamespace = 'public'::regnamespace and c.relkind in ('r', 'p', 'v', 'm') and c.relname not like 'dev%'`;
const sqlFunctions = await sql`
  select proname as name, coalesce(proargnames, '{}') as parameters
  from pg_proc where pronamespace = 'public'::regnamespace and proname not like 'dev%' order by 1`;

const [owner, stranger, deleted] = await Promise.all([newSeller(), newSeller(), newSeller()]);
const signedOut = newClient();
await deleted.call('delete-account', {});
await owner.call('verify-purchase', await payAtStore(owner.id, 'plinth_pack_25'));
await sql`update purchases set checked_at = now() - interval '2 days' where user_id = ${owner.id}`;
await planGenerator(owner.id, { marble: { fail: 'generator_refused' } });
const task = await finishedTask(owner, ['wood', 'marble']);
const [done, failed] = task.results;

async function review(seller, items) {
  await seller.rpc('save_checklist', { result_id: done.id, items });
  const record = { export_id: randomUUID(), format: 'original', watermarked: false, exported_at: new Date() };
  await seller.rpc('record_export', { result_id: done.id, ...record });
}

const rowsSeenBy = (client) =>
  Promise.all(tables.map(({ name, key }) => dataOf(client.from(name).select().order(key))));

await review(owner, { edges: true });
const ownersRows = await rowsSeenBy(owner.client);
const assertOwnerUntouched = async () => assert.deepEqual(await rowsSeenBy(owner.client), ownersRows);

test('every table shows its rows to their owner only', async () => {
  for (const [index, { name, key, secured }] of tables.entries()) {
    const ids = ownersRows[index].map((row) => row[key]);
    assert.ok(secured && ids.length > 0, `${name} needs row-level security, and a row of the owner's here.`);
    const read = (client) => dataOf(client.from(name).select().in(key, ids));
    assert.deepEqual([await read(stranger.client), await read(deleted.client)], [[], []], name);
    await assert.rejects(read(signedOut), DENIED, name);
  }
});

test('no table can be written, even by its owner', async () => {
  for (const [index, { name, key }] of tables.entries()) {
    const row = { [key]: ownersRows[index][0][key] };
    for (const client of [owner.client, stranger.client, signedOut]) {
      const table = () => client.from(name);
      for (const write of [
        table().insert(row),
        table().update(row).match(row),
        table().delete().match(row),
      ]) {
        await assert.rejects(dataOf(write), DENIED, name);
      }
    }
  }
  const grants = await sql`
    select c.relname, role from pg_class c, unnest(array['anon', 'authenticated']) role
    where c.relnamespace = 'public'::regnamespace and c.relkind <> 'i'
      and (has_any_column_privilege(role, c.oid, 'insert, update') or has_table_privilege(role, c.oid, 'delete, truncate'))`;
  assert.deepEqual([...grants], []);
});

test('sellers may call only their own SQL functions, and a signed-out or deleted caller gets nothing', async () => {
  const open = [];
  for (const { name, parameters } of sqlFunctions) {
    const args = Object.fromEntries(
      parameters.map((parameter) => [parameter, parameter === 'items' ? {} : null]),
    );
    await assert.rejects(dataOf(signedOut.rpc(name, args)), DENIED, name);
    if ((await stranger.client.rpc(name, args)).error?.code === DENIED.code) continue;
    open.push(name);
    const { data, error } = await deleted.client.rpc(name, args);
    assert.ok(error?.hint === 'unauthorized' || data?.length === 0, name);
  }
  assert.deepEqual(open, SELLER_FUNCTIONS);
});

test('the private schema is out of reach, and no function depends on the search path', async () => {
  const [{ reachable }] = await sql`
    select has_schema_privilege('anon', 'private', 'usage')
      or has_schema_privilege('authenticated', 'private', 'usage') as reachable`;
  assert.equal(reachable, false);
  await assert.rejects(dataOf(owner.client.schema('private').from('chains').select()));
  const loose = await sql`
    select proname from pg_proc where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
      and not coalesce('search_path=""' = any (proconfig), false)`;
  assert.deepEqual([...loose], []);
});

test('the SQL functions neither show nor change another seller’s task', async () => {
  assert.deepEqual((await stranger.rpc('poll_tasks', { task_ids: [task.id] })).tasks, []);
  assert.deepEqual((await stranger.rpc('list_tasks', {})).tasks, []);
  assert.deepEqual(await stranger.rpc('purchases_to_check'), []);
  await review(stranger, { labels: true });
  await stranger.rpc('reject_result', { result_id: done.id });
  await assertOwnerUntouched();
});

test('the Edge Functions neither show nor change another seller’s task', async () => {
  await uploadPhoto(stranger, { taskId: task.id });
  const body = { ...taskRequest(task.id), resultId: failed.id, attempt: 1, userId: owner.id };
  for (const name of ['create-task', 'run-result', 'retry-result']) {
    assert.equal((await stranger.call(name, body)).body.code, 'not_found', name);
  }
  const ownersUpload = taskRequest(await uploadPhoto(owner));
  assert.equal((await stranger.call('create-task', ownersUpload)).body.code, 'source_missing');
  await stranger.call('delete-task', body);
  await (await newSeller()).call('delete-account', body);

  await assertOwnerUntouched();
  await dataOf(owner.client.storage.from('clean').download(done.imageKey));
  assert.equal((await stranger.account()).creditBalance, 3);
});

test('run-result generates nothing for an upload that was not paid for', async () => {
  const taskId = await uploadPhoto(stranger);
  assert.equal((await stranger.call('run-result', { taskId })).body.code, 'not_found');
});

test('every Edge Function refuses a signed-out caller, a deleted one and an altered token', async () => {
  const [header, , signature] = stranger.session.access_token.split('.');
  const headers = {
    Authorization: `Bearer ${header}.${owner.session.access_token.split('.')[1]}.${signature}`,
  };
  const body = { taskId: task.id };
  for (const name of EDGE_FUNCTIONS) {
    for (const client of [signedOut, deleted.client]) {
      const reply = await callFunction(client, name, body);
      assert.deepEqual([reply.status, reply.body.code], [401, 'unauthorized'], name);
    }
    assert.equal((await signedOut.functions.invoke(name, { body, headers })).response.status, 401, name);
  }
  await assertOwnerUntouched();
});

test('every Edge Function refuses a malformed request with a clear 4xx', async () => {
  for (const name of EDGE_FUNCTIONS) {
    for (const body of [undefined, '{"taskId":', 'null', '[]', '7']) {
      const reply = await stranger.call(name, body);
      assert.deepEqual([reply.status, reply.body.code], [400, 'bad_request'], `${name} ${body}`);
    }
    assert.equal(
      (await stranger.client.functions.invoke(name, { method: 'GET' })).response.status,
      405,
      name,
    );
  }
});
