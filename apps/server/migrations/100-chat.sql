create type channel_kind as enum ('site', 'managers', 'staff', 'technicians', 'direct');
create type message_deleter as enum ('author', 'moderator');
create type message_report_reason as enum ('harassment', 'inappropriate', 'spam', 'other');
create type message_report_status as enum ('open', 'removed', 'dismissed');

-- The members of a site's channel are not stored: they follow from each member's sites and role.
create table channels (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces on delete cascade,
  kind channel_kind not null,
  site_id uuid,
  -- The two participants of a direct channel.
  creator_id uuid,
  recipient_id uuid,
  last_sequence integer not null default 0,
  unique (workspace_id, id),
  unique (site_id, kind),
  check ((kind = 'direct') = (site_id is null)),
  check ((kind = 'direct') = (creator_id is not null and recipient_id is not null)),
  check (creator_id <> recipient_id),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade,
  foreign key (workspace_id, creator_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, recipient_id) references members (workspace_id, id) on delete cascade
);
create unique index channels_direct_pair_key
  on channels (least(creator_id, recipient_id), greatest(creator_id, recipient_id)) where kind = 'direct';
create index on channels (creator_id);
create index on channels (recipient_id);

create table messages (
  -- The clientId that the phone generated.
  id uuid primary key,
  workspace_id uuid not null,
  channel_id uuid not null,
  -- Counts from 1 in each channel, with no gap. A deleted message keeps its row and loses its content.
  sequence integer not null,
  author_id uuid not null,
  text text not null,
  photo_keys text[] not null,
  sent_at timestamptz not null,
  received_at timestamptz not null,
  deleted_by message_deleter,
  unique (channel_id, sequence),
  foreign key (workspace_id, channel_id) references channels (workspace_id, id) on delete cascade,
  foreign key (workspace_id, author_id) references members (workspace_id, id) on delete cascade
);
create index on messages (author_id, channel_id, sequence);
create index on messages (channel_id, sequence) where deleted_by is not null;

-- One member's state in one channel. A missing row means the defaults.
create table channel_states (
  workspace_id uuid not null,
  channel_id uuid not null,
  member_id uuid not null,
  last_read_sequence integer not null default 0,
  -- Messages up to this sequence precede the member's assignment to the site, and do not count as unread.
  joined_sequence integer not null default 0,
  is_muted boolean not null default false,
  -- The member blocks the other participant of this direct channel.
  is_blocked boolean not null default false,
  primary key (channel_id, member_id),
  foreign key (workspace_id, channel_id) references channels (workspace_id, id) on delete cascade,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
);
create index on channel_states (member_id);

create table message_reports (
  id uuid primary key,
  workspace_id uuid not null,
  message_id uuid not null references messages on delete cascade,
  reporter_id uuid not null,
  reason message_report_reason not null,
  -- The sites whose managers moderate the report. Empty means the owners only.
  site_ids uuid[] not null,
  -- A copy of the content, kept while the report is open, so that the author cannot withhold it by deleting.
  message_text text not null,
  photo_keys text[] not null,
  status message_report_status not null default 'open',
  created_at timestamptz not null,
  resolved_by_id uuid,
  resolved_at timestamptz,
  foreign key (workspace_id, reporter_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, resolved_by_id) references members (workspace_id, id) on delete cascade
);
create index on message_reports (message_id);
create unique index on message_reports (message_id, reporter_id) where status = 'open';
create index on message_reports (workspace_id, created_at desc, id desc) where status = 'open';

create function create_site_channels() returns trigger language plpgsql as $$
begin
  insert into channels (workspace_id, site_id, kind)
  select new.workspace_id, new.id, kind from unnest(enum_range(null::channel_kind)) as kind where kind <> 'direct';
  return null;
end $$;
create trigger create_site_channels after insert on sites for each row execute function create_site_channels();

create function record_joined_sequences() returns trigger language plpgsql as $$
begin
  insert into channel_states (workspace_id, channel_id, member_id, joined_sequence)
  select workspace_id, id, new.member_id, last_sequence from channels where site_id = new.site_id
  on conflict do nothing;
  return null;
end $$;
create trigger record_joined_sequences after insert on member_sites
  for each row execute function record_joined_sequences();
