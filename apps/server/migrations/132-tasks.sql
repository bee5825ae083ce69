create type task_status as enum ('open', 'done', 'cancelled');

create table tasks (
  id uuid primary key,
  workspace_id uuid not null,
  site_id uuid not null,
  title text not null,
  notes text not null,
  assignee_id uuid not null,
  creator_id uuid not null,
  due_at timestamptz not null,
  requires_photo boolean not null,
  status task_status not null default 'open',
  -- Evidence of completion.
  photo_keys text[] not null default '{}',
  -- The member and the device time of the completion or cancellation.
  closer_id uuid,
  closed_at timestamptz,
  close_received_at timestamptz,
  source_inspection_id uuid,
  source_item_id uuid,
  -- Photos of the failed inspection item. The files stay attached to the inspection.
  source_photo_keys text[] not null default '{}',
  created_at timestamptz not null,
  unique (source_inspection_id, source_item_id),
  check ((status = 'open') = (closed_at is null)),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, assignee_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, creator_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, closer_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, source_inspection_id) references inspections (workspace_id, id) on delete cascade
);
create index on tasks (site_id, closed_at, id);
create index on tasks (assignee_id, closed_at, id);
