-- The app queues these writes offline and may repeat them days later.
-- So each is idempotent, and does nothing for a result that is gone.

create table public.review_checklists (
  result_id uuid primary key references public.results on delete cascade,
  items jsonb not null,
  completed_at timestamptz
);

create type public.export_format as enum ('original', 'square', 'portrait');

create table public.export_records (
  id uuid primary key,
  result_id uuid not null references public.results on delete cascade,
  format public.export_format not null,
  watermarked boolean not null,
  at timestamptz not null
);
create index on public.export_records (result_id);

alter table public.review_checklists enable row level security;
alter table public.export_records enable row level security;
grant select on public.review_checklists, public.export_records to authenticated;
create policy "Sellers read their checklists" on public.review_checklists for select to authenticated
  using (exists (select from public.results r where r.id = result_id and r.user_id = (select auth.uid())));
create policy "Sellers read their exports" on public.export_records for select to authenticated
  using (exists (select from public.results r where r.id = result_id and r.user_id = (select auth.uid())));

-- Locks the caller's account, and tells whether this is a result of theirs that has an image.
create function private.lock_for_review(result_id uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  perform private.lock_account(auth.uid());
  return exists (
    select from public.results where id = result_id and user_id = auth.uid() and status in ('done', 'rejected')
  );
end;
$$;

create function public.save_checklist(result_id uuid, items jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  all_ticked constant jsonb := '{
    "labels": true, "color": true, "shape": true, "quantity": true,
    "condition": true, "edges": true, "nothing_added": true
  }';
begin
  if jsonb_typeof(items) is distinct from 'object'
    or exists (select from jsonb_each(items) where not all_ticked ? key or jsonb_typeof(value) <> 'boolean')
  then
    perform private.refuse(400, 'bad_request', 'A checklist holds only its own items, each true or false.');
  end if;
  if private.lock_for_review(result_id) then
    insert into public.review_checklists as saved (result_id, items, completed_at)
    values (result_id, items, case when items = all_ticked then now() end)
    on conflict on constraint review_checklists_pkey do update
    set items = excluded.items, completed_at = excluded.completed_at
    where saved.items <> excluded.items;
  end if;
end;
$$;

create function public.reject_result(result_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if private.lock_for_review(result_id) then
    update public.results set status = 'rejected' where id = result_id;
  end if;
end;
$$;

create function public.record_export(
  export_id uuid, result_id uuid, format public.export_format, watermarked boolean, exported_at timestamptz
) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if private.lock_for_review(result_id) then
    -- A device's clock may run ahead.
    insert into public.export_records (id, result_id, format, watermarked, at)
    values (export_id, result_id, format, watermarked, least(exported_at, now()))
    on conflict do nothing;
  end if;
end;
$$;

grant execute on function public.save_checklist, public.reject_result, public.record_export to authenticated;
