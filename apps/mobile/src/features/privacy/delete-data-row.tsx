import { getPrivacyDetailsEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Row, RowGroup } from '../../ui';
import { useEndpointQuery } from '../session';
import { privacyStrings } from './strings';

/** Links to the deletion screen, and shows the due date of a pending request. */
export function DeleteDataRow(): ReactElement {
  const t = useStrings(privacyStrings);
  const { formatDate } = useFormat();
  const dueDate = useEndpointQuery(getPrivacyDetailsEndpoint, {}).data?.deletionRequest?.dueDate;
  return (
    <RowGroup>
      <Row
        icon={UserRoundX}
        iconTone="danger"
        title={t('deleteMyData')}
        caption={dueDate && t('requestedCaption', { date: formatDate(dueDate, 'monthDay') })}
        onPress={() => router.push('/privacy/delete')}
      />
    </RowGroup>
  );
}
