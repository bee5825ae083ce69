create type swap_status as enum (
  'pending_peer', 'pending_manager', 'approved', 'denied', 'declined', 'cancelled', 'expired'
);
create type time_off_type as enum ('vacation', 'sick', 'unpaid');
create type time_off_status as enum ('pending', 'approved', 'denied', 'withdrawn', 'revoked');

create table shifts (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  -- Null for an open shift.
  member_id uuid,
  position text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  is_published boolean not null default false,
  is_start_reminder_sent boolean not null default false,
  is_clock_out_reminder_sent boolean not null default false,
  unique (workspace_id, id),
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  constraint shifts_no_overlap exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&)
);
create index on shifts (site_id, starts_at);
create index on shifts (member_id, starts_at);
create index on shifts (workspace_id, starts_at);
create index on shifts (site_id, starts_at) where member_id is null;

-- A swap, or the claim of an open shift.
create table swap_requests (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  shift_id uuid references shifts on delete set null,
  -- A copy of the shift, which stays readable after the shift changes or is removed.
  position text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- Null for the claim of an open shift.
  offerer_id uuid,
  -- Null while the shift is offered to anyone.
  recipient_id uuid,
  status swap_status not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (offerer_id is distinct from recipient_id),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, offerer_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, recipient_id) references members (workspace_id, id) on delete cascade
);
create unique index swap_requests_one_pending_per_shift on swap_requests (shift_id)
  where status in ('pending_peer', 'pending_manager');
create index on swap_requests (workspace_id, starts_at) where status in ('pending_peer', 'pending_manager');
create index on swap_requests (shift_id);
create index on swap_requests (offerer_id, updated_at);
create index on swap_requests (recipient_id, updated_at);

create table time_off_requests (
  id uuid primary key,
  workspace_id uuid not null,
  member_id uuid not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  type time_off_type not null,
  note text not null,
  status time_off_status not null default 'pending',
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  constraint time_off_requests_no_overlap
    exclude using gist (member_id with =, daterange(start_date, end_date, '[]') with &&)
    where (status in ('pending', 'approved'))
);
create index on time_off_requests (member_id, end_date);
create index on time_off_requests (workspace_id, start_date) where status = 'pending';

-- A member with no row is always available.
create table availabilities (
  member_id uuid primary key,
  workspace_id uuid not null,
  windows jsonb not null,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
);
