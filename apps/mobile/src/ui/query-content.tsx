import { ApiError } from '@car-wash/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../device/context';
import { commonStrings, describeError, useLocale, useStrings } from '../i18n';
import { EmptyState } from './empty-state';
import { goBack } from './navigation';
import { Notice } from './notice';
import { Skeleton } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => Promise<unknown> }): ReactElement {
  const t = useStrings(commonStrings);
  const message = describeError(error, useLocale().language);
  const status = error instanceof ApiError ? error.status : undefined;

  // A 400 comes from a malformed id in a deep link.
  if (status === 400 || status === 403 || status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('unavailable')}
        message={message}
        action={{ label: t('goBack'), onPress: goBack }}
      />
    );
  }
  const icon = status === 0 ? CloudOff : CloudAlert;
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Says that cached content could not be refreshed. Offline, the screen's banner says so instead. */
export function RefreshErrorNotice({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.data === undefined) return null;
  return (
    <Notice
      tone="neutral"
      icon={CloudAlert}
      message={t('refreshFailed')}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data at once, a skeleton during a first load, or the error with Retry. */
export function QueryContent<Data>({ query, skeleton = <Skeleton />, children }: QueryContentProps<Data>): ReactNode {
  if (query.data === undefined)
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  return (
    <>
      <RefreshErrorNotice query={query} />
      {children(query.data)}
    </>
  );
}

/** Returns true until the phone has been online once. A later loss of signal must not unmount a half-filled form. */
export function useIsAwaitingConnection(): boolean {
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);
  return !hasBeenOnline;
}

export function ConnectionRequiredState(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <EmptyState icon={CloudOff} tone="warning" title={t('needsConnection')} message={t('needsConnectionDetail')} />
  );
}
