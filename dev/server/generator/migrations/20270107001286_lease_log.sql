-- One row for each lease, which is one run-result invocation that had work to do.
create table private.dev_leases (task_id uuid not null);

create function private.dev_log_lease() returns trigger
language plpgsql set search_path = '' as $$
begin
  insert into private.dev_leases values (new.task_id);
  return null;
end;
$$;

create trigger dev_log_lease after update of lease_id on private.chains for each row
  when (new.lease_id is not null) execute function private.dev_log_lease();
