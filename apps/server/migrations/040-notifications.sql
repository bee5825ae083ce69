create type notification_kind as enum (
  'chat', 'announcements', 'schedule', 'approvals', 'time_clock', 'tasks',
  'checklists', 'equipment', 'claims', 'incidents', 'training', 'account'
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null,
  member_id uuid not null,
  kind notification_kind not null,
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
create index on notifications (member_id, created_at desc) where read_at is null;

-- A token belongs to a session, so deleting the session, for any reason, deletes the token.
create table push_tokens (
  id uuid primary key default gen_random_uuid(),
  token text not null unique,
  session_id uuid not null unique references sessions on delete cascade,
  member_id uuid not null references members on delete cascade
);
create index on push_tokens (member_id);

-- The kinds for which a member has switched push off.
create table muted_notification_kinds (
  member_id uuid not null references members on delete cascade,
  kind notification_kind not null,
  primary key (member_id, kind)
);
