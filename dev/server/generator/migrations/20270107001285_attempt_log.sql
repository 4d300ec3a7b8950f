-- Each way in which an attempt was seen to end. It outlives deletions, so that tests can audit the ledger.
-- Rejecting adds no row, so a second row for an attempt means that it ended twice or was changed afterwards.
create table private.dev_attempt_endings (
  user_id uuid not null,
  task_id uuid not null,
  result_id uuid not null,
  attempt integer not null,
  has_image boolean not null,
  content text not null,
  unique (result_id, attempt, has_image, content)
);
create index on private.dev_attempt_endings (user_id);

create function private.dev_log_ending() returns trigger
language plpgsql set search_path = '' as $$
begin
  insert into private.dev_attempt_endings
  values (new.user_id, new.task_id, new.id, old.attempt, new.status in ('done', 'rejected'),
          md5((to_jsonb(new) - 'status')::text))
  on conflict do nothing;
  return null;
end;
$$;

create trigger dev_log_ending after update on public.results for each row
  when (old.status in ('done', 'rejected') or new.status not in ('queued', 'running'))
  execute function private.dev_log_ending();
