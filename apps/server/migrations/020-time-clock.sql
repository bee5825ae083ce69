create type time_entry_status as enum ('open', 'closed', 'approved', 'voided');
create type punch_kind as enum ('clock_in', 'start_break', 'end_break', 'clock_out');
create type punch_conflict_reason as enum (
  'overlapping_entry', 'entry_not_open', 'out_of_order', 'site_not_assigned', 'member_deactivated'
);

create table time_entries (
  id uuid primary key,
  workspace_id uuid not null,
  member_id uuid not null,
  site_id uuid not null,
  status time_entry_status not null,
  clock_in timestamptz not null,
  clock_out timestamptz check (clock_out >= clock_in),
  breaks jsonb not null default '[]',
  flags text[] not null default '{}',
  off_site boolean not null default false,
  clock_in_lat double precision,
  clock_in_lng double precision,
  clock_in_distance_m integer,
  clock_in_received_at timestamptz not null,
  clock_out_lat double precision,
  clock_out_lng double precision,
  clock_out_distance_m integer,
  clock_out_received_at timestamptz,
  -- Incremented by every change, so that an edit of a stale copy is detected.
  version integer not null default 1,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  check (status = 'voided' or (status = 'open') = (clock_out is null)),
  -- An open entry has no upper bound, so this also allows only one open entry per member.
  constraint time_entries_no_overlap
    exclude using gist (member_id with =, tstzrange(clock_in, clock_out) with &&) where (status <> 'voided')
);
create index on time_entries (member_id, clock_in);
create index on time_entries (site_id, clock_in);
create index on time_entries (member_id) where status = 'open';

create table punch_conflicts (
  id uuid primary key,
  workspace_id uuid not null,
  member_id uuid not null,
  site_id uuid not null,
  -- The id that the phone sent. It groups the punches of one shift, and need not exist in time_entries.
  entry_id uuid not null,
  kind punch_kind not null,
  reason punch_conflict_reason not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  lat double precision,
  lng double precision,
  resolved_at timestamptz,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade
);
create index on punch_conflicts (member_id, occurred_at) where resolved_at is null;
create index on punch_conflicts (site_id, occurred_at) where resolved_at is null;
