create table notifications (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null,
  member_id uuid not null,
  kind text not null,
  ref_type text not null,
  ref_id text not null,
  title text not null,
  -- A notification replaces the member's earlier one with the same group_key.
  group_key text,
  read_at timestamptz,
  created_at timestamptz not null,
  unique (member_id, group_key),
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
);
create index on notifications (member_id, created_at desc, id desc);
