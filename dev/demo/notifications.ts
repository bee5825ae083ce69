import { markAllNotificationsReadEndpoint } from '@car-wash/domain';
import type { DemoContext } from './demo-context';

/** The other features create the notifications. Each member last cleared their list yesterday at noon. */
export async function seedNotifications(demo: DemoContext): Promise<void> {
  demo.server.clock.setNow(demo.getInstant(-1, '12:00'));
  await Promise.all(Object.values(demo.members).map((member) => member.call(markAllNotificationsReadEndpoint, {})));
}
