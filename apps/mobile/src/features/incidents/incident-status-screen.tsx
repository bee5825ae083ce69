import {
  getIncidentEndpoint,
  listIncidentsEndpoint,
  setIncidentStatusEndpoint,
  type IncidentStatusChange,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { ChoiceField, FormField, FormScreen, TextField, useCloseScreen, useZodForm } from '../../ui';
import { RoleGuard, useRuntime } from '../session';
import { IncidentCard } from './incident-summary';
import { incidentStrings } from './strings';
import { useIncident } from './use-incident';

const statusFormSchema = setIncidentStatusEndpoint.input.omit({ incidentId: true });

function IncidentStatusForm(): ReactElement {
  const t = useStrings(incidentStrings);
  const tCommon = useStrings(commonStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const { incidentId, status } = useLocalSearchParams<{ incidentId: string; status?: string }>();
  const incident = useIncident(incidentId).data;
  const form = useZodForm(statusFormSchema, { status: status === 'closed' ? 'closed' : 'reviewed', note: '' });

  async function setStatus(change: Omit<IncidentStatusChange, 'incidentId'>): Promise<void> {
    await writeOnline(setIncidentStatusEndpoint, { ...change, incidentId }, [
      getIncidentEndpoint,
      listIncidentsEndpoint,
    ]);
    closeScreen(t('updated'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('updateStatus')}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={setStatus}
    >
      {incident && <IncidentCard incident={incident} />}
      <FormField form={form} name="status">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('status')}
            choices={statusFormSchema.shape.status.options.map((value) => ({ value, label: t(value) }))}
          />
        )}
      </FormField>
      <FormField form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} hint={t('noteHint')} isOptional multiline />}
      </FormField>
    </FormScreen>
  );
}

export function IncidentStatusScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <IncidentStatusForm />
    </RoleGuard>
  );
}
