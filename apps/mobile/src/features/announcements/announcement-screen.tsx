import {
  getAnnouncementProgressEndpoint,
  needsAcknowledgement,
  setAnnouncementArchivedEndpoint,
  type Announcement,
} from '@car-wash/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  Button,
  Card,
  LinkedText,
  Notice,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Section,
  SendingPill,
  Skeleton,
  Text,
  useFeedback,
} from '../../ui';
import { useEndpointQuery, useIsManager, useIsSending, useRuntime } from '../session';
import { useSitesText } from './audience-fields';
import { Byline } from './byline';
import { acknowledgeAnnouncementCommand, getAnnouncementPartitionKey } from './commands';
import { AcknowledgementProgress } from './progress';
import { announcementStrings } from './strings';
import { ANNOUNCEMENT_QUERIES, useAnnouncement } from './use-announcement';

interface AnnouncementProps {
  announcement: Announcement;
}

function AcknowledgeButton({ announcement: { id, title } }: AnnouncementProps): ReactElement {
  const t = useStrings(announcementStrings);
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();

  function acknowledgeAnnouncement(): void {
    outbox.enqueue(acknowledgeAnnouncementCommand, { announcementId: id }, { metadata: { title } });
    showSuccess(t('acknowledged'));
  }

  return <Button icon={Check} label={t('acknowledge')} onPress={acknowledgeAnnouncement} />;
}

function ArchiveButton({ announcement: { id, isArchived } }: AnnouncementProps): ReactElement {
  const t = useStrings(announcementStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function toggleArchived(): Promise<void> {
    const confirmation = { title: t('archiveTitle'), message: t('archiveMessage'), confirmLabel: t('archive') };
    if (!isArchived && !(await confirm({ ...confirmation, icon: Archive, isDestructive: true }))) return;
    const input = { announcementId: id, isArchived: !isArchived };
    await writeOnline(setAnnouncementArchivedEndpoint, input, ANNOUNCEMENT_QUERIES);
    showSuccess(t(isArchived ? 'restored' : 'archivedToast'));
  }

  return (
    <Button
      variant="neutral"
      icon={isArchived ? ArchiveRestore : Archive}
      label={t(isArchived ? 'restore' : 'archive')}
      onPress={toggleArchived}
    />
  );
}

function AudienceSection({ announcement: { id, siteIds, roles } }: AnnouncementProps): ReactElement {
  const t = useStrings(announcementStrings);
  const sitesText = useSitesText(siteIds);
  const progress = useEndpointQuery(getAnnouncementProgressEndpoint, { announcementId: id }).data;
  return (
    <Section title={t('acknowledgements')}>
      <Card>
        {progress && <AcknowledgementProgress progress={progress} />}
        <Text variant="caption" color="textMuted">
          {`${roles.map((role) => t(role)).join(', ')} · ${sitesText}`}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          icon={Users}
          label={t('seeWho')}
          onPress={() => router.push(`/announcements/${id}/acknowledgements`)}
        />
      </Card>
    </Section>
  );
}

function AnnouncementContent({ announcement }: AnnouncementProps): ReactElement {
  const t = useStrings(announcementStrings);
  const format = useFormat();
  const isManager = useIsManager();
  const isSending = useIsSending(getAnnouncementPartitionKey(announcement.id));
  return (
    <>
      {announcement.isArchived && <Notice tone="neutral" icon={Archive} message={t('archivedNotice')} />}
      <Card>
        <Byline announcement={announcement} />
        <Text variant="title" role="heading">
          {announcement.title}
        </Text>
        <LinkedText isSelectable text={announcement.body} />
      </Card>
      {announcement.acknowledgedAt !== null && (
        <RowGroup>
          <Row
            icon={Check}
            iconTone="success"
            title={t('youAcknowledged')}
            caption={format.formatDayAndTime(announcement.acknowledgedAt)}
          >
            {isSending && <SendingPill />}
          </Row>
        </RowGroup>
      )}
      {isManager && <AudienceSection announcement={announcement} />}
      {announcement.canEdit && <ArchiveButton announcement={announcement} />}
    </>
  );
}

export function AnnouncementScreen(): ReactElement {
  const t = useStrings(announcementStrings);
  const tCommon = useStrings(commonStrings);
  const { synchronize } = useRuntime();
  const query = useAnnouncement();
  const announcement = query.data;
  return (
    <Screen
      title={t('announcement')}
      onRefresh={synchronize}
      actions={[
        announcement?.canEdit && {
          icon: Pencil,
          label: tCommon('edit'),
          onPress: () => router.push(`/announcements/${announcement.id}/edit`),
        },
      ]}
      footer={announcement && needsAcknowledgement(announcement) && <AcknowledgeButton announcement={announcement} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={1} />}>
        {(data) => <AnnouncementContent announcement={data} />}
      </QueryContent>
    </Screen>
  );
}
