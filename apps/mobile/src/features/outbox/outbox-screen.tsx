import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings, joinCaption, translateErrorCode, useFormat, useLocale, useStrings } from '../../i18n';
import { getCommandDefinition, type Command } from '../../sync/command';
import {
  Button,
  EmptyState,
  HStack,
  Notice,
  QueryList,
  Row,
  Screen,
  SendingPill,
  SPACING,
  Text,
  useFeedback,
  VStack,
} from '../../ui';
import { useRuntime } from '../session';
import { TIME_CLOCK_PARTITION_KEY } from '../time-clock/commands';
import { outboxStrings } from './strings';

function CommandRow({ command }: { command: Command }): ReactElement {
  const t = useStrings(outboxStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { language } = useLocale();
  const { outbox, registry } = useRuntime();
  const { confirm } = useFeedback();
  const { id, failure, photoKeys, occurredAt, commandName } = command;
  const { title, content } = getCommandDefinition(registry, commandName).describe(command, language);
  const photoCount = photoKeys.length > 0 && t('photoCount', { count: photoKeys.length });
  const caption = joinCaption(format.formatDayAndTime(occurredAt), photoCount);

  async function dismissCommand(): Promise<void> {
    const isPunch = command.partitionKey === TIME_CLOCK_PARTITION_KEY;
    const isConfirmed = await confirm({
      title: t(isPunch ? 'dismissPunchTitle' : 'dismissTitle'),
      message: t(isPunch ? 'dismissPunchMessage' : 'dismissMessage'),
      confirmLabel: t('dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.dismiss(id);
  }

  if (!failure)
    return (
      <Row
        icon={CloudUpload}
        title={title}
        caption={content ? `${content}\n${caption}` : caption}
        captionLineCount={3}
        trailing={<SendingPill />}
      />
    );
  return (
    <>
      <Row icon={CircleAlert} iconTone="danger" title={title} caption={caption} />
      <VStack gap="md" style={styles.failure}>
        {content ? <Text selectable>{content}</Text> : null}
        <Notice tone="danger" message={translateErrorCode(language, failure.code)} />
        <HStack wraps>
          <Button fills size="compact" variant="neutral" label={t('dismiss')} onPress={dismissCommand} />
          <Button fills size="compact" label={tCommon('retry')} onPress={() => outbox.retry(id)} />
        </HStack>
      </VStack>
    </>
  );
}

export function OutboxScreen(): ReactElement {
  const t = useStrings(outboxStrings);
  const { outbox, synchronize } = useRuntime();
  const { commands } = useStore(outbox.store);
  const pendingCommands = commands.filter(({ failure }) => !failure);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      hidesFailures
      footer={
        pendingCommands.length > 0 && (
          <Button variant="secondary" icon={CloudUpload} label={t('sendNow')} onPress={synchronize} />
        )
      }
    >
      <QueryList
        query={{ data: commands, error: null, refetch: synchronize }}
        getItems={() => [...commands.filter(({ failure }) => failure), ...pendingCommands]}
        getSectionTitle={({ failure }) => t(failure ? 'failed' : 'waiting')}
        renderItem={(command) => <CommandRow command={command} />}
        empty={<EmptyState icon={CloudCheck} tone="success" title={t('empty')} message={t('emptyDetail')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
