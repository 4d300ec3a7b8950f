create function private.is_device_address(email text) returns boolean
language sql immutable set search_path = '' as $$
  select coalesce(email ~ '^[^@]+@device\.invalid$', false);
$$;

-- Sign-ups are not confirmed by mail, so anyone could otherwise take someone else's address.
-- A real address gets in only as a change of e-mail, which needs the code sent to it.
create function private.open_account() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  starter_credits constant integer := 3;
begin
  if not private.is_device_address(new.email) then
    raise exception 'Only device accounts can sign up.';
  end if;
  insert into public.profiles (id, starter_granted) values (new.id, true);
  perform private.post_credits(new.id, starter_credits, 'starter', new.id::text);
  return null;
end;
$$;

create trigger open_account after insert on auth.users
  for each row execute function private.open_account();

create function private.copy_linked_email() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.profiles
  set email = case when not private.is_device_address(new.email) then new.email end
  where id = new.id;
  return null;
end;
$$;

create trigger copy_linked_email after update of email on auth.users
  for each row when (new.email is distinct from old.email) execute function private.copy_linked_email();
