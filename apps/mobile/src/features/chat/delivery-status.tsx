import { listMessageReaders, type ChannelMember, type ChatMessage } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { commonStrings, translateErrorCode, useLocale, useStrings } from '../../i18n';
import { HStack, Icon, SPACING, Text, TextButton, Touchable, useFeedback, VStack, type IconComponent } from '../../ui';
import { useRuntime } from '../session';
import { hasSequence } from './message-page';
import { chatStrings } from './strings';

function StatusLabel({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
  return (
    <HStack gap="xs">
      <Icon icon={icon} size={14} color="textMuted" />
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </HStack>
  );
}

export function SendingStatus(): ReactElement {
  return <StatusLabel icon={Clock} label={useStrings(commonStrings)('sending')} />;
}

interface ReadStatusProps {
  message: ChatMessage;
  members: ChannelMember[];
  isDirect: boolean;
  onShowReaders: () => void;
}

export function ReadStatus({ message, members, isDirect, onShowReaders }: ReadStatusProps): ReactElement {
  const t = useStrings(chatStrings);
  const readerCount = hasSequence(message) ? listMessageReaders(members, message).length : 0;
  if (readerCount === 0) return <StatusLabel icon={Check} label={t('sent')} />;
  if (isDirect) return <StatusLabel icon={CheckCheck} label={t('read')} />;
  return (
    <Touchable hitSlop={SPACING.lg} onPress={onShowReaders}>
      <StatusLabel icon={CheckCheck} label={t('readBy', { count: readerCount })} />
    </Touchable>
  );
}

export function RefusalStatus({ commandId, errorCode }: { commandId: string; errorCode: string }): ReactElement {
  const t = useStrings(chatStrings);
  const tCommon = useStrings(commonStrings);
  const { language } = useLocale();
  const { outbox } = useRuntime();
  const { confirm } = useFeedback();

  async function discardMessage(): Promise<void> {
    const confirmation = { title: t('deleteTitle'), message: t('discardMessage'), confirmLabel: t('deleteMessage') };
    if (await confirm({ ...confirmation, isDestructive: true })) outbox.dismiss(commandId);
  }

  return (
    <VStack gap="none" align="flex-end">
      <Text role="alert" variant="captionStrong" color="danger" style={{ textAlign: 'right' }}>
        {t('notSent', { reason: translateErrorCode(language, errorCode) })}
      </Text>
      <HStack gap="xxl">
        <TextButton label={t('delete')} color="textMuted" onPress={discardMessage} />
        <TextButton label={tCommon('retry')} onPress={() => outbox.retry(commandId)} />
      </HStack>
    </VStack>
  );
}
