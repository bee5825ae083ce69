// Idempotent list operations for `defineUpdate`.

export function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function appendItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.some(({ id }) => id === newItem.id) ? items : [...items, newItem];
}

export function prependItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.some(({ id }) => id === newItem.id) ? items : [newItem, ...items];
}
