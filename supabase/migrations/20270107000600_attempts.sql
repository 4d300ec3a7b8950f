-- How an attempt at a result begins and ends. Callers hold the account's lock.

create function private.queue_attempt(result public.results) returns void
language plpgsql set search_path = '' as $$
begin
  -- A cut-out that is complete or under way is shared.
  insert into private.chains (task_id, attempt) values (result.task_id, result.attempt) on conflict do nothing;
  insert into private.chains (task_id, result_id, attempt) values (result.task_id, result.id, result.attempt);
end;
$$;

create function private.close_attempt(result public.results) returns void
language plpgsql set search_path = '' as $$
declare
  statuses public.result_status[] := array(select status from public.results where task_id = result.task_id);
begin
  delete from private.chains where result_id = result.id;
  if statuses && '{queued,running}' then
    return;
  end if;
  update public.tasks set status = 'finished' where id = result.task_id;
  -- A complete cut-out is kept for as long as a retry could use it.
  delete from private.chains
  where task_id = result.task_id and not (step is null and statuses && '{failed,timed_out}');
end;
$$;

create function private.fail_attempt(result_id uuid, code text) returns void
language plpgsql set search_path = '' as $$
declare
  result public.results;
begin
  update public.results
  set status = case code when 'timed_out' then 'timed_out' else 'failed' end::public.result_status,
      stage = null, error_code = code, finished_at = now()
  where id = result_id and status in ('queued', 'running')
  returning * into result;
  if found then
    perform private.post_credits(
      result.user_id, result.cost, 'refund', result.id || ':' || result.attempt, result.task_id
    );
    perform private.close_attempt(result);
  end if;
end;
$$;

create view private.overdue_results as
select id, user_id from public.results
where status in ('queued', 'running') and accepted_at < now() - interval '120 seconds';

-- Runs before every read or change of a balance, so timeouts need no scheduler.
create function private.apply_timeouts(user_id uuid) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  -- Most polls find nothing, and then take no lock.
  if exists (select from private.overdue_results r where r.user_id = user_id) then
    perform private.lock_account(user_id);
    perform private.fail_attempt(r.id, 'timed_out') from private.overdue_results r where r.user_id = user_id;
  end if;
end;
$$;
