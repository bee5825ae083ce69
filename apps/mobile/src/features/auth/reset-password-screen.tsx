import {
  MIN_PASSWORD_LENGTH,
  requestPasswordResetEndpoint,
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordEndpoint,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import {
  EmailField,
  FormField,
  FormScreen,
  Introduction,
  PasswordField,
  TextButton,
  TextField,
  useCloseScreen,
  useFeedback,
  useZodForm,
} from '../../ui';
import { authStrings } from './strings';
import { usePublicApi } from './use-public-api';

function CodeRequestForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}): ReactElement {
  const t = useStrings(authStrings);
  const api = usePublicApi();
  const { language } = useLocale();
  const form = useZodForm(requestPasswordResetEndpoint.input, { email: initialEmail, language });

  return (
    <FormScreen
      needsConnection
      title={t('resetTitle')}
      form={form}
      submitLabel={t('sendCode')}
      onSubmit={async (input) => {
        await api.call(requestPasswordResetEndpoint, input);
        onSent(input.email);
      }}
    >
      <Introduction icon={KeyRound} message={t('resetIntroduction')} />
      <FormField form={form} name="email">
        {(field) => <EmailField {...field} label={t('email')} returnKeyType="done" />}
      </FormField>
    </FormScreen>
  );
}

function NewPasswordForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const t = useStrings(authStrings);
  const api = usePublicApi();
  const { language } = useLocale();
  const { showSuccess } = useFeedback();
  const closeScreen = useCloseScreen();
  const form = useZodForm(resetPasswordEndpoint.input, { email, code: '', password: '' });

  async function resendCode(): Promise<void> {
    await api.call(requestPasswordResetEndpoint, { email, language });
    showSuccess(t('codeResent'));
  }

  return (
    <FormScreen
      title={t('resetTitle')}
      onBack={onBack}
      form={form}
      submitLabel={t('changePassword')}
      onSubmit={async (input) => {
        await api.call(resetPasswordEndpoint, input);
        closeScreen(t('passwordChanged'));
      }}
    >
      <Introduction icon={MailCheck} message={t('codeSent', { email, minutes: RESET_CODE_LIFETIME_MINUTES })} />
      <FormField form={form} name="code">
        {(field) => <TextField {...field} label={t('code')} inputMode="numeric" autoComplete="one-time-code" />}
      </FormField>
      <FormField form={form} name="password">
        {(field) => (
          <PasswordField
            {...field}
            isNew
            label={t('newPassword')}
            hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
            returnKeyType="done"
          />
        )}
      </FormField>
      <TextButton label={t('resendCode')} onPress={resendCode} />
    </FormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const signInEmail = useLocalSearchParams<{ email?: string }>().email ?? '';
  const [email, setEmail] = useState(signInEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <NewPasswordForm email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <CodeRequestForm initialEmail={email} onSent={showCodeForm} />
  );
}
