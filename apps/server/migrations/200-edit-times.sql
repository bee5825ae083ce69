-- The device time of the last edit, so that an older offline edit cannot overwrite it. Null before the first edit.
alter table availabilities add column edited_at timestamptz;

alter table members
  add column phone_edited_at timestamptz,
  add column language_edited_at timestamptz,
  add column photo_edited_at timestamptz;
