import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { QueryContent, Screen, Skeleton } from '../../ui';
import { useMembership, useSiteName } from '../session';
import { InspectionEditor } from './inspection-editor';
import { InspectionReport } from './inspection-report';
import { inspectionStrings } from './strings';
import { useInspection } from './use-inspections';

export function InspectionScreen(): ReactElement {
  const t = useStrings(inspectionStrings);
  const { member } = useMembership();
  const getSiteName = useSiteName();
  const query = useInspection(useLocalSearchParams<{ inspectionId: string }>().inspectionId);
  const { data } = query;

  if (data?.status === 'in_progress' && data.inspectorId === member.id)
    return <InspectionEditor key={data.id} inspection={data} />;
  return (
    <Screen
      title={data?.title ?? t('inspection')}
      subtitle={data && getSiteName(data.siteId)}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {(inspection) => <InspectionReport inspection={inspection} />}
      </QueryContent>
    </Screen>
  );
}
