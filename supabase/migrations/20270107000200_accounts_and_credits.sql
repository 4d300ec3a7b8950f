create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  email text,
  device_account boolean generated always as (email is null) stored,
  linked_providers text[] generated always as (
    case when email is null then array[]::text[] else array['email'] end
  ) stored,
  credit_balance integer not null default 0 check (credit_balance >= 0),
  starter_granted boolean not null default false,
  created_at timestamptz not null default now()
);

create type public.ledger_reason as enum ('starter', 'subscription_cycle', 'pack', 'generation', 'refund');

create table public.credit_ledger (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  delta integer not null,
  reason public.ledger_reason not null,
  ref_id text not null,
  -- No foreign key: the entry outlives a deleted task.
  task_id uuid,
  at timestamptz not null default clock_timestamp(),
  unique (user_id, reason, ref_id),
  check (case reason when 'generation' then delta < 0 else delta > 0 end)
);
create index on public.credit_ledger (user_id, at desc, id desc);
create index on public.credit_ledger (task_id);

alter table public.profiles enable row level security;
alter table public.credit_ledger enable row level security;
grant select on public.profiles, public.credit_ledger to authenticated;
create policy "Sellers read their profile" on public.profiles
  for select to authenticated using (id = (select auth.uid()));
create policy "Sellers read their ledger" on public.credit_ledger
  for select to authenticated using (user_id = (select auth.uid()));

-- Every change to a seller's credits, tasks or purchases takes this one lock first, so none can interleave.
create function private.lock_account(user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.profiles where id = user_id for no key update;
  if not found then
    perform private.refuse(401, 'unauthorized', 'This account no longer exists.');
  end if;
end;
$$;

-- The only writer of balances. A second entry for the same reason and reference is an error.
create function private.post_credits(
  user_id uuid, delta integer, reason public.ledger_reason, ref_id text, task_id uuid default null
) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.credit_ledger (user_id, delta, reason, ref_id, task_id)
  values (user_id, delta, reason, ref_id, task_id);
  update public.profiles set credit_balance = credit_balance + delta where id = user_id;
end;
$$;

create function private.require_credits(user_id uuid, cost integer) returns void
language plpgsql set search_path = '' as $$
declare
  balance integer := (select credit_balance from public.profiles where id = user_id);
begin
  if balance < cost then
    perform private.refuse(
      402, 'insufficient_credits', format('Not enough credits: this costs %s and you have %s.', cost, balance)
    );
  end if;
end;
$$;
