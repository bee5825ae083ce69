import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Notice } from '../../ui';
import { privacyStrings } from './strings';

export function LastOwnerNotice(): ReactElement {
  const t = useStrings(privacyStrings);
  return (
    <Notice
      title={t('onlyOwnerTitle')}
      message={t('onlyOwnerMessage')}
      action={{ label: t('openMembers'), onPress: () => router.push('/admin/members') }}
    />
  );
}
