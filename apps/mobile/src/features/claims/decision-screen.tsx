import {
  CLAIM_CAUSE_LABELS,
  claimAmountTextSchema,
  claimCauseSchema,
  decideClaimEndpoint,
  type Claim,
  type ClaimDecision,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale, useStrings } from '../../i18n';
import { ChoiceField, FormField, FormScreen, QueryGate, TextField, useCloseScreen, useZodForm } from '../../ui';
import { RoleGuard, useRuntime } from '../session';
import { VehicleCard } from './claim-details';
import { CLAIM_QUERIES } from './commands';
import { claimStrings } from './strings';
import { useClaim } from './use-claim';

const decisionFormSchema = decideClaimEndpoint.input.omit({ claimId: true }).extend({
  amountCents: claimAmountTextSchema.pipe(decideClaimEndpoint.input.shape.amountCents),
});

function DecisionForm({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const { language } = useLocale();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const { status } = useLocalSearchParams<{ status?: string }>();
  const form = useZodForm(decisionFormSchema, {
    status: status === 'rejected' ? 'rejected' : 'accepted',
    decisionNote: '',
    cause: null,
    amountCents: '',
  });
  const isAccepted = useWatch({ control: form.control, name: 'status' }) === 'accepted';

  async function decideClaim(decision: Omit<ClaimDecision, 'claimId'>): Promise<void> {
    await writeOnline(decideClaimEndpoint, { ...decision, claimId: claim.id }, CLAIM_QUERIES);
    closeScreen(t(isAccepted ? 'claimAccepted' : 'claimRejected'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('decision')}
      form={form}
      submitLabel={t(isAccepted ? 'acceptClaim' : 'rejectClaim')}
      onSubmit={decideClaim}
    >
      <VehicleCard claim={claim} />
      <FormField form={form} name="status">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('decision')}
            choices={[
              { value: 'accepted', label: t('accept'), icon: Check },
              { value: 'rejected', label: t('reject'), icon: X },
            ]}
          />
        )}
      </FormField>
      <FormField form={form} name="decisionNote">
        {(field) => <TextField {...field} label={t('decisionNote')} hint={t('decisionNoteHint')} multiline />}
      </FormField>
      <FormField form={form} name="cause">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('cause')}
            isOptional
            choices={claimCauseSchema.options.map((value) => ({ value, label: CLAIM_CAUSE_LABELS[value][language] }))}
            onChange={(cause) => field.onChange(cause === field.value ? null : cause)}
          />
        )}
      </FormField>
      <FormField form={form} name="amountCents">
        {(field) => <TextField {...field} label={t('amount')} isOptional inputMode="decimal" placeholder="0.00" />}
      </FormField>
    </FormScreen>
  );
}

export function DecisionScreen(): ReactElement {
  const t = useStrings(claimStrings);
  const query = useClaim(useLocalSearchParams<{ claimId: string }>().claimId);
  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={query} title={t('decision')}>
        {(claim) => <DecisionForm claim={claim} />}
      </QueryGate>
    </RoleGuard>
  );
}
