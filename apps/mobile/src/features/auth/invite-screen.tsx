import { ApiError, extractInviteToken, inspectInviteEndpoint } from '@car-wash/domain';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { commonStrings, describeError, useLocale, useStrings } from '../../i18n';
import {
  Button,
  EmptyState,
  ErrorState,
  FormField,
  FormScreen,
  Introduction,
  Screen,
  Skeleton,
  TextField,
  useZodForm,
} from '../../ui';
import { AcceptInviteForm } from './accept-invite-form';
import { authStrings } from './strings';
import { usePublicApi } from './use-public-api';

const pastedLinkSchema = z.object({
  link: z.string().refine((link) => extractInviteToken(link) !== null, { error: 'invite_link_format' }),
});

function PasteLinkForm({ onSubmit }: { onSubmit: (link: string) => void }): ReactElement {
  const t = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const form = useZodForm(pastedLinkSchema, { link: '' });
  const pasteLink = async (): Promise<void> =>
    form.setValue('link', await system.readCopiedText(), { shouldValidate: true });

  return (
    <FormScreen
      needsConnection
      title={t('inviteTitle')}
      form={form}
      submitLabel={tCommon('continue')}
      onSubmit={({ link }) => onSubmit(link)}
    >
      <Introduction icon={Link} message={t('pasteIntroduction')} />
      <FormField form={form} name="link">
        {(field) => (
          <TextField
            {...field}
            label={t('inviteLink')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </FormField>
      <Button variant="secondary" icon={ClipboardPaste} label={t('paste')} onPress={pasteLink} />
    </FormScreen>
  );
}

function InviteLoader({ inviteToken }: { inviteToken: string }): ReactElement {
  const t = useStrings(authStrings);
  const api = usePublicApi();
  const { language } = useLocale();
  // No session exists yet, and a session's cache would persist the token.
  const [queryClient] = useState(() => new QueryClient());
  const {
    data: invite,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: [inviteToken],
      queryFn: () => api.call(inspectInviteEndpoint, { inviteToken }),
      retry: false,
      gcTime: 0,
      staleTime: Infinity,
    },
    queryClient,
  );
  if (invite) return <AcceptInviteForm inviteToken={inviteToken} invite={invite} />;

  const isUnusable = error instanceof ApiError && error.status === 409;
  const signInAction = { label: t('goToSignIn'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('inviteTitle')}>
      {!error && <Skeleton hasSummary rowCount={2} />}
      {error && !isUnusable && <ErrorState error={error} onRetry={refetch} />}
      {isUnusable && (
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t('inviteUnusable')}
          message={describeError(error, language)}
          action={signInAction}
        />
      )}
    </Screen>
  );
}

export function InviteScreen(): ReactElement {
  const linkFragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const [pastedLink, setPastedLink] = useState('');
  const inviteToken = extractInviteToken(linkFragment ?? '') ?? extractInviteToken(pastedLink);
  return inviteToken ? (
    <InviteLoader key={inviteToken} inviteToken={inviteToken} />
  ) : (
    <PasteLinkForm onSubmit={setPastedLink} />
  );
}
