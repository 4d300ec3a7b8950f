-- Files can only be removed through the Storage API, outside any transaction. So Postgres remembers each
-- task folder that may hold a file nobody needs, until a function has swept it clean.

create table private.open_folders (
  -- No foreign keys: the row outlives a deleted task or account.
  user_id uuid,
  task_id uuid,
  -- The folder holds an upload that may still become a task.
  unclaimed boolean not null default false,
  sweep_at timestamptz not null,
  primary key (user_id, task_id)
);
create index on private.open_folders (sweep_at);

-- Not a row-level rule, since parallel uploads and signed upload URLs would get past one.
create function private.limit_unclaimed_uploads(user_id uuid, task_id uuid) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_account(user_id);
  if 10 <= (
    select count(*) from private.open_folders f where f.user_id = user_id and f.unclaimed and f.task_id <> task_id
  ) then
    raise insufficient_privilege using message = 'Too many uploads are waiting for a task.';
  end if;
end;
$$;

create function private.note_new_file() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  key record := private.parse_key(new.name);
  is_upload boolean := new.bucket_id = 'sources' and key.file = 'source.jpg'
    and not exists (select from public.tasks where id = key.task_id and user_id = key.user_id);
begin
  if key.task_id is null then
    return null;
  elsif is_upload then
    perform private.limit_unclaimed_uploads(key.user_id, key.task_id);
  end if;
  insert into private.open_folders as f (user_id, task_id, unclaimed, sweep_at)
  values (key.user_id, key.task_id, is_upload, clock_timestamp() + interval '1 hour')
  on conflict (user_id, task_id) do update
  set unclaimed = f.unclaimed or excluded.unclaimed, sweep_at = excluded.sweep_at;
  return null;
end;
$$;

create trigger note_new_file after insert on storage.objects
  for each row when (new.bucket_id in ('sources', 'previews', 'clean', 'work'))
  execute function private.note_new_file();

create function private.note_deleted_task() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.open_folders (user_id, task_id, sweep_at) values (old.user_id, old.id, now())
  on conflict (user_id, task_id) do update set sweep_at = now();
  return null;
end;
$$;

create trigger note_deleted_task after delete on public.tasks
  for each row execute function private.note_deleted_task();

-- A worker writes under <userId>/<taskId>/<leaseId>/, so its files count as needed while it holds the lease.
create function private.is_file_needed(folder private.open_folders, bucket text, key text) returns boolean
language sql stable set search_path = '' as $$
  select case
    when bucket = 'sources' then
      folder.unclaimed or exists (select from public.tasks where id = folder.task_id and user_id = folder.user_id)
    when bucket in ('previews', 'clean', 'work') then
      private.is_result_file(key) or exists (
        select from private.chains c
        where c.task_id = folder.task_id and (
          c.lease_id::text = split_part(key, '/', 3) or jsonb_path_query_array(c.files, '$.*') ? key
        )
      )
    else true
  end;
$$;

create function private.stray_files_in(folder private.open_folders) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(jsonb_build_object('bucket', o.bucket_id, 'key', o.name)), '[]')
  from storage.objects o
  -- A prefix match that can use Storage's index: "0" is the character after "/".
  where o.name ~>=~ (folder.user_id || '/' || folder.task_id || '/')
    and o.name ~<~ (folder.user_id || '/' || folder.task_id || '0')
    and not private.is_file_needed(folder, o.bucket_id, o.name);
$$;

-- A batch of files to remove from one folder, or from all of a seller's when `task_id` is null.
-- Folders that turn out clean and at rest are closed, so callers ask again until nothing is left.
create function public.find_stray_files(user_id uuid, task_id uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  folder private.open_folders;
  strays jsonb;
  batch jsonb := '[]';
begin
  -- The account's lock comes before a folder's, as everywhere. The account itself may be gone.
  perform from public.profiles p where p.id = user_id for no key update;
  perform private.apply_timeouts(user_id);
  for folder in
    select * from private.open_folders f
    where f.user_id = user_id and (task_id is null or f.task_id = task_id)
    order by f.task_id
    for update
  loop
    strays := private.stray_files_in(folder);
    batch := batch || strays;
    delete from private.open_folders f
    where f.user_id = user_id and f.task_id = folder.task_id and strays = '[]' and not f.unclaimed
      and not exists (select from public.tasks t where t.id = f.task_id and t.status <> 'finished');
    exit when jsonb_array_length(batch) >= 500;
  end loop;
  return batch;
end;
$$;

-- Folders of any seller that were left open: abandoned uploads, dead workers' files, interrupted deletions.
create function public.claim_overdue_folders() returns jsonb
language sql security definer set search_path = '' as $$
  with due as materialized (
    select user_id, task_id from private.open_folders
    where sweep_at <= now()
    order by sweep_at
    limit 20
    for update skip locked
  ), claimed as (
    update private.open_folders f set unclaimed = false, sweep_at = now() + interval '10 minutes'
    from due
    where (f.user_id, f.task_id) = (due.user_id, due.task_id)
    returning f.user_id, f.task_id
  )
  select coalesce(jsonb_agg(jsonb_build_object('userId', user_id, 'taskId', task_id)), '[]') from claimed;
$$;
