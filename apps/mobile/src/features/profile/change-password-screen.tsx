import { ApiError, changePasswordEndpoint, MIN_PASSWORD_LENGTH, type EndpointInput } from '@car-wash/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { FormField, FormScreen, Introduction, PasswordField, useCloseScreen, useZodForm } from '../../ui';
import { authStrings } from '../auth/strings';
import { useRuntime } from '../session';
import { profileStrings } from './strings';

export function ChangePasswordScreen(): ReactElement {
  const t = useStrings(profileStrings);
  const tAuth = useStrings(authStrings);
  const { api } = useRuntime();
  const closeScreen = useCloseScreen();
  const form = useZodForm(changePasswordEndpoint.input, { currentPassword: '', newPassword: '' });

  async function changePassword(input: EndpointInput<typeof changePasswordEndpoint>): Promise<void> {
    const { status } = await api.call(changePasswordEndpoint, input);
    if (status === 'wrong_password') {
      // The form shows an `ApiError`'s fields beside their inputs.
      const fields = { currentPassword: status };
      throw new ApiError(400, { code: status, message: 'currentPassword is incorrect', fields });
    }
    closeScreen(t('passwordChanged'));
  }

  return (
    <FormScreen
      title={t('changePassword')}
      needsConnection
      form={form}
      submitLabel={t('changePassword')}
      onSubmit={changePassword}
    >
      <Introduction icon={KeyRound} message={t('passwordIntroduction')} />
      <FormField form={form} name="currentPassword">
        {(field) => (
          <PasswordField
            {...field}
            label={t('currentPassword')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
      </FormField>
      <FormField form={form} name="newPassword">
        {(field) => (
          <PasswordField
            {...field}
            isNew
            label={tAuth('newPassword')}
            hint={tAuth('passwordHint', { count: MIN_PASSWORD_LENGTH })}
            returnKeyType="done"
          />
        )}
      </FormField>
    </FormScreen>
  );
}
