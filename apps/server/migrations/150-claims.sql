create extension if not exists pg_trgm;

create type claim_status as enum ('submitted', 'under_review', 'accepted', 'rejected');
create type claim_cause as enum ('equipment', 'employee', 'customer', 'pre_existing', 'unknown');
create type vehicle_colour as enum (
  'white', 'silver', 'gray', 'black', 'blue', 'red', 'green', 'brown', 'beige', 'yellow', 'orange', 'purple'
);

create table claims (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  reporter_id uuid not null,
  vin text not null check (vin ~ '^[A-HJ-NPR-Z0-9]{17}$'),
  model_year smallint,
  make text not null,
  model text not null,
  plate text not null,
  colour vehicle_colour,
  areas text[] not null,
  -- [{ key, takenAt }]
  photos jsonb not null check (jsonb_array_length(photos) >= 2),
  customer_name text not null,
  customer_phone text not null,
  is_customer_erased boolean not null default false,
  -- The VIN, plate and customer name, without case, accents or punctuation.
  search_text text not null,
  description text not null,
  washed_at timestamptz,
  status claim_status not null default 'submitted',
  decision_note text not null default '',
  cause claim_cause,
  amount_cents integer check (amount_cents >= 0),
  -- [{ kind, memberId, occurredAt, note }]
  timeline jsonb not null,
  created_at timestamptz not null,
  received_at timestamptz not null,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, reporter_id) references members (workspace_id, id) on delete cascade
);
create index on claims (workspace_id, created_at, id);
create index on claims (site_id, created_at, id);
create index on claims (reporter_id, created_at, id);
create index on claims (site_id) where status in ('submitted', 'under_review');
create index on claims (vin);
create index on claims using gin (search_text gin_trgm_ops);
