import { formatShiftHours, getAvailabilityEndpoint, listWeekdayWindows, type WindowTimes } from '@car-wash/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { HStack, QueryContent, Row, RowGroup, ScrollContent, SendingPill, Skeleton, Text } from '../../../ui';
import { useEndpointQuery, useIsSending } from '../../session';
import { AVAILABILITY_PARTITION_KEY } from './commands';
import { availabilityStrings } from './strings';
import { getDayMode, useWeekdays } from './weekdays';

const MODE_APPEARANCES = {
  allDay: { icon: Check, iconTone: 'success' },
  hours: { icon: Clock, iconTone: 'primary' },
  unavailable: { icon: X, iconTone: 'neutral' },
} as const;

function WeekdayRow({ weekday, windows }: { weekday: number; windows: WindowTimes[] }): ReactElement {
  const t = useStrings(availabilityStrings);
  const format = useFormat();
  const mode = getDayMode(windows);
  return (
    <Row
      {...MODE_APPEARANCES[mode]}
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
            <HStack justify="space-between">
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
