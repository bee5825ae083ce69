-- The SQL form of `getEntryDurationMinutes`. It is immutable because every break time carries its UTC offset.
create function get_entry_duration_minutes(clock_in timestamptz, clock_out timestamptz, breaks jsonb)
returns double precision language sql immutable strict parallel safe
return date_part('epoch', clock_out - clock_in - (
  select coalesce(sum((entry_break ->> 'end')::timestamptz - (entry_break ->> 'start')::timestamptz), '0')
  from jsonb_array_elements(breaks) as entry_break
)) / 60;

-- Stored, so that a week's total over all sites parses no JSON. Null while the entry is open.
alter table time_entries add column duration_minutes double precision
  generated always as (get_entry_duration_minutes(clock_in, clock_out, breaks)) stored;
