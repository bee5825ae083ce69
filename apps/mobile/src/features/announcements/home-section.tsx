import { listUnacknowledgedAnnouncementsEndpoint, needsAcknowledgement } from '@car-wash/domain';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Row, RowGroup } from '../../ui';
import { useEndpointQuery } from '../session';
import { announcementStrings } from './strings';

const MAX_ROW_COUNT = 3;

export function AnnouncementsSection(): ReactNode {
  const t = useStrings(announcementStrings);
  const { data } = useEndpointQuery(listUnacknowledgedAnnouncementsEndpoint, {});
  const announcements = data?.announcements.filter(needsAcknowledgement) ?? [];
  if (announcements.length === 0) return null;

  return (
    <RowGroup>
      {announcements.slice(0, MAX_ROW_COUNT).map(({ id, title }) => (
        <Row
          key={id}
          icon={Megaphone}
          iconTone="warning"
          title={title}
          caption={t('pleaseAcknowledge')}
          onPress={() => router.push(`/announcements/${id}`)}
        />
      ))}
      {announcements.length > MAX_ROW_COUNT && (
        <Row icon={Ellipsis} iconTone="neutral" title={t('moreToRead')} onPress={() => router.push('/announcements')} />
      )}
    </RowGroup>
  );
}
