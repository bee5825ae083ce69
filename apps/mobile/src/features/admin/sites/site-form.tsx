import {
  createSiteEndpoint,
  decimalTextSchema,
  DEFAULT_CLOCK_RADIUS_METERS,
  formatSitePosition,
  getMembershipEndpoint,
  listManagedSitesEndpoint,
  MAX_CLOCK_RADIUS_METERS,
  MIN_CLOCK_RADIUS_METERS,
  sitePositionTextSchema,
  siteSettingsSchema,
  updateSiteEndpoint,
  type Site,
} from '@car-wash/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { z } from 'zod';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n';
import { FormField, FormScreen, TextField, useZodForm, type BoundField } from '../../../ui';
import { useRuntime } from '../../session';
import type { FormFrame } from '../form-frame';
import { PositionField } from './position-field';
import { siteStrings } from './strings';

export const SITE_QUERIES = [getMembershipEndpoint, listManagedSitesEndpoint];

const FEET_PER_METER = 3.281;

const siteFormSchema = siteSettingsSchema.extend({
  position: sitePositionTextSchema,
  clockRadiusM: decimalTextSchema.pipe(siteSettingsSchema.shape.clockRadiusM),
});

function getDefaultValues(site: Site | undefined): z.input<typeof siteFormSchema> {
  const { name = '', lat = null, lng = null, clockRadiusM = DEFAULT_CLOCK_RADIUS_METERS } = site ?? {};
  const position = lat === null || lng === null ? '' : formatSitePosition({ lat, lng });
  return { name, position, clockRadiusM: String(clockRadiusM) };
}

function RadiusField(field: BoundField<string>): ReactElement {
  const t = useStrings(siteStrings);
  const meters = siteFormSchema.shape.clockRadiusM.safeParse(field.value).data;
  const hint = meters
    ? t('radiusHint', { feet: Math.round((meters * FEET_PER_METER) / 10) * 10 })
    : t('radiusRange', { minimum: MIN_CLOCK_RADIUS_METERS, maximum: MAX_CLOCK_RADIUS_METERS });
  return <TextField {...field} label={t('radius')} hint={hint} inputMode="numeric" unit="m" />;
}

/** Edits `site`, or creates a site without one. */
export function SiteForm({
  site,
  introduction,
  onSaved,
  children,
  ...frame
}: FormFrame & { site?: Site; children?: ReactNode }): ReactElement {
  const t = useStrings(siteStrings);
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const [siteId] = useState(() => site?.id ?? system.generateUuid());
  const form = useZodForm(siteFormSchema, getDefaultValues(site));

  async function saveSite(settings: z.output<typeof siteFormSchema>): Promise<void> {
    await writeOnline(site ? updateSiteEndpoint : createSiteEndpoint, { siteId, ...settings }, SITE_QUERIES);
    form.reset(form.getValues());
    await onSaved();
  }

  return (
    <FormScreen {...frame} needsConnection form={form} onSubmit={saveSite}>
      {introduction}
      <FormField form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} autoCapitalize="words" returnKeyType="done" />}
      </FormField>
      <FormField form={form} name="position">
        {(field) => <PositionField {...field} />}
      </FormField>
      <FormField form={form} name="clockRadiusM">
        {(field) => <RadiusField {...field} />}
      </FormField>
      {children}
    </FormScreen>
  );
}
