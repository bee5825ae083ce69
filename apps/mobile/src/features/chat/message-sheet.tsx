import {
  listMessageReaders,
  messageReportReasonSchema,
  type ChannelMember,
  type ChatMessage,
  type MessageReportReason,
} from '@car-wash/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, Button, ChoiceRow, Row, RowGroup, Section, Sheet, Text, useFeedback } from '../../ui';
import { useRuntime } from '../session';
import { deleteMessageCommand, reportMessageCommand } from './commands';
import { hasSequence } from './message-page';
import { chatStrings } from './strings';

export interface MessageSelection {
  message: ChatMessage;
  view: 'actions' | 'readers' | 'report';
}

interface ViewProps {
  channelId: string;
  message: ChatMessage;
  members: ChannelMember[];
  onSelect: (selection: MessageSelection | null) => void;
}

function ActionsView({ channelId, message, members, onSelect }: ViewProps): ReactElement {
  const t = useStrings(chatStrings);
  const format = useFormat();
  const { system } = useDevice();
  const { outbox, memberId } = useRuntime();
  const { confirm, showSuccess } = useFeedback();
  const isOwn = message.author.id === memberId;

  async function copyText(): Promise<void> {
    await system.copyText(message.text);
    onSelect(null);
    showSuccess(t('copied'));
  }

  async function deleteMessage(): Promise<void> {
    const confirmation = { title: t('deleteTitle'), message: t('deleteDetail'), confirmLabel: t('delete') };
    if (!(await confirm({ ...confirmation, isDestructive: true }))) return;
    const refusedCommand = outbox.store
      .getState()
      .commands.find(({ input, failure }) => failure && input.clientId === message.id);
    if (refusedCommand) outbox.dismiss(refusedCommand.id);
    else outbox.enqueue(deleteMessageCommand, { channelId, messageId: message.id });
    onSelect(null);
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar member={message.author} />}
          title={`${isOwn ? t('you') : message.author.name} · ${format.formatDayAndTime(message.sentAt)}`}
          caption={message.text || t('photoCount', { count: message.photos.length })}
          captionLineCount={2}
        />
      </RowGroup>
      <RowGroup>
        {message.text !== '' && <Row icon={Copy} title={t('copy')} trailing={null} onPress={copyText} />}
        {isOwn && hasSequence(message) && members.length > 1 && (
          <Row icon={CheckCheck} title={t('whoRead')} onPress={() => onSelect({ message, view: 'readers' })} />
        )}
        {isOwn ? (
          <Row icon={Trash} iconTone="danger" title={t('deleteMessage')} trailing={null} onPress={deleteMessage} />
        ) : (
          <Row
            icon={Flag}
            iconTone="danger"
            title={t('report')}
            onPress={() => onSelect({ message, view: 'report' })}
          />
        )}
      </RowGroup>
    </>
  );
}

function MemberSection({ title, members }: { title: string; members: ChannelMember[] }): ReactNode {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {members.map((member) => (
          <Row key={member.id} leading={<Avatar member={member} />} title={member.name} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ReadersView({ message, members }: ViewProps): ReactElement {
  const t = useStrings(chatStrings);
  const readers = listMessageReaders(members, message);
  const otherMembers = members.filter((member) => member.id !== message.author.id && !readers.includes(member));
  return (
    <>
      <MemberSection title={t('readBy', { count: readers.length })} members={readers} />
      <MemberSection title={t('notReadYet')} members={otherMembers} />
    </>
  );
}

function ReportView({ channelId, message, onSelect }: ViewProps): ReactElement {
  const t = useStrings(chatStrings);
  const { system } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const [reason, setReason] = useState<MessageReportReason | null>(null);

  function sendReport(): void {
    if (!reason) return;
    outbox.enqueue(reportMessageCommand, { channelId, messageId: message.id, reportId: system.generateUuid(), reason });
    onSelect(null);
    showSuccess(t('reported'));
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('reportDetail')}
      </Text>
      <RowGroup>
        {messageReportReasonSchema.options.map((option) => (
          <ChoiceRow key={option} title={t(option)} isSelected={option === reason} onPress={() => setReason(option)} />
        ))}
      </RowGroup>
      <Button icon={Flag} label={t('sendReport')} isDisabled={!reason} onPress={sendReport} />
    </>
  );
}

const VIEWS = {
  actions: { titleKey: 'options', View: ActionsView },
  readers: { titleKey: 'whoRead', View: ReadersView },
  report: { titleKey: 'report', View: ReportView },
} as const;

/** One sheet for all views, because iOS cannot present a modal while another one closes. */
export function MessageSheet({ view, ...props }: ViewProps & MessageSelection): ReactElement {
  const t = useStrings(chatStrings);
  const { titleKey, View } = VIEWS[view];
  return (
    <Sheet title={t(titleKey)} onClose={() => props.onSelect(null)}>
      <View {...props} />
    </Sheet>
  );
}
