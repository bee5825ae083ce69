import { randomUUID } from 'node:crypto';
import {
  deactivateMemberEndpoint,
  inviteMemberEndpoint,
  listManagedMembersEndpoint,
  updateMemberEndpoint,
  type Language,
} from '@car-wash/domain';
import { createTestMember } from '../../apps/server/test/support/factories';
import type { DemoContext } from './demo-context';
import { getDemoEmail, type DemoSiteKey } from './demo-team';

interface DemoInvite {
  personKey: string;
  name: string;
  siteKey: DemoSiteKey;
  language: Language;
  dayOffset: number;
}

/** The first invite is past its expiry, so that the owner has one to resend. */
const DEMO_INVITES: DemoInvite[] = [
  { personKey: 'caleb', name: 'Caleb Foster', siteKey: 'oakStreet', language: 'en', dayOffset: -9 },
  { personKey: 'noemi', name: 'Noemí Vargas', siteKey: 'riverside', language: 'es', dayOffset: -1 },
];

async function seedInvite(demo: DemoContext, invite: DemoInvite): Promise<void> {
  demo.server.clock.setNow(demo.getInstant(invite.dayOffset, '10:20'));
  await demo.members.olivia.call(inviteMemberEndpoint, {
    memberId: randomUUID(),
    email: getDemoEmail(invite.personKey),
    name: invite.name,
    language: invite.language,
    role: 'staff',
    siteIds: [demo.sites[invite.siteKey].id],
    isTechnician: false,
    phone: '',
    payrollId: '',
  });
}

async function seedFormerMember(demo: DemoContext): Promise<void> {
  const { server, workspace, sites, members } = demo;
  const options = { name: 'Tyler Brooks', email: getDemoEmail('tyler'), sites: [sites.riverside] };
  const formerMember = await createTestMember(server, workspace.id, options);
  server.clock.setNow(demo.getInstant(-20, '17:05'));
  await members.olivia.call(deactivateMemberEndpoint, { memberId: formerMember.id });
}

async function seedPayrollIds({ members: { olivia } }: DemoContext): Promise<void> {
  const { items } = await olivia.call(listManagedMembersEndpoint, {});
  for (const [index, member] of items.entries()) {
    await olivia.call(updateMemberEndpoint, { ...member, memberId: member.id, payrollId: `BW-${101 + index}` });
  }
}

export async function seedAdmin(demo: DemoContext): Promise<void> {
  await seedPayrollIds(demo);
  await seedFormerMember(demo);
  for (const invite of DEMO_INVITES) await seedInvite(demo, invite);
}
