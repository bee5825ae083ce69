import type { Announcement } from '@car-wash/domain';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, HStack, Pill, Text, VStack } from '../../ui';
import { announcementStrings } from './strings';

export function Byline({ announcement }: { announcement: Announcement }): ReactElement {
  const t = useStrings(announcementStrings);
  const { author, createdAt, editedAt, isPinned } = announcement;
  const postedText = useFormat().formatDayAndTime(createdAt);
  return (
    <HStack gap="md">
      <Avatar member={author} />
      <VStack fills gap="none">
        <Text variant="captionStrong">{author.name}</Text>
        <Text variant="caption" color="textMuted">
          {editedAt ? `${postedText} · ${t('edited')}` : postedText}
        </Text>
      </VStack>
      {isPinned && <Pill icon={Pin} tone="primary" label={t('pinned')} />}
    </HStack>
  );
}
