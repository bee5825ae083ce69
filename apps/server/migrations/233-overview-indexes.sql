-- A count over all sites excludes these few members, which costs less than joining all the others.
create index on members (id) where joined_at is null or deactivated_at is not null;

-- Holds every column that the training counts read.
drop index enrollments_member_id_idx;
create index on enrollments (member_id) include (course_id, is_assigned, due_date, passed_at);

-- Without it, finding who is clocked in at a site reads the index of all the site's entries.
create index on time_entries (site_id) include (member_id) where status = 'open';
