import { acceptInviteEndpoint, MIN_PASSWORD_LENGTH, type InviteDetails } from '@car-wash/domain';
import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLocale, useStrings } from '../../i18n';
import { FormField, FormScreen, Introduction, Notice, PasswordField, TextField, useZodForm } from '../../ui';
import { useSessionManager } from '../session';
import { authStrings } from './strings';
import { usePublicApi } from './use-public-api';

export function AcceptInviteForm({
  inviteToken,
  invite,
}: {
  inviteToken: string;
  invite: InviteDetails;
}): ReactElement {
  const t = useStrings(authStrings);
  const api = usePublicApi();
  const { language } = useLocale();
  const { store, startSession } = useSessionManager();
  const signedInName = useStore(store, ({ runtime }) => runtime?.getMembership().member.name);
  const form = useZodForm(acceptInviteEndpoint.input, {
    inviteToken,
    language,
    name: invite.name,
    password: invite.needsPassword ? '' : undefined,
  });

  return (
    <FormScreen
      title={t('inviteTitle')}
      form={form}
      submitLabel={t('join')}
      onSubmit={async (input) => {
        startSession(await api.call(acceptInviteEndpoint, input));
        router.dismissTo('/');
      }}
    >
      <Introduction
        icon={PartyPopper}
        title={t('joinWorkspace', { name: invite.workspaceName })}
        message={invite.email}
      />
      {signedInName ? <Notice message={t('replacesSession', { name: signedInName })} /> : null}
      <FormField form={form} name="name">
        {(field) => (
          <TextField {...field} label={t('yourName')} autoComplete="name" autoCapitalize="words" returnKeyType="done" />
        )}
      </FormField>
      {invite.needsPassword ? (
        <FormField form={form} name="password">
          {(field) => (
            <PasswordField
              {...field}
              value={field.value ?? ''}
              isNew
              label={t('choosePassword')}
              hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
              returnKeyType="done"
            />
          )}
        </FormField>
      ) : (
        <Notice tone="primary" message={t('existingAccount')} />
      )}
    </FormScreen>
  );
}
