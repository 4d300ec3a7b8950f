-- Accepting a task and retrying a result. Only the functions call these, after they have checked the caller.

create function private.task_reply(task_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('account', private.account_json(t.user_id), 'task', private.task_json(t))
  from public.tasks t
  where t.id = task_id;
$$;

-- Returns the task if it was accepted before, null if it can be accepted now, and refuses otherwise.
create function public.screen_task(user_id uuid, task_id uuid, cost integer) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_account(user_id);
  perform private.apply_timeouts(user_id);
  if exists (select from public.tasks t where t.id = task_id and t.user_id = user_id) then
    return private.task_reply(task_id);
  end if;
  -- The id belongs to a deleted task, which a late repeat must not bring back, or to another seller.
  if exists (select from public.credit_ledger l where l.task_id = task_id) then
    perform private.refuse(404, 'not_found', 'This task no longer exists.');
  end if;
  perform private.require_credits(user_id, cost);
  perform from private.open_folders f
  where f.user_id = user_id and f.task_id = task_id and f.unclaimed
  for update;
  if not found then
    perform private.refuse(409, 'source_missing', 'The photo has not been uploaded. Try again.');
  end if;
  return null;
end;
$$;

-- `source` is { key, thumbnailKey, width, height }.
create function public.accept_task(
  user_id uuid, task_id uuid, goal public.goal, backgrounds text[], cost_each integer,
  source jsonb, product_box jsonb default null
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  total integer := cost_each * cardinality(backgrounds);
  earlier jsonb := public.screen_task(user_id, task_id, total);
  result public.results;
begin
  if earlier is not null then
    return earlier;
  end if;
  update private.open_folders f set unclaimed = false where f.user_id = user_id and f.task_id = task_id;
  insert into public.tasks (
    id, user_id, goal, product_box, credits_charged, rights_confirmed,
    source_image_key, source_thumbnail_key, source_width, source_height
  ) values (
    task_id, user_id, goal, product_box, total, true,
    source ->> 'key', source ->> 'thumbnailKey', (source ->> 'width')::integer, (source ->> 'height')::integer
  );
  perform private.post_credits(user_id, -total, 'generation', task_id::text, task_id);
  for place in 1..cardinality(backgrounds) loop
    insert into public.results (task_id, user_id, ordinal, background, cost)
    values (task_id, user_id, place, backgrounds[place]::public.background, cost_each)
    returning * into result;
    perform private.queue_attempt(result);
  end loop;
  return private.task_reply(task_id);
end;
$$;

create function public.accept_retry(user_id uuid, result_id uuid, failed_attempt integer) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  result public.results;
begin
  perform private.lock_account(user_id);
  perform private.apply_timeouts(user_id);
  select * into result from public.results r where r.id = result_id and r.user_id = user_id;
  if not found then
    perform private.refuse(404, 'not_found', 'This result no longer exists.');
  elsif result.attempt > failed_attempt then
    -- A repeat of a retry that was already accepted.
    return private.task_reply(result.task_id);
  elsif result.attempt < failed_attempt or result.status not in ('failed', 'timed_out') then
    perform private.refuse(409, 'not_retryable', 'Only a failed or timed-out result can be retried.');
  end if;
  perform private.require_credits(user_id, result.cost);

  update public.results r
  set status = 'queued', attempt = r.attempt + 1, error_code = null,
      accepted_at = now(), started_at = null, finished_at = null
  where r.id = result_id
  returning * into result;
  update public.tasks t set status = 'running', advanced_at = now() where t.id = result.task_id;
  perform private.post_credits(user_id, -result.cost, 'generation', result.id || ':' || result.attempt, result.task_id);
  perform private.queue_attempt(result);
  return private.task_reply(result.task_id);
end;
$$;
