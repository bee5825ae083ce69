create type course_status as enum ('draft', 'published', 'archived');

create table courses (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  status course_status not null,
  title text not null,
  description text not null,
  lessons jsonb not null,
  quiz jsonb not null,
  pass_percent smallint not null check (pass_percent between 1 and 100),
  -- Increases with each save.
  revision integer not null default 1,
  -- Increases when quiz or pass_percent changes.
  quiz_version integer not null default 1,
  first_published_at timestamptz,
  updated_at timestamptz not null,
  unique (workspace_id, id)
);
create index on courses (workspace_id, status, updated_at desc, id desc);

create table enrollments (
  workspace_id uuid not null,
  course_id uuid not null,
  member_id uuid not null,
  is_assigned boolean not null default false,
  due_date date check (is_assigned or due_date is null),
  completed_lesson_ids uuid[] not null default '{}',
  resume_lesson_id uuid,
  resume_seconds integer not null default 0,
  resume_saved_at timestamptz,
  best_score smallint,
  passed_at timestamptz,
  primary key (course_id, member_id),
  foreign key (workspace_id, course_id) references courses (workspace_id, id) on delete cascade,
  foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
);
create index on enrollments (member_id);

create table quiz_attempts (
  id uuid not null,
  course_id uuid not null,
  member_id uuid not null,
  -- The questions and the pass mark that the attempt was graded against.
  quiz jsonb not null,
  pass_percent smallint not null,
  answers integer[] not null,
  submitted_at timestamptz not null,
  primary key (course_id, member_id, id),
  foreign key (course_id, member_id) references enrollments on delete cascade
);
