import {
  completeDeletionRequestEndpoint,
  deactivateMemberEndpoint,
  listDeletionRequestsEndpoint,
  requestDeletionEndpoint,
} from '@car-wash/domain';
import { createTestMember } from '../../apps/server/test/support/factories';
import type { DemoContext } from './demo-context';
import { getDemoEmail } from './demo-team';

/** Adds a member who requested deletion on their last day of work. */
async function seedRequest(demo: DemoContext, personKey: string, name: string, dayOffset: number): Promise<void> {
  const { server, workspace, sites, members } = demo;
  const options = { name, email: getDemoEmail(personKey), sites: [sites.oakStreet] };
  const member = await createTestMember(server, workspace.id, options);
  server.clock.setNow(demo.getInstant(dayOffset, '16:40'));
  await member.call(requestDeletionEndpoint, {});
  await members.olivia.call(deactivateMemberEndpoint, { memberId: member.id });
}

export async function seedPrivacy(demo: DemoContext): Promise<void> {
  const { olivia } = demo.members;
  await seedRequest(demo, 'wes', 'Wes Holloway', -48);
  demo.server.clock.setNow(demo.getInstant(-41, '09:15'));
  const { items: requests } = await olivia.call(listDeletionRequestsEndpoint, { status: 'pending' });
  for (const { id } of requests) await olivia.call(completeDeletionRequestEndpoint, { requestId: id });

  await seedRequest(demo, 'brianna', 'Brianna Cole', -25);
  await seedRequest(demo, 'hector', 'Héctor Salinas', -3);
}
