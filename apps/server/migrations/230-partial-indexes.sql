-- Without the predicate, the planner searches this index for open shifts, which reads all of it.
alter table shifts
  drop constraint shifts_no_overlap,
  add constraint shifts_no_overlap
    exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&) where (member_id is not null);

create index on checklist_answers (run_id) where is_out_of_range;
