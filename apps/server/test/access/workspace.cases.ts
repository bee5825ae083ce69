import { getHomeEndpoint, getMembershipEndpoint, listSiteMembersEndpoint, signOutEndpoint } from '@car-wash/domain';
import { defineAccessCase } from './access-case';

export const accessCases = [
  defineAccessCase(signOutEndpoint, 'caller', async ({ staff }) => ({ caller: staff, input: {} })),
  defineAccessCase(getMembershipEndpoint, 'caller', async ({ staff }) => ({ caller: staff, input: {} })),
  defineAccessCase(getHomeEndpoint, 'caller', async ({ staff }) => ({
    caller: staff,
    input: { sections: 'getMembership' },
  })),
  defineAccessCase(listSiteMembersEndpoint, 'site', async ({ staff, site }) => ({
    caller: staff,
    input: { siteId: site.id },
  })),
];
