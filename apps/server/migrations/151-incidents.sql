create type incident_type as enum ('injury', 'property', 'customer');
create type incident_status as enum ('new', 'reviewed', 'closed');

create table incidents (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  reporter_id uuid not null,
  type incident_type not null,
  occurred_at timestamptz not null,
  description text not null,
  -- [{ memberId, name }]
  people jsonb not null,
  photo_keys text[] not null,
  status incident_status not null default 'new',
  -- [{ kind, memberId, occurredAt, note }]
  timeline jsonb not null,
  created_at timestamptz not null,
  received_at timestamptz not null,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, reporter_id) references members (workspace_id, id) on delete cascade
);
create index on incidents (workspace_id, created_at, id);
create index on incidents (site_id, created_at, id);
create index on incidents (reporter_id, created_at, id);
create index on incidents (site_id) where status in ('new', 'reviewed');
