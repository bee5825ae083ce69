-- The starter items that have been added. A row outlives any edit or archiving of what the item created.
create table starter_content_items (
  workspace_id uuid not null references workspaces on delete cascade,
  -- Null for an item that all sites share.
  site_id uuid,
  item_key text not null,
  unique nulls not distinct (workspace_id, site_id, item_key),
  foreign key (workspace_id, site_id) references sites (workspace_id, id) on delete cascade
);
