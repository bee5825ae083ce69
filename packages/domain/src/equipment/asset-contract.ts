import { z } from 'zod';
import { defineCommand, defineQuery, sharedFileSchema } from '../api';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema, nameSchema } from '../input';
import { photoKeySchema, photoSchema } from '../media';
import { pmPlanSchema } from './pm-plan-contract';
import { workOrderSchema } from './work-order-contract';

export const MAX_ASSETS_PER_SITE = 500;

export const assetFieldsSchema = z.object({
  name: nameSchema,
  type: createRequiredTextSchema(60),
  serial: createTextSchema(60),
  photoKey: photoKeySchema.nullable(),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

export const assetSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: z.string(),
  type: z.string(),
  serial: z.string(),
  photo: photoSchema.nullable(),
  isArchived: z.boolean(),
  /** When the latest work order was closed. */
  lastServicedAt: instantSchema.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

/** Assets with their plans and open work orders: what the equipment screens need while offline. */
export const equipmentSchema = z.object({
  assets: z.array(assetSchema),
  pmPlans: z.array(pmPlanSchema),
  workOrders: z.array(workOrderSchema),
});
export type Equipment = z.infer<typeof equipmentSchema>;

const assetIdSchema = z.object({ assetId: idSchema });

export const getSiteEquipmentEndpoint = defineQuery({
  name: 'getSiteEquipment',
  summary: 'Returns the assets of a site, archived ones included, with their PM plans and open work orders.',
  path: '/v1/sites/:siteId/equipment',
  access: 'staff',
  input: z.object({ siteId: idSchema }),
  response: equipmentSchema,
});

export const getAssetEquipmentEndpoint = defineQuery({
  name: 'getAssetEquipment',
  summary: 'Returns one asset with its PM plans and open work orders.',
  path: '/v1/assets/:assetId',
  access: 'staff',
  input: assetIdSchema,
  response: equipmentSchema,
});

export const getAssetLabelsEndpoint = defineQuery({
  name: 'getAssetLabels',
  summary: 'Returns a PDF of QR labels for the active assets of a site, or for `assetId` alone.',
  path: '/v1/sites/:siteId/asset-labels',
  access: 'manager',
  input: z.object({ siteId: idSchema, assetId: idSchema.optional() }),
  response: sharedFileSchema,
});

export const createAssetEndpoint = defineCommand({
  name: 'createAsset',
  summary: 'Adds an asset to a site.',
  method: 'POST',
  path: '/v1/sites/:siteId/assets',
  access: 'manager',
  input: assetIdSchema.extend({ siteId: idSchema, ...assetFieldsSchema.shape }),
});

export const updateAssetEndpoint = defineCommand({
  name: 'updateAsset',
  summary: 'Edits an asset.',
  method: 'PUT',
  path: '/v1/assets/:assetId',
  access: 'manager',
  input: assetIdSchema.extend(assetFieldsSchema.shape),
});

export const setAssetArchivedEndpoint = defineCommand({
  name: 'setAssetArchived',
  summary: 'Archives or restores an asset. The PM plans of an archived asset create no work orders.',
  method: 'PUT',
  path: '/v1/assets/:assetId/archived',
  access: 'manager',
  input: assetIdSchema.extend({ isArchived: z.boolean() }),
});
