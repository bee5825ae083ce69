import {
  completeDeletionRequestEndpoint,
  getDeletionRequestEndpoint,
  listDeletionRequestsEndpoint,
  type DeletionRequest,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, Button, Notice, QueryContent, Row, RowGroup, Screen, Skeleton, useFeedback } from '../../ui';
import { RoleGuard, useEndpointQuery, useRuntime } from '../session';
import { DeletionScope } from './deletion-scope';
import { LastOwnerNotice } from './last-owner-notice';
import { RequestPill } from './request-pill';
import { privacyStrings } from './strings';

function CompleteButton({ request }: { request: DeletionRequest }): ReactElement {
  const t = useStrings(privacyStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function completeRequest(): Promise<void> {
    const question = { title: t('completeTitle', { name: request.member.name }), message: t('completeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('completeConfirm'), icon: Trash, isDestructive: true }))) return;
    const queries = [getDeletionRequestEndpoint, listDeletionRequestsEndpoint];
    await writeOnline(completeDeletionRequestEndpoint, { requestId: request.id }, queries);
    showSuccess(t('completedToast'));
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('deleteData')}
      isDisabled={request.isLastOwner}
      onPress={completeRequest}
    />
  );
}

function RequestSummary({ request }: { request: DeletionRequest }): ReactElement {
  const t = useStrings(privacyStrings);
  const { formatDate, formatDayAndTime } = useFormat();
  const { member, source, completion } = request;
  return (
    <RowGroup>
      <Row leading={<Avatar member={member} />} title={member.name}>
        <RequestPill request={request} />
      </Row>
      <Row
        icon={source === 'app' ? Smartphone : Globe}
        iconTone="neutral"
        title={t(`${source}Source`)}
        caption={formatDayAndTime(request.requestedAt)}
      />
      <Row icon={CalendarClock} iconTone="neutral" title={t('dueDate')} caption={formatDate(request.dueDate, 'full')} />
      {completion && (
        <Row
          icon={Check}
          iconTone="success"
          title={t('deletedBy', { name: completion.completerName })}
          caption={formatDayAndTime(completion.completedAt)}
        />
      )}
      {completion && (
        <Row
          icon={Mail}
          iconTone={completion.noticeStatus === 'failed' ? 'warning' : 'neutral'}
          title={t('notice')}
          caption={t(`${completion.noticeStatus}Notice`)}
        />
      )}
    </RowGroup>
  );
}

function RequestPage(): ReactElement {
  const t = useStrings(privacyStrings);
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useEndpointQuery(getDeletionRequestEndpoint, { requestId });
  return (
    <Screen
      title={t('deletionRequest')}
      needsConnection
      footer={query.data?.completion === null && <CompleteButton request={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={4} />}>
        {(request) => (
          <>
            <RequestSummary request={request} />
            {request.isLastOwner && <LastOwnerNotice />}
            {request.isClockedIn && (
              <Notice
                icon={Clock}
                title={t('clockedInTitle')}
                message={t('clockedInMessage')}
                action={{ label: t('openTimesheet'), onPress: () => router.push(`/timesheets/${request.member.id}`) }}
              />
            )}
            <DeletionScope isCompleted={request.completion !== null} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <RequestPage />
    </RoleGuard>
  );
}
