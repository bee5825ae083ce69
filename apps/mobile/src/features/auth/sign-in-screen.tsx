import { ApiError, signInEndpoint, type WorkspaceChoice } from '@car-wash/domain';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStrings } from '../../i18n';
import {
  Button,
  EmailField,
  FormField,
  HStack,
  Notice,
  PasswordField,
  Row,
  RowGroup,
  Sheet,
  SubmitButton,
  TextButton,
  useZodForm,
} from '../../ui';
import { useSessionManager } from '../session';
import { SignInLayout } from './sign-in-layout';
import { authStrings } from './strings';
import { usePublicApi } from './use-public-api';

type SignInProblem = 'no_membership' | 'unreachable';

const credentialsSchema = signInEndpoint.input.pick({ email: true, password: true });

function getSignInProblem(error: unknown): SignInProblem | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'no_membership') return 'no_membership';
  return error.status === 0 || error.status >= 500 ? 'unreachable' : null;
}

function SignInNotice({ problem }: { problem: SignInProblem | null }): ReactNode {
  const t = useStrings(authStrings);
  const signOutReason = useStore(useSessionManager().store, (state) => state.signOutReason);
  if (problem === 'no_membership') return <Notice title={t('noAccessTitle')} message={t('noAccessMessage')} />;
  if (problem === 'unreachable')
    return <Notice icon={CloudOff} title={t('unreachableTitle')} message={t('unreachableMessage')} />;
  return (
    signOutReason && signOutReason !== 'chosen' && <Notice title={t('signedOutTitle')} message={t(signOutReason)} />
  );
}

export function SignInScreen(): ReactElement {
  const t = useStrings(authStrings);
  const api = usePublicApi();
  const { startSession } = useSessionManager();
  const form = useZodForm(credentialsSchema, { email: '', password: '' });
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const [workspaces, setWorkspaces] = useState<WorkspaceChoice[] | null>(null);

  async function signIn(workspaceId?: string): Promise<void> {
    setProblem(null);
    try {
      const result = await api.call(signInEndpoint, { ...form.getValues(), workspaceId });
      if (result.status === 'signed_in') startSession(result);
      else setWorkspaces(result.workspaces);
    } catch (error) {
      const signInProblem = getSignInProblem(error);
      setWorkspaces(null);
      setProblem(signInProblem);
      if (!signInProblem) throw error;
    }
  }

  return (
    <SignInLayout>
      <SignInNotice problem={problem} />
      <FormField form={form} name="email">
        {(field) => (
          <EmailField
            {...field}
            label={t('email')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      </FormField>
      <FormField form={form} name="password">
        {(field) => (
          <PasswordField
            {...field}
            label={t('password')}
            returnKeyType="go"
            onSubmitEditing={() => form.submit(() => signIn())}
          />
        )}
      </FormField>
      <HStack justify="flex-end">
        <TextButton
          label={t('forgotPassword')}
          onPress={() => router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })}
        />
      </HStack>
      <SubmitButton form={form} submitLabel={t('signIn')} onSubmit={() => signIn()} />
      <Button variant="secondary" label={t('haveInvite')} onPress={() => router.push('/invite')} />

      {workspaces && (
        <Sheet title={t('chooseWorkspace')} onClose={() => setWorkspaces(null)}>
          <RowGroup>
            {workspaces.map(({ id, name }) => (
              <Row key={id} icon={Building2} title={name} onPress={() => signIn(id)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </SignInLayout>
  );
}
