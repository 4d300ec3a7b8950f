-- These delete rows. The folders that they leave open are swept by the calling function, or by a later one.

create function private.discard_uploads(user_id uuid, keep_newest integer) returns void
language sql set search_path = '' as $$
  update private.open_folders f set unclaimed = false, sweep_at = now()
  where f.user_id = discard_uploads.user_id and f.task_id in (
    select older.task_id from private.open_folders older
    where older.user_id = discard_uploads.user_id and older.unclaimed
    order by older.sweep_at desc
    offset keep_newest
  );
$$;

create function public.discard_upload(user_id uuid, task_id uuid) returns void
language sql security definer set search_path = '' as $$
  update private.open_folders f set unclaimed = false, sweep_at = now()
  where f.user_id = discard_upload.user_id and f.task_id = discard_upload.task_id;
$$;

create function public.delete_task(user_id uuid, task_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_account(user_id);
  perform private.fail_attempt(r.id, 'deleted') from public.results r
  where r.task_id = task_id and r.user_id = user_id;
  delete from public.tasks t where t.id = task_id and t.user_id = user_id;
  perform public.discard_upload(user_id, task_id);
  -- Makes room under the limit on unclaimed uploads, whose ids the app may have lost.
  perform private.discard_uploads(user_id, keep_newest => 5);
end;
$$;

-- The first half of deleting an account. The seller can still sign in, and so can ask again if it stops here.
create function public.empty_account(user_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_account(user_id);
  perform private.fail_attempt(r.id, 'deleted') from public.results r
  where r.user_id = user_id and r.status in ('queued', 'running');
  delete from public.tasks t where t.user_id = user_id;
  perform private.discard_uploads(user_id, keep_newest => 0);
end;
$$;

create function public.delete_account(user_id uuid) returns void
language sql security definer set search_path = '' as $$
  delete from auth.users where id = user_id;
  select private.discard_uploads(user_id, keep_newest => 0);
$$;
