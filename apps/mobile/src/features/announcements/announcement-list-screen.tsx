import { listAnnouncementsEndpoint, needsAcknowledgement, type Announcement } from '@car-wash/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import {
  Button,
  Card,
  EmptyState,
  HStack,
  Pill,
  QueryList,
  Screen,
  Segments,
  SendingPill,
  Text,
  Touchable,
  VStack,
} from '../../ui';
import { useEndpointQuery, useIsManager, useIsSending } from '../session';
import { Byline } from './byline';
import { getAnnouncementPartitionKey } from './commands';
import { announcementStrings } from './strings';

const LIST_STATES = ['current', 'archived'] as const;

function AcknowledgementStatus({ announcement }: { announcement: Announcement }): ReactNode {
  const t = useStrings(announcementStrings);
  const isSending = useIsSending(getAnnouncementPartitionKey(announcement.id));
  if (needsAcknowledgement(announcement)) {
    return (
      <HStack>
        <Pill icon={Megaphone} tone="warning" label={t('needsAcknowledgement')} />
      </HStack>
    );
  }
  return (
    announcement.acknowledgedAt !== null && (
      <HStack wraps gap="xs">
        <Pill icon={Check} tone="success" label={t('acknowledged')} />
        {isSending && <SendingPill />}
      </HStack>
    )
  );
}

const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/announcements/${announcement.id}`)}>
      <Card>
        <Byline announcement={announcement} />
        <VStack gap="xs">
          <Text variant="heading">{announcement.title}</Text>
          <Text color="textMuted" numberOfLines={2}>
            {announcement.body.replace(/\s+/g, ' ')}
          </Text>
        </VStack>
        <AcknowledgementStatus announcement={announcement} />
      </Card>
    </Touchable>
  );
});

export function AnnouncementListScreen(): ReactElement {
  const t = useStrings(announcementStrings);
  const isManager = useIsManager();
  const [state, setState] = useState<(typeof LIST_STATES)[number]>('current');
  const query = useEndpointQuery(listAnnouncementsEndpoint, { state });
  const createAction = { label: t('newAnnouncement'), icon: Plus, onPress: () => router.push('/announcements/new') };
  const stateChoices = LIST_STATES.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      title={t('announcements')}
      isScrollable={false}
      toolbar={isManager && <Segments choices={stateChoices} value={state} onChange={setState} />}
      footer={isManager && query.data?.items.length !== 0 && <Button {...createAction} />}
    >
      <QueryList
        query={query}
        layout="cards"
        getItems={({ items }) => items}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        empty={
          state === 'archived' ? (
            <EmptyState icon={Archive} title={t('emptyArchive')} />
          ) : (
            <EmptyState icon={Megaphone} title={t('empty')} action={isManager ? createAction : undefined} />
          )
        }
      />
    </Screen>
  );
}
