// What must hold for any set of sellers once their work has settled. Each query selects violations.
// None calls a production SQL function, so a mistake there cannot hide itself.
const INVARIANTS = {
  'each balance equals its ledger': `
    select p.id, p.credit_balance from profiles p
    where p.id = any ($1)
      and p.credit_balance <> (select coalesce(sum(delta), 0) from credit_ledger where user_id = p.id)`,

  'no balance was ever negative': `
    select * from (
      select user_id, at, sum(delta) over (partition by user_id order by at) as balance
      from credit_ledger where user_id = any ($1)
    ) history where balance < 0`,

  'every attempt ended': `
    select id from results where user_id = any ($1) and status in ('queued', 'running')
    union all
    select id from tasks where user_id = any ($1) and status <> 'finished'`,

  'each attempt was charged exactly once': `
    select task_id, sum(credits) from (
      select user_id, task_id, delta as credits from credit_ledger where reason = 'generation'
      union all
      select user_id, task_id, count(distinct (result_id, attempt)) from private.dev_attempt_endings group by 1, 2
    ) entries
    where user_id in (select id from profiles where id = any ($1))
    group by task_id having sum(credits) <> 0`,

  'each attempt ended done or was refunded exactly once': `
    select ref_id, sum(credits) from (
      select user_id, ref_id, delta as credits from credit_ledger where reason = 'refund'
      union all
      select distinct user_id, result_id || ':' || attempt, -1 from private.dev_attempt_endings where not has_image
    ) entries
    where user_id in (select id from profiles where id = any ($1))
    group by ref_id having sum(credits) <> 0`,

  'ended attempts are untouched': `
    select result_id from private.dev_attempt_endings
    where user_id = any ($1) group by result_id, attempt having count(*) > 1`,

  'finished images are untouched': `
    select o.name from results r join storage.objects o on o.name in (r.image_key, r.preview_key, r.thumbnail_key)
    where r.user_id = any ($1) and o.updated_at > r.finished_at`,

  'each purchase was granted exactly once': `
    select user_id, sum(credits) from (
      select user_id, delta as credits from credit_ledger where reason in ('pack', 'subscription_cycle')
      union all
      select user_id, -credits_granted from purchases
    ) entries
    where user_id = any ($1) group by user_id having sum(credits) <> 0`,

  'no file is orphaned': `${files()} select * from stored except select * from wanted`,

  'no file is missing': `${files()} select * from wanted except select * from stored`,
};

// The only work files that may stay are those of a complete cut-out that a retry could still use.
function files() {
  return `
    with stored as (
      select bucket_id, name from storage.objects where left(name, 36) = any ($1::uuid[]::text[])
    ), wanted as (
      select 'sources', unnest(array[source_image_key, source_thumbnail_key]) from tasks where user_id = any ($1)
      union all
      select unnest(array['clean', 'clean', 'previews', 'previews']),
             unnest(array[image_key, thumbnail_key, preview_key, thumbnail_key])
      from results where user_id = any ($1) and status in ('done', 'rejected')
      union all
      select 'work', file.value from private.chains c, jsonb_each_text(c.files) file
      where c.result_id is null and c.step is null and c.task_id in (
        select task_id from results where user_id = any ($1) and status in ('failed', 'timed_out')
      )
    )`;
}

export const INVARIANT_NAMES = Object.keys(INVARIANTS);

/** The rows that violate each broken invariant, by its name. Empty if all hold. */
export async function brokenInvariants(sql, userIds) {
  const broken = {};
  for (const [name, query] of Object.entries(INVARIANTS)) {
    const rows = await sql.unsafe(query, [userIds]);
    if (rows.length > 0) broken[name] = [...rows];
  }
  return broken;
}
