-- The API exposes `public` only. Everything internal lives in `private`.
create schema private;

-- Whatever a migration creates is closed to the app until that migration grants it.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public grant execute on functions to service_role;
alter default privileges in schema public grant select on tables to service_role;

-- The API answers SQLSTATE PTnnn with HTTP status nnn. The message must be fit to show a seller.
create function private.refuse(status integer, code text, message text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'PT' || status, hint = code, message = message;
end;
$$;
