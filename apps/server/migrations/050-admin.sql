-- Removes accents and letter case, as matchesSearchText does on the phone.
create function normalize_search_text(value text) returns text
  language sql immutable parallel safe
  return lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g'));

alter table members add column search_name text not null generated always as (normalize_search_text(name)) stored;
create index on members (workspace_id, search_name, id);
