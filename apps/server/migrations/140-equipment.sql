-- Declared from lowest to highest, which is the enum's sort order.
create type work_order_priority as enum ('low', 'normal', 'high', 'urgent');
create type work_order_status as enum ('open', 'in_progress', 'on_hold', 'done');
create type work_order_event_kind as enum ('comment', 'status_change', 'assignment', 'edit');

create table assets (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  name text not null,
  type text not null,
  serial text not null,
  photo_key text,
  archived_at timestamptz,
  unique (workspace_id, site_id, id),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade
);
create index on assets (site_id);

create table pm_plans (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  asset_id uuid not null,
  title text not null,
  instructions text not null,
  every_days integer not null check (every_days > 0),
  next_due date not null,
  default_assignee_id uuid,
  is_paused boolean not null default false,
  unique (asset_id, id),
  foreign key (workspace_id, site_id, asset_id) references assets (workspace_id, site_id, id) on delete cascade,
  foreign key (workspace_id, default_assignee_id) references members (workspace_id, id) on delete cascade
);
create index on pm_plans (site_id);
create index on pm_plans (workspace_id, next_due) where not is_paused;

create table work_orders (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  asset_id uuid not null,
  title text not null,
  description text not null,
  priority work_order_priority not null,
  status work_order_status not null default 'open',
  -- Null when the scheduled job created the work order from a PM plan.
  reporter_id uuid,
  assignee_id uuid,
  photo_keys text[] not null default '{}',
  pm_plan_id uuid,
  -- The plan's next_due at the time the work order was created.
  due_date date,
  created_at timestamptz not null,
  received_at timestamptz not null,
  closed_at timestamptz,
  unique (workspace_id, id),
  foreign key (workspace_id, site_id, asset_id) references assets (workspace_id, site_id, id) on delete cascade,
  foreign key (asset_id, pm_plan_id) references pm_plans (asset_id, id) on delete cascade,
  foreign key (workspace_id, reporter_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, assignee_id) references members (workspace_id, id) on delete cascade,
  check ((status = 'done') = (closed_at is not null))
);
create unique index work_orders_one_open_per_pm_plan on work_orders (pm_plan_id) where closed_at is null;
create index on work_orders (assignee_id) where closed_at is null;
create index on work_orders (site_id, closed_at desc, id desc);
create index on work_orders (asset_id, closed_at desc, id desc);

create table work_order_events (
  work_order_id uuid not null,
  id uuid not null,
  -- The timeline follows the order of arrival, which is the order in which the changes were applied.
  sequence bigint generated always as identity,
  workspace_id uuid not null,
  actor_id uuid not null,
  kind work_order_event_kind not null,
  status work_order_status check ((kind = 'status_change') = (status is not null)),
  assignee_id uuid,
  note text not null default '',
  photo_keys text[] not null default '{}',
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  primary key (work_order_id, id),
  foreign key (workspace_id, work_order_id) references work_orders (workspace_id, id) on delete cascade,
  foreign key (workspace_id, actor_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, assignee_id) references members (workspace_id, id) on delete cascade
);
