import { getIncidentAction, type Incident, type IncidentAction, type IncidentStatusChange } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import {
  Button,
  HStack,
  QueryContent,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  type Action,
  type TimelineItem,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { reportStrings, ReportTimeline } from '../reports';
import { useIsManager, useSiteName } from '../session';
import { IncidentCard } from './incident-summary';
import { PersonRow } from './people-field';
import { incidentStrings } from './strings';
import { useIncident } from './use-incident';

const EVENT_APPEARANCES: Record<IncidentAction | 'report', Pick<TimelineItem, 'icon' | 'tone'>> = {
  report: { icon: Send },
  review: { icon: Eye, tone: 'primary' },
  note: { icon: MessageSquare },
  close: { icon: Check, tone: 'success' },
  reopen: { icon: RotateCcw, tone: 'primary' },
};

function IncidentFooter({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  const createAction = (status: IncidentStatusChange['status']): Action => ({
    label: t(`${getIncidentAction(incident.status, status)}Action`),
    onPress: () =>
      router.push({ pathname: '/incidents/[incidentId]/status', params: { incidentId: incident.id, status } }),
  });

  if (incident.status === 'closed') return <Button variant="neutral" {...createAction('reviewed')} />;
  const isNew = incident.status === 'new';
  return (
    <HStack wraps align="stretch">
      <Button fills variant="neutral" {...createAction(isNew ? 'closed' : 'reviewed')} />
      <Button fills {...createAction(isNew ? 'reviewed' : 'closed')} />
    </HStack>
  );
}

function IncidentDetails({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  const tReport = useStrings(reportStrings);
  const events = incident.timeline.map((event, index) => {
    const previousEvent = incident.timeline[index - 1];
    const action = previousEvent ? getIncidentAction(previousEvent.kind, event.kind) : 'report';
    return { ...event, ...EVENT_APPEARANCES[action], title: t(`${action}Event`) };
  });
  return (
    <>
      <IncidentCard incident={incident} />
      {incident.people.length > 0 && (
        <Section title={t('people')}>
          <RowGroup>
            {incident.people.map((person, index) => (
              <PersonRow key={index} person={person} />
            ))}
          </RowGroup>
        </Section>
      )}
      {incident.photos.length > 0 && (
        <Section title={tReport('photos')}>
          <PhotoGallery photos={incident.photos} />
        </Section>
      )}
      <ReportTimeline events={events} />
    </>
  );
}

export function IncidentScreen(): ReactElement {
  const t = useStrings(incidentStrings);
  const getSiteName = useSiteName();
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const query = useIncident(incidentId);
  const canManage = useIsManager() && !query.isSending;

  return (
    <Screen
      title={t('incidentReport')}
      subtitle={query.data && getSiteName(query.data.siteId)}
      footer={canManage && query.data && <IncidentFooter incident={query.data} />}
      onRefresh={query.isSending ? undefined : query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
        {(incident) => <IncidentDetails incident={incident} />}
      </QueryContent>
    </Screen>
  );
}
