import {
  getSiteChannelName,
  listMessageReportsEndpoint,
  resolveMessageReportEndpoint,
  type MessageReport,
} from '@car-wash/domain';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../device/context';
import { commonStrings, useFormat, useLocale, useStrings } from '../../i18n';
import {
  Avatar,
  Button,
  Card,
  Divider,
  EmptyState,
  HStack,
  Pill,
  QueryList,
  Screen,
  Text,
  useFeedback,
  VStack,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { RoleGuard, useEndpointQuery, useRuntime } from '../session';
import { chatStrings } from './strings';

function ReportActions({ report }: { report: MessageReport }): ReactElement {
  const t = useStrings(chatStrings);
  const tCommon = useStrings(commonStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();
  const buttonProps = { fills: true, size: 'compact', isDisabled: !useIsOnline() } as const;

  async function resolveReport(resolution: 'removed' | 'dismissed'): Promise<void> {
    await writeOnline(resolveMessageReportEndpoint, { reportId: report.id, resolution }, [listMessageReportsEndpoint]);
    showSuccess(t(resolution === 'removed' ? 'messageRemoved' : 'kept'));
  }

  async function removeMessage(): Promise<void> {
    const confirmation = { title: t('removeTitle'), message: t('deleteDetail'), confirmLabel: t('removeMessage') };
    if (await confirm({ ...confirmation, isDestructive: true })) await resolveReport('removed');
  }

  const isDeleted = report.message.deletedBy !== null;
  return (
    <HStack wraps>
      <Button
        {...buttonProps}
        variant="neutral"
        label={t(isDeleted ? 'closeReport' : 'keep')}
        onPress={() => resolveReport('dismissed')}
      />
      {!isDeleted && <Button {...buttonProps} variant="danger" label={tCommon('remove')} onPress={removeMessage} />}
    </HStack>
  );
}

function ReportCard({ report }: { report: MessageReport }): ReactElement {
  const t = useStrings(chatStrings);
  const format = useFormat();
  const { language } = useLocale();
  const { message, channelKind, siteName } = report;
  const channelName =
    channelKind === 'direct' ? t('directChat') : getSiteChannelName(channelKind, siteName ?? '')[language];

  return (
    <Card>
      <HStack wraps>
        <Pill icon={Flag} tone="warning" label={t(report.reason)} />
        {message.deletedBy !== null && <Pill label={t('deletedByAuthor')} />}
      </HStack>
      <HStack gap="md">
        <Avatar member={message.author} />
        <VStack fills gap="none">
          <Text variant="bodyStrong">{message.author.name}</Text>
          <Text variant="caption" color="textMuted">
            {channelName} · {format.formatDayAndTime(message.sentAt)}
          </Text>
        </VStack>
      </HStack>
      {message.text !== '' && <Text selectable>{message.text}</Text>}
      {message.photos.length > 0 && <PhotoGallery photos={message.photos} />}
      <Divider />
      <Text variant="caption" color="textMuted">
        {t('reportedBy', { name: report.reporter.name, time: format.formatDayAndTime(report.createdAt) })}
      </Text>
      <ReportActions report={report} />
    </Card>
  );
}

function ReportList(): ReactElement {
  const t = useStrings(chatStrings);
  const query = useEndpointQuery(listMessageReportsEndpoint, {});
  return (
    <Screen title={t('reports')} isScrollable={false} needsConnection>
      <QueryList
        query={query}
        layout="cards"
        getItems={({ items }) => items}
        renderItem={(report) => <ReportCard key={report.id} report={report} />}
        empty={<EmptyState icon={ShieldCheck} tone="success" title={t('noReports')} message={t('noReportsDetail')} />}
      />
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ReportList />
    </RoleGuard>
  );
}
