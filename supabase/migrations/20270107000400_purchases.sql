create type public.purchase_kind as enum ('subscription', 'pack');
create type public.entitlement as enum ('none', 'weekly', 'monthly', 'pack');

-- One row for each pack, and one for each cycle of a subscription.
create table public.purchases (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  product_id text not null,
  kind public.purchase_kind not null,
  plan public.entitlement check (plan in ('weekly', 'monthly')),
  store_txn_id text not null unique,
  verified_at timestamptz not null default now(),
  credits_granted integer not null check (credits_granted >= 0),
  period_end timestamptz,
  check ((kind = 'subscription') = (plan is not null)),
  check ((kind = 'subscription') = (period_end is not null))
);
create index on public.purchases (user_id);

alter table public.purchases enable row level security;
grant select on public.purchases to authenticated;
create policy "Sellers read their purchases" on public.purchases
  for select to authenticated using (user_id = (select auth.uid()));

-- Tied to no user and never deleted, so deleting an account and restoring grants nothing twice.
create table private.used_transactions (hash bytea primary key);

-- Worked out from the clock on every read, so a lapse needs no job.
create function private.entitlement_of(user_id uuid, out entitlement public.entitlement, out period_end timestamptz)
language plpgsql stable set search_path = '' as $$
begin
  select coalesce(p.plan, 'pack'), p.period_end into entitlement, period_end
  from public.purchases p
  where p.user_id = entitlement_of.user_id and (p.kind = 'pack' or p.period_end > now())
  order by p.period_end desc nulls last
  limit 1;
  entitlement := coalesce(entitlement, 'none');
end;
$$;

create function private.account_json(user_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', p.id,
    'creditBalance', p.credit_balance,
    'entitlement', e.entitlement,
    'verifiedPurchaser', e.entitlement <> 'none',
    'periodEnd', e.period_end,
    'deviceAccount', p.device_account,
    'email', p.email
  )
  from public.profiles p, private.entitlement_of(p.id) e
  where p.id = user_id;
$$;
