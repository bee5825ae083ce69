import { remindAnnouncementRecipientsEndpoint, type AnnouncementProgress } from '@car-wash/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, HStack, ProgressBar, Text, useFeedback, VStack } from '../../ui';
import { useRuntime } from '../session';
import { announcementStrings } from './strings';

export function getPendingCount({ recipientCount, acknowledgedCount }: AnnouncementProgress): number {
  return recipientCount - acknowledgedCount;
}

export function AcknowledgementProgress({ progress }: { progress: AnnouncementProgress }): ReactElement {
  const label = useStrings(announcementStrings)('progress', progress);
  return (
    <VStack>
      <Text variant="bodyStrong" isTabular>
        {label}
      </Text>
      <HStack>
        <ProgressBar
          label={label}
          fraction={progress.acknowledgedCount / progress.recipientCount}
          color={getPendingCount(progress) === 0 ? 'success' : 'primary'}
        />
      </HStack>
    </VStack>
  );
}

export function RemindButton({ announcementId, count }: { announcementId: string; count: number }): ReactElement {
  const t = useStrings(announcementStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();

  async function sendReminder(): Promise<void> {
    await writeOnline(remindAnnouncementRecipientsEndpoint, { announcementId }, []);
    showSuccess(t('reminded'));
  }

  return <Button icon={BellRing} label={t('remind', { count })} onPress={sendReminder} />;
}
