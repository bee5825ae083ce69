import {
  getIncidentAction,
  getIncidentEndpoint,
  listIncidentsEndpoint,
  setIncidentStatusEndpoint,
  type Incident,
  type IncidentStatusChange,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { FormField, FormScreen, QueryGate, TextField, useCloseScreen, useZodForm } from '../../ui';
import { RoleGuard, useRuntime } from '../session';
import { IncidentCard } from './incident-summary';
import { incidentStrings } from './strings';
import { useIncident } from './use-incident';

const optionalNoteSchema = setIncidentStatusEndpoint.input.pick({ note: true });
const requiredNoteSchema = optionalNoteSchema.refine(({ note }) => note !== '', { path: ['note'], error: 'required' });

interface IncidentStatusFormProps {
  incident: Incident;
  status: IncidentStatusChange['status'];
}

function IncidentStatusForm({ incident, status }: IncidentStatusFormProps): ReactElement {
  const t = useStrings(incidentStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  // `incident.status` changes before the screen closes.
  const [action] = useState(getIncidentAction(incident.status, status));
  const isNoteRequired = action === 'note';
  const form = useZodForm(isNoteRequired ? requiredNoteSchema : optionalNoteSchema, { note: '' });

  async function setStatus({ note }: { note: string }): Promise<void> {
    const queries = [getIncidentEndpoint, listIncidentsEndpoint];
    await writeOnline(setIncidentStatusEndpoint, { incidentId: incident.id, status, note }, queries);
    closeScreen(t('updated'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('updateStatus')}
      form={form}
      submitLabel={t(`${action}Action`)}
      onSubmit={setStatus}
    >
      <IncidentCard incident={incident} descriptionLineCount={3} />
      <FormField form={form} name="note">
        {(field) => (
          <TextField {...field} label={t('note')} hint={t('noteHint')} isOptional={!isNoteRequired} multiline />
        )}
      </FormField>
    </FormScreen>
  );
}

export function IncidentStatusScreen(): ReactElement {
  const t = useStrings(incidentStrings);
  const { incidentId, status } = useLocalSearchParams<{ incidentId: string; status?: string }>();
  const query = useIncident(incidentId);
  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={query} title={t('updateStatus')}>
        {(incident) => <IncidentStatusForm incident={incident} status={status === 'closed' ? 'closed' : 'reviewed'} />}
      </QueryGate>
    </RoleGuard>
  );
}
