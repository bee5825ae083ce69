import { z } from 'zod';

export const MAX_TEMPLATE_ITEMS = 200;

/** The ordered items of a checklist or inspection template. */
export function createTemplateItemsSchema<ItemSchema extends z.ZodType<{ id: string }>>(
  itemSchema: ItemSchema,
): z.ZodArray<ItemSchema> {
  return z
    .array(itemSchema)
    .min(1, { error: 'items_required' })
    .max(MAX_TEMPLATE_ITEMS)
    .refine((items) => new Set(items.map((item) => item.id)).size === items.length, { error: 'duplicate_item_id' });
}
