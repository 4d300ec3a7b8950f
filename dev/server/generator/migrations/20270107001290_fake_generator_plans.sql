-- What the fake generator does for each seller. Tests write it over a direct connection.
create table public.dev_generator_plans (
  user_id uuid primary key references public.profiles on delete cascade,
  plan jsonb not null
);
alter table public.dev_generator_plans enable row level security;

create function public.dev_generator_plan(task_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(
    (select p.plan from public.tasks t join public.dev_generator_plans p using (user_id) where t.id = task_id),
    '{}'
  );
$$;
