-- The faults that workers were given, and how far each has got: armed, struck, or resumed after a freeze.
create table private.dev_worker_faults (
  lease_id uuid primary key,
  user_id uuid not null,
  task_id uuid not null,
  step text not null,
  kind text not null,
  at text not null,
  phase text not null default 'armed'
);
create index on private.dev_worker_faults (task_id);

create function public.dev_take_fault(lease jsonb, fault jsonb) returns boolean
language sql security definer set search_path = '' as $$
  with taken as (
    insert into private.dev_worker_faults (lease_id, user_id, task_id, step, kind, at)
    select (lease ->> 'id')::uuid, (lease ->> 'userId')::uuid, (lease ->> 'taskId')::uuid,
           fault ->> 'step', fault ->> 'kind', fault ->> 'at'
    where coalesce((fault ->> 'times')::integer, 1) > (
      select count(*) from private.dev_worker_faults
      where task_id = (lease ->> 'taskId')::uuid and step = fault ->> 'step'
    )
    returning 1
  )
  select exists (select from taken);
$$;

create function public.dev_mark_fault(lease uuid, phase text) returns void
language sql security definer set search_path = '' as $$
  update private.dev_worker_faults set phase = dev_mark_fault.phase where lease_id = lease;
$$;

create function public.dev_is_lease_held(lease uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from private.chains where lease_id = lease);
$$;
