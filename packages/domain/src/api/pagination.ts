import { z } from 'zod';

export const PAGE_SIZE = 50;

/** Input fields of a paginated query. The cursor is opaque to the app. */
export const pageInputShape = { cursor: z.string().max(500).optional() };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
