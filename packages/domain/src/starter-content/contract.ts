import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { createRequiredTextSchema, idSchema, languageSchema } from '../input';

const MAX_STARTER_ITEM_COUNT = 100;

export const businessTypeSchema = z.enum(['express_tunnel', 'detail_shop']);
export type BusinessType = z.infer<typeof businessTypeSchema>;

export const starterCategorySchema = z.enum(['checklists', 'inspections', 'courses', 'equipment']);
export type StarterCategory = z.infer<typeof starterCategorySchema>;

const starterItemSchema = z.object({
  /** The same in every language. */
  key: z.string(),
  category: starterCategorySchema,
  title: z.string(),
  /** The item's checklist items, PM plans, inspection items or lessons. `detail` can be empty. */
  parts: z.array(z.object({ title: z.string(), detail: z.string() })),
  isAdded: z.boolean(),
});
export type StarterItem = z.infer<typeof starterItemSchema>;

export const listStarterItemsEndpoint = defineQuery({
  name: 'listStarterItems',
  summary: 'Lists the starter items of a business type, and whether the site already has each one.',
  path: '/v1/sites/:siteId/starter-items',
  access: 'manager',
  input: z.object({ siteId: idSchema, businessType: businessTypeSchema, language: languageSchema }),
  response: z.object({ items: z.array(starterItemSchema) }),
});

export const addStarterItemsEndpoint = defineCommand({
  name: 'addStarterItems',
  summary: 'Creates editable copies of starter items. An item that was added before is skipped.',
  method: 'POST',
  path: '/v1/sites/:siteId/starter-items',
  access: 'manager',
  input: z.object({
    siteId: idSchema,
    language: languageSchema,
    itemKeys: z.array(createRequiredTextSchema(60)).min(1).max(MAX_STARTER_ITEM_COUNT),
  }),
});
