import { getAnnouncementProgressEndpoint, listAnnouncementRecipientsEndpoint } from '@car-wash/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, Card, EmptyState, QueryList, Row, Screen, Segments } from '../../ui';
import { RoleGuard, useEndpointQuery, useRuntime } from '../session';
import { AcknowledgementProgress, getPendingCount, RemindButton } from './progress';
import { announcementStrings } from './strings';
import { useAnnouncement, useAnnouncementId } from './use-announcement';

const RECIPIENT_STATES = ['acknowledged', 'pending'] as const;

function Acknowledgements(): ReactElement {
  const t = useStrings(announcementStrings);
  const format = useFormat();
  const { synchronize } = useRuntime();
  const announcementId = useAnnouncementId();
  const announcement = useAnnouncement().data;
  const [state, setState] = useState<(typeof RECIPIENT_STATES)[number]>('acknowledged');
  const progress = useEndpointQuery(getAnnouncementProgressEndpoint, { announcementId }).data;
  const query = useEndpointQuery(listAnnouncementRecipientsEndpoint, { announcementId, state });
  const pendingCount = progress ? getPendingCount(progress) : 0;
  const stateChoices = RECIPIENT_STATES.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      title={t('acknowledgements')}
      subtitle={announcement?.title}
      isScrollable={false}
      toolbar={<Segments choices={stateChoices} value={state} onChange={setState} />}
      footer={
        pendingCount > 0 &&
        !announcement?.isArchived && <RemindButton announcementId={announcementId} count={pendingCount} />
      }
    >
      <QueryList
        query={{ ...query, refetch: synchronize }}
        header={
          progress && (
            <Card>
              <AcknowledgementProgress progress={progress} />
            </Card>
          )
        }
        getItems={({ items }) => items}
        renderItem={(recipient) => (
          <Row
            leading={<Avatar member={recipient} />}
            title={recipient.name}
            caption={recipient.acknowledgedAt ? format.formatDayAndTime(recipient.acknowledgedAt) : undefined}
          />
        )}
        empty={
          state === 'pending' ? (
            <EmptyState icon={CheckCheck} tone="success" title={t('nobodyPending')} />
          ) : (
            <EmptyState icon={Hourglass} title={t('nobodyAcknowledged')} />
          )
        }
      />
    </Screen>
  );
}

export function AcknowledgementsScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <Acknowledgements />
    </RoleGuard>
  );
}
