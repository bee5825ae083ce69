create table media_files (
  key text primary key,
  workspace_id uuid not null,
  uploader_id uuid not null,
  byte_count bigint not null,
  uploaded_at timestamptz not null,
  -- The id of the item that the file belongs to, or null while it is unattached.
  attached_to_id uuid,
  -- When the item released the file. Null for an attached file, and for one that was never attached.
  detached_at timestamptz,
  foreign key (workspace_id, uploader_id) references members (workspace_id, id) on delete cascade
);
create index on media_files (attached_to_id);
