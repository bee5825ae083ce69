import { isActiveTimeOff, listOwnTimeOffEndpoint, type TimeOffRequest } from '@car-wash/domain';
import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { EmptyState, QueryList } from '../../../ui';
import { useEndpointQuery } from '../../session';
import { timeOffStrings } from './strings';
import { TimeOffRow } from './time-off-row';

export function TimeOffTab(): ReactElement {
  const t = useStrings(timeOffStrings);
  const today = useFormat().getToday();
  const isUpcoming = (request: TimeOffRequest): boolean => isActiveTimeOff(request) && request.endDate >= today;

  return (
    <QueryList
      query={useEndpointQuery(listOwnTimeOffEndpoint, {})}
      getItems={({ timeOffRequests }) => [
        ...timeOffRequests.filter(isUpcoming).sort((first, second) => first.startDate.localeCompare(second.startDate)),
        ...timeOffRequests.filter((request) => !isUpcoming(request)),
      ]}
      getSectionTitle={(request) => t(isUpcoming(request) ? 'upcoming' : 'past')}
      renderItem={(request) => <TimeOffRow request={request} onPress={() => router.push(`/time-off/${request.id}`)} />}
      empty={<EmptyState icon={TreePalm} title={t('empty')} message={t('emptyDetail')} />}
    />
  );
}
