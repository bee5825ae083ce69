import { inviteMemberEndpoint, type ParsedEndpointInput } from '@car-wash/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { useLocale, useStrings } from '../../../i18n';
import { ChoiceField, EmailField, FormField, FormScreen, useCloseScreen, useZodForm } from '../../../ui';
import { LANGUAGE_CHOICES, profileStrings } from '../../profile/strings';
import { RoleGuard, useCurrentSite, useRuntime } from '../../session';
import { MemberFields, type MemberValues } from './member-fields';
import { memberStrings } from './strings';
import { MEMBER_QUERIES } from './use-member-queries';

type InviteInput = ParsedEndpointInput<typeof inviteMemberEndpoint>;

function InviteForm(): ReactElement {
  const t = useStrings(memberStrings);
  const tProfile = useStrings(profileStrings);
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const [memberId] = useState(() => system.generateUuid());
  const form = useZodForm<MemberValues, InviteInput>(inviteMemberEndpoint.input, {
    memberId,
    name: '',
    email: '',
    language: useLocale().language,
    role: 'staff',
    siteIds: [useCurrentSite().site.id],
    isTechnician: false,
    phone: '',
    payrollId: '',
  });

  async function sendInvite(input: InviteInput): Promise<void> {
    await writeOnline(inviteMemberEndpoint, input, MEMBER_QUERIES);
    closeScreen(t('inviteSent', { email: input.email }));
  }

  return (
    <FormScreen
      title={t('invite')}
      needsConnection
      form={form}
      submitLabel={t('sendInvite')}
      submitIcon={Send}
      onSubmit={sendInvite}
    >
      <MemberFields form={form}>
        <FormField form={form} name="email">
          {(field) => (
            <EmailField
              {...field}
              value={field.value ?? ''}
              label={tProfile('email')}
              autoComplete="off"
              returnKeyType="done"
            />
          )}
        </FormField>
        <FormField form={form} name="language">
          {(field) => (
            <ChoiceField
              {...field}
              value={field.value ?? null}
              label={t('inviteLanguage')}
              choices={LANGUAGE_CHOICES}
            />
          )}
        </FormField>
      </MemberFields>
    </FormScreen>
  );
}

export function InviteMemberScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <InviteForm />
    </RoleGuard>
  );
}
