create type checklist_kind as enum ('opening', 'closing');
create type checklist_run_status as enum ('pending', 'in_progress', 'submitted', 'missed');

create table checklist_templates (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  kind checklist_kind not null,
  -- Empty when the kind alone names the checklist.
  name text not null,
  weekdays smallint[] not null,
  items jsonb not null,
  -- Runs exist for the matching dates up to and including this one.
  last_generated_date date not null,
  created_at timestamptz not null,
  archived_at timestamptz,
  unique (workspace_id, id),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade
);
create index on checklist_templates (site_id) where archived_at is null;

create table checklist_runs (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null,
  template_id uuid not null,
  date date not null,
  -- site_id, kind, name and items are a snapshot of the template.
  site_id uuid not null,
  kind checklist_kind not null,
  name text not null,
  items jsonb not null,
  status checklist_run_status not null default 'pending',
  submitter_id uuid,
  submitted_at timestamptz,
  submission_received_at timestamptz,
  unique (template_id, date),
  unique (workspace_id, id),
  check ((status = 'submitted') = (submitted_at is not null)),
  foreign key (workspace_id, template_id) references checklist_templates (workspace_id, id) on delete cascade,
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, submitter_id) references members (workspace_id, id) on delete cascade
);
create index on checklist_runs (site_id, date desc, kind desc, id desc);
create index on checklist_runs (workspace_id, date) where status in ('pending', 'in_progress');

-- A cleared answer keeps its row, so that an older offline answer does not restore it.
create table checklist_answers (
  workspace_id uuid not null,
  run_id uuid not null,
  item_id uuid not null,
  -- A boolean for a tick item, a number for a number item, otherwise JSON null.
  value jsonb not null,
  photo_keys text[] not null,
  is_done boolean not null,
  is_out_of_range boolean not null,
  author_id uuid not null,
  answered_at timestamptz not null,
  received_at timestamptz not null,
  primary key (run_id, item_id),
  foreign key (workspace_id, run_id) references checklist_runs (workspace_id, id) on delete cascade,
  foreign key (workspace_id, author_id) references members (workspace_id, id) on delete cascade
);
