import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  addWorkOrderCommentEndpoint,
  assignWorkOrderEndpoint,
  changeWorkOrderStatusEndpoint,
  createAssetEndpoint,
  createPmPlanEndpoint,
  createWorkOrderEndpoint,
  MINUTES_PER_HOUR,
  type MediaEntity,
} from '@car-wash/domain';
import { createDuePmWorkOrdersJob } from '../../apps/server/src/features/equipment/jobs';
import type { TestMember } from '../../apps/server/test/support/factories';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import {
  DEMO_ASSETS,
  DEMO_PM_PLANS,
  DEMO_WORK_ORDERS,
  type DemoAsset,
  type DemoAssetKey,
  type DemoWorkOrder,
} from './equipment-records';
import { EQUIPMENT_ILLUSTRATIONS, type EquipmentIllustration } from './illustrations/equipment';

const STEP_INTERVAL_MINUTES = 23;

async function uploadPhotos(
  demo: DemoContext,
  member: TestMember,
  entity: MediaEntity,
  photo: EquipmentIllustration | undefined,
): Promise<string[]> {
  return photo ? [await createUploadedPhoto(demo.server, member, entity, EQUIPMENT_ILLUSTRATIONS[photo])] : [];
}

async function seedAssets(demo: DemoContext): Promise<Record<DemoAssetKey, string>> {
  const owner = demo.members.olivia;
  const assetIds: Record<string, string> = {};
  for (const [assetKey, [siteKey, name, type, serial, photo]] of Object.entries<DemoAsset>(DEMO_ASSETS)) {
    const assetId = randomUUID();
    const [photoKey = null] = await uploadPhotos(demo, owner, 'asset', photo);
    await owner.call(createAssetEndpoint, { assetId, siteId: demo.sites[siteKey].id, name, type, serial, photoKey });
    assetIds[assetKey] = assetId;
  }
  return assetIds as Record<DemoAssetKey, string>;
}

async function seedWorkOrder(demo: DemoContext, assetId: string, workOrder: DemoWorkOrder): Promise<void> {
  const { priority, title, description } = workOrder;
  const workOrderId = randomUUID();
  const reporter = demo.members[workOrder.reporterKey];
  demo.server.clock.setNow(addMinutes(demo.now, -workOrder.hoursAgo * MINUTES_PER_HOUR));
  const photoKeys = await uploadPhotos(demo, reporter, 'work-order', workOrder.photo);
  await reporter.call(createWorkOrderEndpoint, { workOrderId, assetId, priority, title, description, photoKeys });

  for (const { actorKey, assigneeKey, status, note = '', photo } of workOrder.steps) {
    const actor = demo.members[actorKey];
    demo.server.clock.advanceMinutes(STEP_INTERVAL_MINUTES);
    const ids = { workOrderId, eventId: randomUUID() };
    const content = { note, photoKeys: await uploadPhotos(demo, actor, 'work-order', photo) };
    if (assigneeKey) await actor.call(assignWorkOrderEndpoint, { ...ids, assigneeId: demo.members[assigneeKey].id });
    else if (status) await actor.call(changeWorkOrderStatusEndpoint, { ...ids, ...content, status });
    else await actor.call(addWorkOrderCommentEndpoint, { ...ids, ...content });
  }
}

export async function seedEquipment(demo: DemoContext): Promise<void> {
  const assetIds = await seedAssets(demo);
  for (const workOrder of DEMO_WORK_ORDERS) await seedWorkOrder(demo, assetIds[workOrder.assetKey], workOrder);

  for (const [assetKey, title, everyDays, dueInDays, instructions] of DEMO_PM_PLANS) {
    await demo.members.olivia.call(createPmPlanEndpoint, {
      pmPlanId: randomUUID(),
      assetId: assetIds[assetKey],
      title,
      instructions,
      everyDays,
      nextDue: demo.getDate(dueInDays),
      defaultAssigneeId: demo.members.theo.id,
    });
  }
  demo.server.clock.setNow(demo.getInstant(-2, '00:05'));
  await demo.server.runWorkspaceJob(createDuePmWorkOrdersJob);
}
