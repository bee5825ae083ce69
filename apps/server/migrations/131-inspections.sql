create type inspection_status as enum ('in_progress', 'completed', 'discarded');
create type inspection_outcome as enum ('pass', 'fail', 'na');

create table inspection_templates (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  title text not null,
  items jsonb not null,
  created_at timestamptz not null,
  archived_at timestamptz,
  unique (workspace_id, id)
);

create table inspections (
  id uuid primary key,
  workspace_id uuid not null,
  template_id uuid not null,
  site_id uuid not null,
  inspector_id uuid not null,
  -- title and items are a snapshot of the template.
  title text not null,
  items jsonb not null,
  status inspection_status not null default 'in_progress',
  -- Null until completion, and when every item is n/a.
  score smallint check (score between 0 and 100),
  fail_count smallint not null default 0,
  started_at timestamptz not null,
  completed_at timestamptz,
  completion_received_at timestamptz,
  unique (workspace_id, id),
  check ((status = 'completed') = (completed_at is not null)),
  foreign key (workspace_id, template_id) references inspection_templates (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, inspector_id) references members (workspace_id, id) on delete cascade
);
create index on inspections (site_id, completed_at desc, id desc) where status = 'completed';
create index on inspections (inspector_id, site_id, completed_at);

create table inspection_results (
  workspace_id uuid not null,
  inspection_id uuid not null,
  item_id uuid not null,
  -- Null while the item has only a note or photos.
  outcome inspection_outcome,
  note text not null,
  photo_keys text[] not null,
  primary key (inspection_id, item_id),
  foreign key (workspace_id, inspection_id) references inspections (workspace_id, id) on delete cascade
);
