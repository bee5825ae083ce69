import { formatShiftHours, formatWeekday, getAvailabilityEndpoint, setAvailabilityEndpoint } from '@car-wash/domain';
import { defineOutboxCommand } from '../../../sync/command';
import { availabilityStrings } from './strings';

export const AVAILABILITY_PARTITION_KEY = 'availability';

export const setAvailabilityCommand = defineOutboxCommand(setAvailabilityEndpoint, {
  getPartitionKey: () => AVAILABILITY_PARTITION_KEY,
  describe: ({ input }, language) => ({
    title: availabilityStrings.translate(language, 'title'),
    content: input.windows
      .map((window) => `${formatWeekday(window.weekday, 'shortWeekday', language)} ${formatShiftHours(window)}`)
      .join('\n'),
  }),
  getUpdates: (defineUpdate) => [defineUpdate(getAvailabilityEndpoint, (_response, { input }) => input)],
});
