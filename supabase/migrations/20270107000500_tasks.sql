create type public.goal as enum ('marketplace', 'catalog');
create type public.background as enum ('white_studio', 'soft_shadow', 'lifestyle', 'gradient', 'marble', 'wood');
create type public.task_status as enum ('accepted', 'running', 'finished');
create type public.result_status as enum ('queued', 'running', 'done', 'failed', 'timed_out', 'rejected');
create type public.result_stage as enum ('cutout', 'render', 'check');

create table public.tasks (
  -- Made by the app, so that a repeated request names the same task.
  id uuid primary key,
  user_id uuid not null references public.profiles on delete cascade,
  goal public.goal not null,
  source_image_key text not null,
  source_thumbnail_key text not null,
  source_width integer not null,
  source_height integer not null,
  product_box jsonb,
  status public.task_status not null default 'accepted',
  -- The charge at acceptance. Retries and refunds are in the ledger.
  credits_charged integer not null,
  rights_confirmed boolean not null check (rights_confirmed),
  created_at timestamptz not null default now(),
  advanced_at timestamptz not null default now()
);
create index on public.tasks (user_id, created_at desc, id desc);
create index on public.tasks (user_id) where status <> 'finished';

create table public.results (
  id uuid primary key default gen_random_uuid(),
  task_id uuid not null references public.tasks on delete cascade,
  user_id uuid not null,
  ordinal smallint not null,
  background public.background not null,
  status public.result_status not null default 'queued',
  stage public.result_stage,
  attempt integer not null default 1,
  -- What each attempt is charged, and refunded if it fails.
  cost integer not null check (cost > 0),
  image_key text,
  preview_key text,
  thumbnail_key text,
  width integer,
  height integer,
  frame jsonb,
  edge_color text,
  checks jsonb,
  error_code text,
  accepted_at timestamptz not null default now(),
  started_at timestamptz,
  finished_at timestamptz,
  unique (task_id, background),
  -- A file is readable only while a result names it, so this keeps refunded images from being handed out.
  check (
    num_nonnulls(image_key, preview_key, thumbnail_key) = case when status in ('done', 'rejected') then 3 else 0 end
  ),
  check ((status in ('failed', 'timed_out')) = (error_code is not null)),
  check ((status = 'running') = (stage is not null))
);
create index on public.results (user_id);
create index on public.results (user_id, accepted_at) where status in ('queued', 'running');

alter table public.tasks enable row level security;
alter table public.results enable row level security;
grant select on public.tasks, public.results to authenticated;
create policy "Sellers read their tasks" on public.tasks
  for select to authenticated using (user_id = (select auth.uid()));
create policy "Sellers read their results" on public.results
  for select to authenticated using (user_id = (select auth.uid()));

-- Work that is paid for: one chain of steps for a task's cut-out, and one for each unfinished attempt.
-- An attempt's chain is deleted when the attempt ends, which leaves a late worker nothing to write to.
create table private.chains (
  -- Chains run in this order, after the cut-out.
  id bigint generated always as identity primary key,
  task_id uuid not null references public.tasks on delete cascade,
  -- Null for the cut-out.
  result_id uuid unique references public.results on delete cascade,
  attempt integer not null,
  -- Null once a cut-out is complete.
  step text default 'start',
  tries integer not null default 0,
  state jsonb not null default '{}',
  -- File name to key in the `work` bucket.
  files jsonb not null default '{}',
  lease_id uuid unique,
  leased_until timestamptz not null default '-infinity',
  waiting boolean not null default false,
  unique nulls not distinct (task_id, result_id)
);
