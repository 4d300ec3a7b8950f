-- Leases on the steps of a task. Only run-result calls the public functions here.

create function private.lease_end() returns timestamptz
language sql set search_path = '' as $$
  select clock_timestamp() + interval '10 seconds';
$$;

-- The chain whose step may start now, if any. Steps run one at a time, but one that only waits lets others pass.
create function private.next_chain_id(task_id uuid) returns bigint
language plpgsql stable set search_path = '' as $$
#variable_conflict use_variable
begin
  return (
    select c.id from private.chains c
    where c.task_id = task_id and c.step is not null and c.leased_until <= now()
      and not exists (
        select from private.chains busy
        where busy.task_id = task_id and busy.leased_until > now() and (not busy.waiting or busy.result_id is null)
      )
    order by c.result_id is not null, c.id
    limit 1
  );
end;
$$;

-- A step is free to start, and the moment it takes one step to call the next has passed.
create function private.is_stalled(task public.tasks) returns boolean
language sql stable set search_path = '' as $$
  select task.status <> 'finished'
    and task.advanced_at < now() - interval '5 seconds'
    and private.next_chain_id(task.id) is not null;
$$;

-- Returns the task's owner, locked and with timeouts applied, or null if the task is gone.
create function private.lock_owner(task_id uuid) returns uuid
language plpgsql set search_path = '' as $$
declare
  owner_id uuid;
begin
  select p.id into owner_id
  from public.tasks t join public.profiles p on p.id = t.user_id
  where t.id = task_id
  for no key update of p;
  perform private.apply_timeouts(owner_id);
  return owner_id;
end;
$$;

-- A lease that ran out still counts until another worker takes the step over, so slow work is not wasted.
create function private.lock_leased_chain(lease_id uuid) returns private.chains
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_owner(c.task_id) from private.chains c where c.lease_id = lease_id;
  return (select c from private.chains c where c.lease_id = lease_id);
end;
$$;

-- A failed cut-out fails every result that waits for it.
create function private.fail_chain(chain private.chains, code text) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.fail_attempt(r.id, code) from public.results r
  where r.task_id = chain.task_id and r.id = coalesce(chain.result_id, r.id);
end;
$$;

create function private.lease_chain(chain_id bigint, user_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  chain private.chains;
  cutout private.chains;
begin
  update private.chains
  set lease_id = gen_random_uuid(), leased_until = private.lease_end(), waiting = false, tries = tries + 1
  where id = chain_id
  returning * into chain;
  select * into cutout from private.chains where task_id = chain.task_id and result_id is null;

  update public.tasks set status = 'running', advanced_at = now() where id = chain.task_id;
  if chain.step = 'start' then
    -- The cut-out shows on the result that is first in line.
    update public.results
    set status = 'running', started_at = coalesce(started_at, now()),
        stage = case when chain.result_id is null then 'cutout' else 'render' end::public.result_stage
    where id = coalesce(chain.result_id, (
      select c.result_id from private.chains c
      where c.task_id = chain.task_id and c.result_id is not null
      order by c.id limit 1
    ));
  end if;

  return jsonb_build_object(
    'id', chain.lease_id,
    'userId', user_id,
    'taskId', chain.task_id,
    'productBox', (select product_box from public.tasks where id = chain.task_id),
    'background', (select background from public.results where id = chain.result_id),
    'attempt', chain.attempt,
    'step', chain.step,
    'state', chain.state,
    'cutout', cutout.state,
    'files', cutout.files || chain.files
  );
end;
$$;

-- Returns the lease on the task's next step, or null if none can start now.
create function public.claim_step(task_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  max_tries constant integer := 3;
  owner_id uuid := private.lock_owner(task_id);
  chain private.chains;
begin
  loop
    select * into chain from private.chains c where c.id = (select private.next_chain_id(task_id));
    if not found then
      return null;
    elsif chain.tries < max_tries then
      return private.lease_chain(chain.id, owner_id);
    end if;
    perform private.fail_chain(chain, 'worker_failed');
  end loop;
end;
$$;

-- What a worker learns from each call: whether its lease was still good, and whether to start another step.
create function private.lease_reply(chain private.chains) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'held', chain.id is not null,
    'stepReady', private.next_chain_id(chain.task_id) is not null
  );
$$;

create function public.renew_lease(lease_id uuid, waiting boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  chain private.chains := private.lock_leased_chain(lease_id);
begin
  update private.chains c
  set leased_until = private.lease_end(), waiting = c.waiting or renew_lease.waiting
  where c.id = chain.id;
  return private.lease_reply(chain);
end;
$$;

-- Returns the chain that held the lease, or null if the worker is too late.
create function private.end_lease(lease_id uuid) returns private.chains
language plpgsql set search_path = '' as $$
declare
  chain private.chains := private.lock_leased_chain(lease_id);
begin
  update private.chains set lease_id = null, leased_until = default where id = chain.id;
  update public.tasks set advanced_at = now() where id = chain.task_id;
  return chain;
end;
$$;

create function private.complete_attempt(result_id uuid, output jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  result public.results;
begin
  update public.results
  set status = 'done', stage = null, finished_at = now(),
      image_key = output ->> 'imageKey', preview_key = output ->> 'previewKey',
      thumbnail_key = output ->> 'thumbnailKey',
      width = (output ->> 'width')::integer, height = (output ->> 'height')::integer,
      frame = output -> 'frame', edge_color = output ->> 'edgeColor', checks = output -> 'checks'
  where id = result_id
  returning * into result;
  perform private.close_attempt(result);
end;
$$;

-- `outcome` is { next, stage, state, files, output }, with `output` only at the end of a result's chain.
create function public.finish_step(lease_id uuid, outcome jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  chain private.chains := private.end_lease(lease_id);
begin
  if chain.result_id is not null and outcome ->> 'next' is null then
    perform private.complete_attempt(chain.result_id, outcome -> 'output');
  else
    update private.chains
    set step = outcome ->> 'next', tries = 0,
        state = state || (outcome -> 'state'), files = files || (outcome -> 'files')
    where id = chain.id;
    update public.results set stage = (outcome ->> 'stage')::public.result_stage where id = chain.result_id;
  end if;
  return private.lease_reply(chain);
end;
$$;

create function public.fail_step(lease_id uuid, code text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  chain private.chains := private.end_lease(lease_id);
begin
  perform private.fail_chain(chain, code);
  return private.lease_reply(chain);
end;
$$;

-- Hands the step back for another try.
create function public.release_step(lease_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  chain private.chains := private.end_lease(lease_id);
begin
  return private.lease_reply(chain);
end;
$$;

-- Null once the task is finished or deleted.
create function public.task_progress(task_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object('stalled', private.is_stalled(t))
  from public.tasks t
  where t.id = task_id and t.status <> 'finished';
$$;
