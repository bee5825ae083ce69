import type { Announcement } from '@car-wash/domain';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, HStack, Pill, Text, useHasLargeText, VStack } from '../../ui';
import { announcementStrings } from './strings';

export function Byline({ announcement }: { announcement: Announcement }): ReactElement {
  const t = useStrings(announcementStrings);
  const { author, createdAt, editedAt, isPinned } = announcement;
  const postedText = useFormat().formatDayAndTime(createdAt);
  const minTextWidth = useHasLargeText() ? '70%' : 0;
  return (
    <HStack wraps gap="md">
      <Avatar member={author} />
      <VStack gap="none" style={{ flexGrow: 1, flexBasis: minTextWidth }}>
        <Text variant="captionStrong" numberOfLines={2}>
          {author.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {editedAt ? `${postedText} · ${t('edited')}` : postedText}
        </Text>
      </VStack>
      {isPinned && <Pill icon={Pin} tone="primary" label={t('pinned')} />}
    </HStack>
  );
}
