import {
  DELETION_DUE_DAYS,
  getPrivacyDetailsEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionRequestEndpoint,
  type PrivacyDetails,
} from '@car-wash/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Button, Introduction, QueryContent, Screen, useFeedback } from '../../ui';
import { useEndpointQuery, useMembership, useRuntime } from '../session';
import { DeletionScope } from './deletion-scope';
import { LastOwnerNotice } from './last-owner-notice';
import { privacyStrings } from './strings';

function RequestButton(): ReactElement {
  const t = useStrings(privacyStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function requestDeletion(): Promise<void> {
    const question = { title: t('requestTitle'), message: t('requestMessage'), confirmLabel: t('requestDeletion') };
    if (!(await confirm({ ...question, icon: UserRoundX, isDestructive: true }))) return;
    await writeOnline(requestDeletionEndpoint, {}, [getPrivacyDetailsEndpoint]);
    showSuccess(t('requestSent'));
  }

  return <Button variant="danger" icon={UserRoundX} label={t('requestDeletion')} onPress={requestDeletion} />;
}

function WithdrawButton(): ReactElement {
  const t = useStrings(privacyStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();

  async function withdrawRequest(): Promise<void> {
    await writeOnline(withdrawDeletionRequestEndpoint, {}, [getPrivacyDetailsEndpoint]);
    showSuccess(t('withdrawn'));
  }

  return <Button variant="secondary" icon={Undo2} label={t('withdraw')} onPress={withdrawRequest} />;
}

function DeletionExplanation({ contacts, deletionRequest }: PrivacyDetails): ReactElement {
  const t = useStrings(privacyStrings);
  const { formatDate, getDate } = useFormat();
  const { member, workspace } = useMembership();
  const business = workspace.name;
  const isLastOwner = contacts.length === 1 && contacts[0]?.id === member.id;
  return (
    <>
      {deletionRequest ? (
        <Introduction
          icon={Hourglass}
          title={t('pendingTitle', { date: formatDate(getDate(deletionRequest.requestedAt), 'monthDay') })}
          message={t('pendingMessage', { business, date: formatDate(deletionRequest.dueDate, 'monthDay') })}
        />
      ) : (
        <Introduction icon={UserRoundX} message={t('deleteIntroduction', { business, days: DELETION_DUE_DAYS })} />
      )}
      {isLastOwner && <LastOwnerNotice />}
      <DeletionScope />
    </>
  );
}

export function DeleteDataScreen(): ReactElement {
  const t = useStrings(privacyStrings);
  const query = useEndpointQuery(getPrivacyDetailsEndpoint, {});
  const footer = query.data && (query.data.deletionRequest ? <WithdrawButton /> : <RequestButton />);
  return (
    <Screen title={t('deleteMyData')} needsConnection footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query}>{(details) => <DeletionExplanation {...details} />}</QueryContent>
    </Screen>
  );
}
