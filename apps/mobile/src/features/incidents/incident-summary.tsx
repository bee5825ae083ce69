import type { Incident, IncidentStatus, IncidentType } from '@car-wash/domain';
import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Construction from 'lucide-react-native/icons/construction';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import {
  Card,
  HStack,
  IconTile,
  Pill,
  Row,
  SendingPill,
  SUMMARY_PICTURE_SIZE,
  SummaryHeading,
  Text,
  type IconComponent,
  type Tone,
} from '../../ui';
import { ReportDateline } from '../reports';
import { useIsSending } from '../session';
import { getIncidentPartitionKey } from './commands';
import { incidentStrings } from './strings';

export const INCIDENT_TYPE_ICONS: Record<IncidentType, IconComponent> = {
  injury: BriefcaseMedical,
  property: Construction,
  customer: UserRound,
};

const STATUS_TONES: Record<IncidentStatus, Tone> = { new: 'warning', reviewed: 'primary', closed: 'neutral' };

function getIconTone({ type, status }: Incident): Tone {
  if (status === 'closed') return 'neutral';
  return type === 'injury' ? 'danger' : 'primary';
}

function IncidentStatusPill({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  if (useIsSending(getIncidentPartitionKey(incident.id))) return <SendingPill />;
  return <Pill tone={STATUS_TONES[incident.status]} label={t(incident.status)} />;
}

export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const t = useStrings(incidentStrings);
  return (
    <Row
      icon={INCIDENT_TYPE_ICONS[incident.type]}
      iconTone={getIconTone(incident)}
      title={t(`${incident.type}Title`)}
      caption={incident.description}
      captionLineCount={2}
      trailing={null}
      onPress={() => router.push(`/incidents/${incident.id}`)}
    >
      <IncidentStatusPill incident={incident} />
      <ReportDateline instant={incident.occurredAt} siteId={incident.siteId} />
    </Row>
  );
}

interface IncidentCardProps {
  incident: Incident;
  /** Truncates the description, above a form. */
  descriptionLineCount?: number;
}

export function IncidentCard({ incident, descriptionLineCount }: IncidentCardProps): ReactElement {
  const t = useStrings(incidentStrings);
  const format = useFormat();
  return (
    <Card>
      <SummaryHeading
        picture={
          <IconTile
            icon={INCIDENT_TYPE_ICONS[incident.type]}
            tone={getIconTone(incident)}
            size={SUMMARY_PICTURE_SIZE}
          />
        }
        title={t(`${incident.type}Title`)}
        caption={format.formatDayAndTime(incident.occurredAt)}
      />
      <Text numberOfLines={descriptionLineCount}>{incident.description}</Text>
      <HStack>
        <IncidentStatusPill incident={incident} />
      </HStack>
    </Card>
  );
}
