import { incidentTypeSchema, reportIncidentEndpoint, type IncidentReport } from '@car-wash/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { ChoiceField, FormField, FormScreen, Notice, TextField, useFeedback } from '../../ui';
import { PhotoField } from '../photos';
import { usePhoneCall } from '../profile/use-phone-call';
import {
  createPastInstantSchema,
  InstantField,
  reportStrings,
  useDiscardDraftAction,
  useSiteIdSchema,
} from '../reports';
import { SiteField, useCurrentSite, useDraftForm, useRuntime, useSiteName } from '../session';
import { reportIncidentCommand } from './commands';
import { INCIDENT_TYPE_ICONS } from './incident-summary';
import { PeopleField } from './people-field';
import { incidentStrings } from './strings';

const EMERGENCY_NUMBER = '911';

function EmergencyNotice(): ReactElement {
  const t = useStrings(incidentStrings);
  const callPhone = usePhoneCall();
  const action = {
    label: t('callEmergency', { number: EMERGENCY_NUMBER }),
    onPress: () => callPhone(EMERGENCY_NUMBER),
  };
  return <Notice tone="danger" icon={Phone} message={t('emergency')} action={action} />;
}

export function NewIncidentScreen(): ReactElement {
  const t = useStrings(incidentStrings);
  const tReport = useStrings(reportStrings);
  const { system, systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const getSiteName = useSiteName();
  const schema = reportIncidentEndpoint.input.omit({ incidentId: true }).extend({
    siteId: useSiteIdSchema(),
    occurredAt: createPastInstantSchema(systemClock),
  });
  const form = useDraftForm('incident', schema, {
    siteId: useCurrentSite().site.id,
    occurredAt: systemClock.getNow(),
    description: '',
    people: [],
    photoKeys: [],
  });
  const [type, siteId] = useWatch({ control: form.control, name: ['type', 'siteId'] });
  const discardAction = useDiscardDraftAction(form);

  function reportIncident(values: Omit<IncidentReport, 'incidentId'>): void {
    const incidentId = system.generateUuid();
    outbox.enqueue(reportIncidentCommand, { ...values, incidentId });
    showSuccess(t('submitted'));
    router.replace(`/incidents/${incidentId}`);
  }

  // The server accepts only coworkers of the report's site.
  function changeSite(newSiteId: string): void {
    if (newSiteId === siteId) return;
    form.setValue('siteId', newSiteId, { shouldDirty: true, shouldValidate: true });
    form.setValue(
      'people',
      form.getValues('people').map(({ name }) => ({ memberId: null, name })),
    );
  }

  return (
    <FormScreen
      hasDraft
      title={t('newIncident')}
      subtitle={[getSiteName(siteId), discardAction && tReport('draftSaved')].filter(Boolean).join(' · ')}
      actions={[discardAction]}
      form={form}
      submitLabel={t('submit')}
      onSubmit={reportIncident}
    >
      <FormField form={form} name="type">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('type')}
            choices={incidentTypeSchema.options.map((value) => ({
              value,
              label: t(value),
              icon: INCIDENT_TYPE_ICONS[value],
            }))}
          />
        )}
      </FormField>
      {/* Above the choices, its call button would appear under the finger that chose Injury. */}
      {type === 'injury' && <EmergencyNotice />}
      <FormField form={form} name="occurredAt">
        {(field) => <InstantField {...field} />}
      </FormField>
      <FormField form={form} name="siteId">
        {(field) => <SiteField {...field} onChange={changeSite} />}
      </FormField>
      <FormField form={form} name="description">
        {(field) => <TextField {...field} label={tReport('whatHappened')} multiline />}
      </FormField>
      <FormField form={form} name="people">
        {(field) => <PeopleField {...field} siteId={siteId} />}
      </FormField>
      <FormField form={form} name="photoKeys">
        {(field) => (
          <PhotoField {...field} label={tReport('photos')} isOptional entity="incident" captureId="incident" />
        )}
      </FormField>
      <Notice tone="neutral" icon={Lock} message={t('privacy')} />
    </FormScreen>
  );
}
