import type { EndpointInput, inviteMemberEndpoint, Role, updateMemberEndpoint } from '@car-wash/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { commonStrings, useStrings } from '../../../i18n';
import {
  ChoiceRow,
  Field,
  FormField,
  Notice,
  RowGroup,
  SwitchRow,
  TextField,
  type BoundField,
  type ZodForm,
} from '../../../ui';
import { profileStrings } from '../../profile/strings';
import { useRuntime } from '../../session';
import { SitesField } from './sites-field';
import { memberStrings } from './strings';

/** The values of the edit form. The invite form also sets the optional ones. */
export type MemberValues = EndpointInput<typeof updateMemberEndpoint> &
  Partial<EndpointInput<typeof inviteMemberEndpoint>>;

const ROLES: Role[] = ['staff', 'manager', 'owner'];

function RoleField({ value, onChange, ...field }: BoundField<Role>): ReactElement {
  const t = useStrings(memberStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <Field {...field} label={t('role')}>
      <View role="radiogroup" aria-label={t('role')}>
        <RowGroup>
          {ROLES.map((role) => (
            <ChoiceRow
              key={role}
              title={tCommon(role)}
              caption={t(`${role}Detail`)}
              isSelected={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}

/** The fields that inviting and editing share. `children` follow the name. */
export function MemberFields<Output>({
  form,
  children,
}: {
  form: ZodForm<MemberValues, Output>;
  children?: ReactNode;
}): ReactElement {
  const t = useStrings(memberStrings);
  const tCommon = useStrings(commonStrings);
  const tProfile = useStrings(profileStrings);
  const [memberId, role] = useWatch({ control: form.control, name: ['memberId', 'role'] });
  const isOwnRecord = memberId === useRuntime().memberId;

  return (
    <>
      <FormField form={form} name="name">
        {(field) => (
          <TextField {...field} label={t('name')} autoCapitalize="words" autoCorrect={false} returnKeyType="done" />
        )}
      </FormField>
      {children}
      <FormField form={form} name="role">
        {(field) => <RoleField {...field} />}
      </FormField>
      {isOwnRecord && role !== 'owner' && <Notice message={t('ownRoleWarning')} />}
      <FormField form={form} name="isTechnician">
        {({ value, onChange }) => (
          <RowGroup>
            <SwitchRow
              icon={Wrench}
              title={tCommon('technician')}
              caption={t('technicianDetail')}
              value={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      </FormField>
      {role !== 'owner' && (
        <FormField form={form} name="siteIds">
          {(field) => <SitesField {...field} />}
        </FormField>
      )}
      <FormField form={form} name="phone">
        {(field) => <TextField {...field} label={tProfile('phone')} isOptional inputMode="tel" />}
      </FormField>
      <FormField form={form} name="payrollId">
        {(field) => (
          <TextField
            {...field}
            label={t('payrollId')}
            hint={t('payrollIdHint')}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </FormField>
    </>
  );
}
