import {
  addMinutes,
  applyBreakEnd,
  applyBreakStart,
  applyClockOut,
  clockInEndpoint,
  clockOutEndpoint,
  endBreakEndpoint,
  getTimeClockEndpoint,
  MINUTES_PER_DAY,
  startBreakEndpoint,
} from '@car-wash/domain';
import { InvalidInputError } from '../../http/errors';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { listOwnConflicts, listOwnRecentEntries } from './queries';
import { recordClockIn, recordEntryPunch } from './service';

/** Covers the current workweek in any timezone. */
const RECENT_DAY_COUNT = 8;

export const timeClockFeature: ServerFeature = {
  routes: [
    createRoute(getTimeClockEndpoint, async (context) => {
      const start = addMinutes(context.now, -RECENT_DAY_COUNT * MINUTES_PER_DAY);
      return { entries: await listOwnRecentEntries(context, start), conflicts: await listOwnConflicts(context, start) };
    }),

    createRoute(clockInEndpoint, (context, input) => recordClockIn(context, { kind: 'clock_in', ...input })),

    createRoute(startBreakEndpoint, (context, input) =>
      recordEntryPunch(context, { kind: 'start_break', ...input }, (entry) =>
        applyBreakStart(entry, input.breakId, context.occurredAt),
      ),
    ),

    createRoute(endBreakEndpoint, (context, input) =>
      recordEntryPunch(context, { kind: 'end_break', ...input }, (entry) =>
        applyBreakEnd(entry, input.breakId, context.occurredAt),
      ),
    ),

    createRoute(clockOutEndpoint, (context, input) => {
      if (input.leftAt !== undefined && input.leftAt > context.occurredAt) {
        const message = `leftAt=${input.leftAt} is after occurredAt=${context.occurredAt}`;
        throw new InvalidInputError('invalid_input', message, { leftAt: 'time_in_future' });
      }
      return recordEntryPunch(context, { kind: 'clock_out', ...input }, (entry) =>
        applyClockOut(entry, input, context.occurredAt, entry.site),
      );
    }),
  ],
};
