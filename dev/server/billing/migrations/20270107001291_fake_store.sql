-- The fake store's own books. Like a real store's, they know a customer and outlive any Plinth account.
create table public.dev_store_orders (
  id text primary key default gen_random_uuid(),
  customer text not null,
  buyer_id text,
  product_id text not null,
  -- Null if the payment was refused, and ahead of the clock while it is pending.
  paid_at timestamptz,
  period interval,
  period_end timestamptz,
  cycles integer not null default 1,
  refunded boolean not null default false,
  sandbox boolean not null default false,
  finished boolean not null default false
);
alter table public.dev_store_orders enable row level security;
grant update on public.dev_store_orders to service_role;

-- A change leaves the order unfinished, so the device hears of it.
create function public.dev_store_change(order_id text, change text) returns void
language sql security definer set search_path = '' as $$
  update public.dev_store_orders set
    finished = false,
    cycles = cycles + (change = 'renew')::integer,
    period_end = case change when 'renew' then greatest(period_end, now()) + period when 'lapse' then now() end
  where id = order_id;
$$;

-- `outcome` is 'verified', 'slow' or 'refused'. `period_name` is 'week', 'month' or null.
create function public.dev_store_buy(customer text, buyer_id text, product_id text, period_name text, outcome text)
returns text
language sql security definer set search_path = '' as $$
  -- A new plan replaces the one before.
  select public.dev_store_change(o.id, 'lapse') from public.dev_store_orders o
  where o.customer = dev_store_buy.customer and o.period_end > now()
    and period_name is not null and outcome <> 'refused';

  insert into public.dev_store_orders (customer, buyer_id, product_id, period, period_end, paid_at)
  values (
    customer, buyer_id, product_id, ('1 ' || period_name)::interval, now() + ('1 ' || period_name)::interval,
    case outcome when 'verified' then now() when 'slow' then now() + interval '20 seconds' end
  )
  returning id;
$$;

-- What a store reports on the device: running subscriptions, and whatever has not been delivered.
create function public.dev_store_holdings(customer text) returns setof public.dev_store_orders
language sql stable security definer set search_path = '' as $$
  select * from public.dev_store_orders o
  where o.customer = dev_store_holdings.customer and paid_at is not null and not refunded
    and (not finished or period_end > now());
$$;

grant execute on function public.dev_store_buy, public.dev_store_change, public.dev_store_holdings to authenticated;
