import {
  formatDateRange,
  getTimeOffEndpoint,
  listOwnTimeOffEndpoint,
  requestTimeOffEndpoint,
  withdrawTimeOffEndpoint,
  type TimeOffRequest,
} from '@car-wash/domain';
import { joinCaption } from '../../../i18n';
import { defineOutboxCommand } from '../../../sync/command';
import { prependItem, updateItem } from '../../../sync/list-updates';
import { timeOffStrings } from './strings';

/** One partition, because a new request can depend on the withdrawal of an overlapping one. */
const TIME_OFF_PARTITION_KEY = 'time-off';

function applyWithdrawal<Request extends TimeOffRequest>(request: Request): Request {
  return request.status === 'pending' ? { ...request, status: 'withdrawn' } : request;
}

export const requestTimeOffCommand = defineOutboxCommand(requestTimeOffEndpoint, {
  getPartitionKey: () => TIME_OFF_PARTITION_KEY,
  invalidates: [getTimeOffEndpoint],
  describe: ({ input }, language) => ({
    title: joinCaption(timeOffStrings.translate(language, input.type), formatDateRange(input, language)),
    content: input.note,
  }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listOwnTimeOffEndpoint, ({ timeOffRequests }, { input: { timeOffId, ...request } }) => ({
      timeOffRequests: prependItem(timeOffRequests, { ...request, id: timeOffId, status: 'pending' as const }),
    })),
  ],
});

export const withdrawTimeOffCommand = defineOutboxCommand(withdrawTimeOffEndpoint, {
  getPartitionKey: () => TIME_OFF_PARTITION_KEY,
  describe: (_command, language) => ({ title: timeOffStrings.translate(language, 'withdraw') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listOwnTimeOffEndpoint, ({ timeOffRequests }, { input }) => ({
      timeOffRequests: updateItem(timeOffRequests, input.timeOffId, applyWithdrawal),
    })),
    defineUpdate(getTimeOffEndpoint, (request, { input }) =>
      request.id === input.timeOffId ? applyWithdrawal(request) : request,
    ),
  ],
});
