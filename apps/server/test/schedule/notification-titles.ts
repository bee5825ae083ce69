import { listNotifications } from '../support/factories';

export async function listNotificationTitles(server, member) {
  return (await listNotifications(server, member)).map(({ title }) => title);
}
