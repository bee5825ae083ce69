import {
  DELETION_DUE_DAYS,
  deletionRequestStatusSchema,
  listDeletionRequestsEndpoint,
  type DeletionRequest,
  type DeletionRequestStatus,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, EmptyState, QueryList, Row, Screen, Segments } from '../../ui';
import { RoleGuard, useEndpointQuery } from '../session';
import { RequestPill } from './request-pill';
import { privacyStrings } from './strings';

function RequestRow({ request }: { request: DeletionRequest }): ReactElement {
  const t = useStrings(privacyStrings);
  const { formatDate, getDate } = useFormat();
  const { id, member, requestedAt, completion } = request;
  const caption = completion
    ? t('deletedOn', { date: formatDate(getDate(completion.completedAt), 'full') })
    : t('requestedOn', { date: formatDate(getDate(requestedAt), 'monthDay') });
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={caption}
      onPress={() => router.push(`/admin/deletion-requests/${id}`)}
    >
      {!completion && <RequestPill request={request} />}
    </Row>
  );
}

function RequestListPage(): ReactElement {
  const t = useStrings(privacyStrings);
  const [status, setStatus] = useState<DeletionRequestStatus>('pending');
  const query = useEndpointQuery(listDeletionRequestsEndpoint, { status });
  const choices = deletionRequestStatusSchema.options.map((value) => ({ value, label: t(value) }));
  const emptyText =
    status === 'pending'
      ? { title: t('noPendingTitle'), message: t('noPendingMessage', { days: DELETION_DUE_DAYS }) }
      : { title: t('noCompletedTitle') };

  return (
    <Screen
      title={t('deletionRequests')}
      isScrollable={false}
      toolbar={<Segments choices={choices} value={status} onChange={setStatus} />}
    >
      <QueryList
        query={query}
        getItems={(page) => page.items}
        renderItem={(request) => <RequestRow request={request} />}
        empty={<EmptyState icon={ShieldCheck} {...emptyText} />}
      />
    </Screen>
  );
}

export function RequestListScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <RequestListPage />
    </RoleGuard>
  );
}
