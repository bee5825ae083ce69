import { addStarterItemsEndpoint, listStarterItemsEndpoint } from '@car-wash/domain';
import { defineAccessCase } from './access-case';

export const accessCases = [
  defineAccessCase(listStarterItemsEndpoint, 'site', async ({ manager, site }) => ({
    caller: manager,
    input: { siteId: site.id, businessType: 'express_tunnel', language: 'en' },
  })),
  defineAccessCase(addStarterItemsEndpoint, 'site', async ({ manager, site }) => ({
    caller: manager,
    input: { siteId: site.id, language: 'en', itemKeys: ['lockout_course'] },
  })),
];
