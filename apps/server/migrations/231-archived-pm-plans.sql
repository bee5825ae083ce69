-- An archived plan is also paused, so the job and its index need no second condition.
alter table pm_plans add column is_archived boolean not null default false;
