create table announcements (
  id uuid primary key,
  workspace_id uuid not null,
  author_id uuid not null,
  title text not null,
  body text not null,
  site_ids uuid[] not null check (cardinality(site_ids) > 0),
  roles text[] not null check (cardinality(roles) > 0 and roles <@ '{manager,staff,technician}'),
  is_pinned boolean not null,
  created_at timestamptz not null,
  edited_at timestamptz,
  archived_at timestamptz,
  unique (workspace_id, id),
  foreign key (workspace_id, author_id) references members (workspace_id, id) on delete cascade
);
create index on announcements (workspace_id, is_pinned desc, created_at desc, id desc);
create index on announcements using gin (site_ids);

create table announcement_acknowledgements (
  workspace_id uuid not null,
  announcement_id uuid not null,
  member_id uuid not null,
  acknowledged_at timestamptz not null,
  received_at timestamptz not null,
  primary key (announcement_id, member_id),
  foreign key (workspace_id, announcement_id) references announcements (workspace_id, id) on delete cascade,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
);
create index on announcement_acknowledgements (member_id, announcement_id);
