create type deletion_request_source as enum ('app', 'web');

-- A member has at most one request. Withdrawing it deletes the row.
create table deletion_requests (
  id uuid primary key,
  workspace_id uuid not null,
  member_id uuid not null unique,
  source deletion_request_source not null,
  requested_at timestamptz not null,
  due_date date not null,
  -- The date on which the owners were last notified.
  notified_date date not null,
  completed_at timestamptz,
  completer_id uuid,
  notice_status mail_status,
  -- The member's e-mail address, from the completion until the notice is sent or abandoned.
  encrypted_notice_email text,
  check (num_nulls(completed_at, completer_id, notice_status) in (0, 3)),
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
  foreign key (workspace_id, completer_id) references members (workspace_id, id) on delete cascade
);
create index on deletion_requests (workspace_id, requested_at, id);

-- The code that confirms a request on the public page.
create table deletion_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null
);

create index on media_files (uploader_id);
