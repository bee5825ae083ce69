create type overtime_rule as enum ('weekly', 'california', 'none');
create type time_entry_change_kind as enum ('created', 'edited', 'voided', 'approved', 'reopened');

alter table workspaces
  add column pay_period_week_count smallint not null default 1 check (pay_period_week_count in (1, 2)),
  -- A two-week period starts with the workweek that contains this date.
  add column pay_period_first_date date not null default '2024-01-01',
  add column paid_break_limit_minutes smallint not null default 20 check (paid_break_limit_minutes >= 0),
  add column overtime_rule overtime_rule not null default 'weekly';

-- The pay rules at the first approval or export of a period. A row governs all time from the previous row's end to
-- its own end, so a later change to the workspace moves no entry to another period and changes no figure.
create table pay_rule_snapshots (
  workspace_id uuid not null references workspaces on delete cascade,
  end_date date not null,
  end_at timestamptz not null,
  timezone text not null,
  pay_period_start_day smallint not null,
  pay_period_week_count smallint not null,
  pay_period_first_date date not null,
  paid_break_limit_minutes smallint not null,
  overtime_rule overtime_rule not null,
  primary key (workspace_id, end_date)
);

create table time_entry_changes (
  id bigint generated always as identity primary key,
  workspace_id uuid not null,
  entry_id uuid not null references time_entries on delete cascade,
  editor_id uuid not null,
  kind time_entry_change_kind not null,
  note text not null default '',
  -- The site, times and breaks of the entry. Both are null for a change of status alone.
  old_values jsonb,
  new_values jsonb,
  created_at timestamptz not null,
  foreign key (workspace_id, editor_id) references members (workspace_id, id) on delete cascade
);
create index on time_entry_changes (entry_id);
create index on time_entry_changes (editor_id);

alter table punch_conflicts
  add column resolver_id uuid,
  add column resolution_note text,
  -- True when the punch was resolved without adding or editing an entry.
  add column is_dismissed boolean not null default false,
  add foreign key (workspace_id, resolver_id) references members (workspace_id, id) on delete cascade;
create index on punch_conflicts (member_id, occurred_at) where is_dismissed;

create index on time_entries (workspace_id, clock_in) include (member_id, site_id) where status = 'closed';
create index on time_entries (member_id, clock_in) include (site_id) where status = 'closed';
create index on time_entries (site_id, clock_in) include (member_id, workspace_id) where status = 'closed';
