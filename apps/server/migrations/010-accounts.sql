create extension if not exists btree_gist;

create type member_role as enum ('owner', 'manager', 'staff');
create type language_code as enum ('en', 'es');
create type mail_status as enum ('queued', 'sent', 'failed');

create table workspaces (
  id uuid primary key,
  name text not null,
  timezone text not null,
  pay_period_start_day smallint not null default 1 check (pay_period_start_day between 0 and 6),
  is_setup_complete boolean not null default false,
  created_at timestamptz not null
);

create table sites (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  lat double precision,
  lng double precision,
  clock_radius_m integer not null default 200 check (clock_radius_m > 0),
  archived_at timestamptz,
  -- A member's oldest site is their default one.
  creation_order bigint generated always as identity,
  unique (workspace_id, id),
  check ((lat is null) = (lng is null))
);

create table users (
  id uuid primary key,
  email text not null unique check (email = lower(email)),
  -- Null until the first invite is accepted.
  password_hash text,
  created_at timestamptz not null
);

create table members (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  -- Null after the member's data is deleted.
  user_id uuid references users,
  name text not null,
  role member_role not null,
  is_technician boolean not null default false,
  language language_code not null default 'en',
  phone text not null default '',
  photo_key text,
  payroll_id text not null default '',
  created_at timestamptz not null,
  -- Null until the invite is accepted.
  joined_at timestamptz,
  deactivated_at timestamptz,
  unique (workspace_id, id),
  unique (user_id, workspace_id)
);
create index on members (workspace_id) where role = 'owner';

-- The sites of managers and staff. Owners reach every site without a row here.
create table member_sites (
  workspace_id uuid not null,
  member_id uuid not null,
  site_id uuid not null,
  primary key (member_id, site_id),
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade
);
create index on member_sites (site_id);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  member_id uuid not null references members on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (member_id);

-- A member has at most one invite; resending replaces it.
create table invites (
  id uuid primary key,
  member_id uuid not null unique references members on delete cascade,
  -- Null until the mail job generates the token.
  token_hash text unique,
  mail_status mail_status not null default 'queued',
  expires_at timestamptz not null
);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null
);

create table attempt_counters (
  key_hash text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table idempotency_records (
  member_id uuid not null references members on delete cascade,
  idempotency_key uuid not null,
  received_at timestamptz not null,
  primary key (member_id, idempotency_key)
);
