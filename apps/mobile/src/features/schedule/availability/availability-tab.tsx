import { formatShiftHours, getAvailabilityEndpoint, listWeekdayWindows, type WindowTimes } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { HStack, QueryContent, Row, RowGroup, ScrollContent, SendingPill, Skeleton, Text } from '../../../ui';
import { useEndpointQuery, useIsSending } from '../../session';
import { AVAILABILITY_PARTITION_KEY } from './commands';
import { availabilityStrings } from './strings';
import { DAY_MODE_APPEARANCES, getDayMode, useWeekdays } from './weekdays';

function WeekdayRow({ weekday, windows }: { weekday: number; windows: WindowTimes[] }): ReactElement {
  const t = useStrings(availabilityStrings);
  const format = useFormat();
  const mode = getDayMode(windows);
  return (
    <Row
      {...DAY_MODE_APPEARANCES[mode]}
      title={format.formatWeekday(weekday)}
      caption={mode === 'hours' ? windows.map(formatShiftHours).join('\n') : t(mode)}
      onPress={() => router.push(`/availability/${weekday}`)}
    />
  );
}

export function AvailabilityTab(): ReactElement {
  const t = useStrings(availabilityStrings);
  const query = useEndpointQuery(getAvailabilityEndpoint, {});
  const weekdays = useWeekdays();
  const isSending = useIsSending(AVAILABILITY_PARTITION_KEY);

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton rowCount={weekdays.length} />}>
        {({ windows }) => (
          <>
            <HStack wraps justify="space-between">
              <Text variant="caption" color="textMuted">
                {t('explanation')}
              </Text>
              {isSending && <SendingPill />}
            </HStack>
            <RowGroup>
              {weekdays.map((weekday) => (
                <WeekdayRow key={weekday} weekday={weekday} windows={listWeekdayWindows(windows, weekday)} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}
