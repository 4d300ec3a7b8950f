-- Where to ask about a purchase again, and when that was last done. All cycles of a subscription share a reference.
alter table public.purchases
  add column store text,
  add column store_reference text,
  add column checked_at timestamptz not null default now();

-- Takes a store's word on one pack or one subscription. `payments` comes from _shared/billing/verifiedPayments.js.
create function public.record_purchase(
  user_id uuid, store text, reference text, buyer_id text, restore_from text, payments jsonb
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  txn_ids text[] := array(select store || ':' || (p ->> 'id') from jsonb_array_elements(payments) p);
  -- Google gives no end for a cycle that is over.
  over_by timestamptz := (
    select least(now(), min((p ->> 'period_end')::timestamptz)) from jsonb_array_elements(payments) p
  );
  holder text;
  payment record;
  is_new boolean;
  purchase_id uuid;
  granted integer := 0;
begin
  perform private.lock_account(user_id);
  -- Two accounts may present the same purchase at once.
  perform pg_advisory_xact_lock(hashtextextended(store || ':' || reference, 0));

  holder := coalesce(
    (select p.user_id::text from public.purchases p where p.store_txn_id = any (txn_ids) limit 1),
    buyer_id,
    user_id::text
  );
  if holder <> user_id::text then
    -- Apple's transaction ids can be guessed. Only a device of the paying store account also knows the buyer's id.
    if (restore_from = buyer_id) is not true then
      perform private.refuse(409, 'purchase_elsewhere', 'This purchase was made for another Plinth account.');
    end if;
    delete from public.purchases p where p.store_txn_id = any (txn_ids) and p.kind = 'subscription';
  end if;

  for payment in
    select p.*, store || ':' || p.id as txn_id
    from jsonb_to_recordset(payments) p(
      id text, product_id text, kind public.purchase_kind, plan public.entitlement,
      credits integer, period_end timestamptz, refunded boolean
    )
  loop
    if payment.refunded then
      delete from public.purchases p where p.store_txn_id = payment.txn_id;
      continue;
    end if;

    update public.purchases p set
      checked_at = now(),
      period_end = case p.kind when 'subscription' then coalesce(payment.period_end, least(p.period_end, over_by)) end
    where p.store_txn_id = payment.txn_id and p.user_id = user_id;
    continue when found;

    insert into private.used_transactions values (sha256(convert_to(payment.txn_id, 'utf8'))) on conflict do nothing;
    is_new := found;
    if payment.kind = 'pack' and not is_new then
      perform private.refuse(409, 'purchase_elsewhere', 'This pack’s credits have already been added to an account.');
    end if;

    insert into public.purchases (
      user_id, product_id, kind, plan, store, store_reference, store_txn_id, credits_granted, period_end
    ) values (
      user_id, payment.product_id, payment.kind, payment.plan, store, reference, payment.txn_id,
      case when is_new then payment.credits else 0 end,
      case payment.kind when 'subscription' then coalesce(payment.period_end, over_by) end
    ) returning id into purchase_id;
    continue when not is_new;

    perform private.post_credits(
      user_id, payment.credits,
      case payment.kind when 'pack' then 'pack' else 'subscription_cycle' end::public.ledger_reason,
      purchase_id::text
    );
    granted := granted + payment.credits;
  end loop;

  perform private.apply_timeouts(user_id);
  return jsonb_build_object('account', private.account_json(user_id), 'creditsGranted', granted);
end;
$$;

-- Google forgets a purchase 60 days after it ends, and the app must then stop presenting it.
create function public.record_unknown_purchase(user_id uuid, reference text) returns void
language sql security definer set search_path = '' as $$
  update public.purchases p set checked_at = now()
  where p.user_id = record_unknown_purchase.user_id and p.store_reference = reference;
$$;

-- What the app should present again, whichever device bought it: a subscription that may have renewed and,
-- once a day, a recent purchase that may have been refunded. Stores retry a failed renewal for up to 60 days.
create function public.purchases_to_check() returns jsonb
language sql stable set search_path = '' as $$
  select to_jsonb(array(
    select jsonb_build_object('store', store, 'transactionId', store_reference)
    from public.purchases
    where user_id = auth.uid() and store is not null
    group by store, store_reference
    having max(period_end) between max(checked_at) - interval '60 days' and now()
      or (max(verified_at) > now() - interval '60 days' and max(checked_at) < now() - interval '1 day')
  ));
$$;

grant execute on function public.purchases_to_check to authenticated;
