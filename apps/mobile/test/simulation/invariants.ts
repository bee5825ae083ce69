import { expect, vi } from 'vitest';
import { getThumbnailKey } from '../../../server/src/media/signed-urls';
import { listVisibleQueries } from './team';

// Each invariant compares the journal of one actor with the database or with the phone.

/** Covers a request timeout and the longest retry delay. */
const CONVERGENCE_OPTIONS = { timeout: 75_000, interval: 250 };

const listCommands = ({ journal }, ...names) => journal.filter(({ commandName }) => names.includes(commandName));
const listAcceptedCommands = ({ journal }) => journal.filter((command) => !command.expectedFailureCode);

function listOwnRows(server, { member }, table, memberColumn, orderColumn) {
  const query = server.database.selectFrom(table).selectAll().where(memberColumn, '=', member.id);
  return query.orderBy(orderColumn).execute();
}

function getExpectedTimeEntries(actor) {
  const findPunchTime = (commandName, entryId) =>
    listCommands(actor, commandName).find(({ input }) => input.entryId === entryId)?.occurredAt ?? null;
  return listCommands(actor, 'clockIn').map(({ input: { entryId }, occurredAt }) => {
    const start = findPunchTime('startBreak', entryId);
    const breaks = start ? [{ start, end: findPunchTime('endBreak', entryId) }] : [];
    return { id: entryId, clockIn: occurredAt, clockOut: findPunchTime('clockOut', entryId), breaks };
  });
}

/** Two responses with the same content differ in their signed URLs, and in the order of channels. */
function normalizeResponse(response) {
  function normalizeField(name, value) {
    if (name === 'url' || name === 'thumbnailUrl') return undefined;
    return name === 'channels' ? value.toSorted((a, b) => a.id.localeCompare(b.id)) : value;
  }
  return JSON.parse(JSON.stringify(response, normalizeField));
}

export const INVARIANTS = {
  async 'exactly the refused commands stay in the outbox, with their failure'(_server, { phone, journal }) {
    const refusedCommands = journal.filter((command) => command.expectedFailureCode);

    expect(phone.getCommands().map(({ id, failure }) => [id, failure.code])).toEqual(
      refusedCommands.map(({ id, expectedFailureCode }) => [id, expectedFailureCode]),
    );
  },

  async 'each accepted command is committed after its predecessor in the partition'(server, actor) {
    const records = await listOwnRows(server, actor, 'idempotencyRecords', 'memberId', 'receivedAt');
    const receiveTimes = new Map(records.map((record) => [record.idempotencyKey, record.receivedAt]));
    const lastReceiveTimes = new Map();

    for (const { id, partitionKey } of listAcceptedCommands(actor)) {
      const isInOrder = receiveTimes.get(id) >= (lastReceiveTimes.get(partitionKey) ?? '');
      expect(isInOrder, `commandId=${id} in partitionKey=${partitionKey}`).toBe(true);
      lastReceiveTimes.set(partitionKey, receiveTimes.get(id));
    }
  },

  async 'each time entry holds the device times of its punches'(server, actor) {
    const entries = await listOwnRows(server, actor, 'timeEntries', 'memberId', 'clockIn');

    expect(entries).toMatchObject(getExpectedTimeEntries(actor));
  },

  async 'no punch is stored again as a conflict'(server, actor) {
    const conflicts = await listOwnRows(server, actor, 'punchConflicts', 'memberId', 'occurredAt');

    expect(conflicts.map(({ kind, reason }) => `${kind}: ${reason}`)).toEqual([]);
  },

  async 'each message is stored once, in order'(server, actor) {
    const messages = await listOwnRows(server, actor, 'messages', 'authorId', 'sequence');

    expect(messages).toMatchObject(
      listCommands(actor, 'sendMessage').map(({ input, photoKeys }) => ({ id: input.clientId, photoKeys })),
    );
  },

  async 'each incident is stored once'(server, actor) {
    const incidents = await listOwnRows(server, actor, 'incidents', 'reporterId', 'createdAt');

    expect(incidents).toMatchObject(
      listCommands(actor, 'reportIncident').map(({ input, photoKeys }) => ({ id: input.incidentId, photoKeys })),
    );
  },

  async 'each work order event is stored once'(server, actor) {
    const events = await listOwnRows(server, actor, 'workOrderEvents', 'actorId', 'occurredAt');
    const commands = listCommands(actor, 'addWorkOrderComment', 'changeWorkOrderStatus');

    expect(events).toMatchObject(commands.map(({ input, photoKeys }) => ({ id: input.eventId, photoKeys })));
  },

  async 'each task has the state of its last command'(server, actor) {
    const tasks = await listOwnRows(server, actor, 'tasks', 'creatorId', 'dueAt');
    const commands = listCommands(actor, 'createTask', 'updateTask', 'completeTask');
    const lastStates = new Map(commands.map(({ metadata: { id, title, status } }) => [id, { id, title, status }]));

    expect(tasks).toMatchObject([...lastStates.values()]);
  },

  async 'each photo is attached, and on disk with its thumbnail'(server, actor) {
    const files = await listOwnRows(server, actor, 'mediaFiles', 'uploaderId', 'key');
    const attachedKeys = files.filter((file) => file.attachedToId !== null).map((file) => file.key);

    expect(attachedKeys.sort()).toEqual(actor.journal.flatMap((command) => command.photoKeys).sort());
    for (const key of [...attachedKeys, ...attachedKeys.map(getThumbnailKey)]) {
      expect(await server.services.fileStore.getByteCount(key), key).toBeGreaterThan(0);
    }
  },

  async 'each visible query shows what the server has'(_server, actor) {
    for (const [endpoint, input] of listVisibleQueries(actor)) {
      const response = normalizeResponse(await actor.member.call(endpoint, input));
      await vi.waitFor(() => {
        const cached = normalizeResponse(
          actor.phone.getRuntime().cache.queryClient.getQueryData([endpoint.name, input]),
        );
        if (!response.items) return expect(cached, endpoint.name).toEqual(response);
        // A phone can hold more than the first page.
        expect(cached.items.slice(0, response.nextCursor ? response.items.length : undefined)).toEqual(response.items);
      }, CONVERGENCE_OPTIONS);
    }
  },
};
