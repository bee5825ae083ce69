import { addMinutes, isVideoKey, MINUTES_PER_DAY } from '@car-wash/domain';
import { runInTransaction, type OperationContext } from '../../context';
import type { MaintenanceJob } from '../../jobs/job';
import { getThumbnailKey } from '../../media/signed-urls';

/** A phone can hold the write that attaches an upload for this long without having to upload again. */
const UNATTACHED_RETENTION_DAYS = 30;
/** Longer than a download URL's lifetime. */
const DETACHED_RETENTION_DAYS = 1;
const TEMPORARY_RETENTION_DAYS = 1;
const BATCH_SIZE = 200;

function getCutoff(context: OperationContext, retentionDays: number): string {
  return addMinutes(context.now, -retentionDays * MINUTES_PER_DAY);
}

/** Returns the number of deleted files. The row locks keep a concurrent write from attaching one of them. */
async function deleteExpiredBatch(context: OperationContext): Promise<number> {
  const expiredKeys = context.database
    .selectFrom('mediaFiles')
    .select('key')
    .where('attachedToId', 'is', null)
    .where(({ eb, or, and }) =>
      or([
        eb('detachedAt', '<', getCutoff(context, DETACHED_RETENTION_DAYS)),
        and([eb('detachedAt', 'is', null), eb('uploadedAt', '<', getCutoff(context, UNATTACHED_RETENTION_DAYS))]),
      ]),
    )
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const files = await context.database
    .deleteFrom('mediaFiles')
    .where('key', 'in', expiredKeys)
    .returning('key')
    .execute();

  for (const { key } of files) {
    await context.services.fileStore.deleteFile(key);
    if (!isVideoKey(key)) await context.services.fileStore.deleteFile(getThumbnailKey(key));
  }
  return files.length;
}

export const deleteUnusedMediaJob: MaintenanceJob = {
  name: 'delete_unused_media',
  schedule: '40 * * * *',
  async run(context) {
    let deletedCount: number;
    do {
      deletedCount = await runInTransaction(context, deleteExpiredBatch);
    } while (deletedCount >= BATCH_SIZE);
    await context.services.fileStore.deleteTemporaryFiles(getCutoff(context, TEMPORARY_RETENTION_DAYS));
  },
};
