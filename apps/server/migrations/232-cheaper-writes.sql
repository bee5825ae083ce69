-- A chat message updates `created_at` in a notification of each recipient. With only the date in the indexes, such an
-- update usually changes no index.
alter table notifications add column created_date date not null
  generated always as ((created_at at time zone 'UTC')::date) stored;
drop index notifications_member_id_created_at_id_idx, notifications_member_id_created_at_idx;
create index on notifications (member_id, created_date);
create index on notifications (member_id, created_date) where read_at is null;

-- The SQL form of `getEntryDurationMinutes`. PL/pgSQL keeps its plan, where an SQL function is planned for every write.
create or replace function get_entry_duration_minutes(clock_in timestamptz, clock_out timestamptz, breaks jsonb)
returns double precision language plpgsql immutable strict parallel safe as $$
begin
  return date_part('epoch', clock_out - clock_in - (
    select coalesce(sum((entry_break ->> 'end')::timestamptz - (entry_break ->> 'start')::timestamptz), '0')
    from jsonb_array_elements(breaks) as entry_break
  )) / 60;
end $$;
