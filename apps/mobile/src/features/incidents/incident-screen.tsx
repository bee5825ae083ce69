import type { Incident, IncidentStatus, IncidentStatusChange } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, HStack, QueryContent, RowGroup, Screen, Section, type TimelineItem } from '../../ui';
import { PhotoGallery } from '../photos';
import { reportStrings, ReportTimeline } from '../reports';
import { useIsManager, useSiteName } from '../session';
import { IncidentCard } from './incident-summary';
import { PersonRow } from './people-field';
import { incidentStrings } from './strings';
import { useIncident } from './use-incident';

const EVENT_APPEARANCES: Record<IncidentStatus, Pick<TimelineItem, 'icon' | 'tone'>> = {
  new: { icon: Send },
  reviewed: { icon: Eye, tone: 'primary' },
  closed: { icon: Check, tone: 'success' },
};

function IncidentFooter({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  const openStatusForm = (status: IncidentStatusChange['status']): void =>
    router.push({ pathname: '/incidents/[incidentId]/status', params: { incidentId: incident.id, status } });

  if (incident.status === 'closed') {
    return <Button variant="neutral" label={t('reopen')} onPress={() => openStatusForm('reviewed')} />;
  }
  const isNew = incident.status === 'new';
  return (
    <HStack wraps align="stretch">
      <Button
        fills
        variant="neutral"
        label={t(isNew ? 'close' : 'addNote')}
        onPress={() => openStatusForm(isNew ? 'closed' : 'reviewed')}
      />
      <Button
        fills
        label={t(isNew ? 'markReviewed' : 'close')}
        onPress={() => openStatusForm(isNew ? 'reviewed' : 'closed')}
      />
    </HStack>
  );
}

function IncidentDetails({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  const tReport = useStrings(reportStrings);
  const events = incident.timeline.map((event) => ({
    ...event,
    ...EVENT_APPEARANCES[event.kind],
    title: t(event.kind === 'new' ? 'reported' : event.kind),
  }));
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
      <QueryContent query={query}>{(incident) => <IncidentDetails incident={incident} />}</QueryContent>
    </Screen>
  );
}
