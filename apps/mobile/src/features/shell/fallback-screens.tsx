import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { EmptyState, Screen } from '../../ui';
import { shellStrings } from './strings';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useStrings(shellStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  useEffect(() => system.reportError(error), [system, error]);

  return (
    <Screen title="Car Wash Staff" onBack={null}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: tCommon('retry'), onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  const t = useStrings(shellStrings);
  return (
    <Screen title="Car Wash Staff">
      <EmptyState
        icon={Unlink}
        tone="neutral"
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}
        action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
