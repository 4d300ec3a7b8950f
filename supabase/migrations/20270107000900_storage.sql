-- Every key starts with <userId>/<taskId>/.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
  ('sources', 'sources', false, 10000000, '{image/jpeg}'),
  ('previews', 'previews', false, null, '{image/jpeg}'),
  ('clean', 'clean', false, null, '{image/jpeg}'),
  ('work', 'work', false, null, null);

-- Both ids are null for a key of any other shape.
create function private.parse_key(key text, out user_id uuid, out task_id uuid, out file text)
language sql immutable set search_path = '' as $$
  select split_part(key, '/', 1)::uuid, split_part(key, '/', 2)::uuid, substr(key, 75)
  where key ~ '^(?:[0-9a-f]{8}-(?:[0-9a-f]{4}-){3}[0-9a-f]{12}/){2}';
$$;

-- A token outlives a deleted account, so owning a folder takes a profile too.
create function private.is_caller(user_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.profiles where id = user_id and id = auth.uid());
$$;

create function private.is_result_file(key text) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.results r
    where r.task_id = (select task_id from private.parse_key(key))
      and key in (r.image_key, r.preview_key, r.thumbnail_key)
  );
$$;

create function private.may_read_file(bucket text, key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.is_caller(k.user_id) and case bucket
    when 'sources' then true
    when 'previews' then private.is_result_file(key)
    when 'clean' then private.is_result_file(key) and (private.entitlement_of(k.user_id)).entitlement <> 'none'
    else false
  end
  from private.parse_key(key) k;
$$;

create function private.may_upload_file(bucket text, key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select bucket = 'sources' and k.file = 'source.jpg' and private.is_caller(k.user_id)
  from private.parse_key(key) k;
$$;

grant execute on function private.may_read_file, private.may_upload_file to authenticated;

-- With no rule for update or delete, the app cannot replace, move or remove a file.
create policy "Sellers read their files" on storage.objects for select to authenticated
  using (starts_with(name, (select auth.uid()::text)) and private.may_read_file(bucket_id, name));
create policy "Sellers upload a task's photo" on storage.objects for insert to authenticated
  with check (private.may_upload_file(bucket_id, name));
