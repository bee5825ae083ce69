import { randomUUID } from 'node:crypto';
import { cancelTaskEndpoint, completeTaskEndpoint, createTaskEndpoint } from '@car-wash/domain';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';
import { CHEMICAL_DRUMS_SVG, TOWEL_CART_SVG } from './illustrations/floor-work';

interface DemoTask {
  title: string;
  notes?: string;
  assigneeKey: DemoPersonKey;
  siteKey?: DemoSiteKey;
  due: [dayOffset: number, time: string];
  requiresPhoto?: boolean;
  status?: 'done' | 'cancelled';
  evidenceSvg?: string;
}

const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Empty vacuum separators',
    notes: 'Bays 1 to 12. Wear gloves, and bag anything that a customer may come back for.',
    assigneeKey: 'ana',
    due: [0, '11:00'],
    requiresPhoto: true,
  },
  { title: 'Restock towel carts', assigneeKey: 'ana', due: [0, '14:00'] },
  { title: 'Wipe down the menu signs', assigneeKey: 'ana', due: [-1, '15:00'] },
  {
    title: 'Put out the new tire shine signs',
    notes: 'They are in the office, behind the door.',
    assigneeKey: 'ana',
    due: [1, '09:00'],
  },
  { title: 'Pressure wash the entrance pad', assigneeKey: 'ana', due: [2, '07:30'], requiresPhoto: true },
  {
    title: 'Fold and sort the clean towels',
    assigneeKey: 'ana',
    due: [-1, '13:00'],
    requiresPhoto: true,
    status: 'done',
    evidenceSvg: TOWEL_CART_SVG,
  },
  { title: 'Sweep the exit lane', assigneeKey: 'ana', due: [-2, '10:00'], status: 'done' },
  { title: 'Repaint the stop line', assigneeKey: 'ana', due: [-4, '12:00'], status: 'cancelled' },
  { title: 'Refill the prep guns', assigneeKey: 'luis', due: [0, '10:00'] },
  {
    title: 'Count the chemical drums',
    assigneeKey: 'luis',
    due: [-2, '14:00'],
    requiresPhoto: true,
    status: 'done',
    evidenceSvg: CHEMICAL_DRUMS_SVG,
  },
  { title: 'Load receipt paper in both pay stations', assigneeKey: 'kim', due: [-1, '12:00'] },
  { title: 'Add salt to the softener', notes: 'Four bags.', assigneeKey: 'theo', due: [0, '13:00'] },
  { title: 'Limpiar el extractor de alfombras', assigneeKey: 'maria', due: [0, '19:00'], requiresPhoto: true },
  { title: 'Order microfiber towels', assigneeKey: 'dana', due: [0, '16:00'] },
  { title: 'Clear the mat washer drain', assigneeKey: 'devon', siteKey: 'oakStreet', due: [0, '12:00'] },
  { title: 'Replace the worn polishing pads', assigneeKey: 'priya', siteKey: 'oakStreet', due: [1, '15:00'] },
];

export async function seedTasks({ server, members, sites, getInstant }: DemoContext): Promise<void> {
  for (const task of DEMO_TASKS) {
    const { title, notes = '', siteKey = 'riverside', requiresPhoto = false, due, evidenceSvg } = task;
    const manager = siteKey === 'riverside' ? members.dana : members.marcus;
    const assignee = members[task.assigneeKey];
    const taskId = randomUUID();
    const dueAt = getInstant(...due);

    server.clock.setNow(getInstant(Math.min(due[0], 0) - 1, '16:20'));
    const fields = { title, notes, assigneeId: assignee.id, dueAt, requiresPhoto };
    await manager.call(createTaskEndpoint, { taskId, siteId: sites[siteKey].id, ...fields });

    server.clock.setNow(getInstant(due[0], '09:35'));
    if (task.status === 'cancelled') await manager.call(cancelTaskEndpoint, { taskId });
    if (task.status === 'done') {
      const photoKeys = evidenceSvg ? [await createUploadedPhoto(server, assignee, 'task', evidenceSvg)] : [];
      await assignee.call(completeTaskEndpoint, { taskId, photoKeys });
    }
  }
}
