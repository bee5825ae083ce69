import { submitClaimEndpoint, suggestVehicle, validateVin, type DecodedVin, type SystemClock } from '@car-wash/domain';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { createPastInstantSchema, useSiteIdSchema } from '../reports';
import { useCurrentSite, useDraftForm, type DraftForm } from '../session';

export const CLAIM_STEPS = ['vehicle', 'damage', 'customer'] as const;
export type ClaimStep = (typeof CLAIM_STEPS)[number];

const { shape } = submitClaimEndpoint.input;

const claimFormSchema = submitClaimEndpoint.input.omit({ claimId: true }).extend({
  /** It is in the draft, so the form reopens at the step that launched the camera. */
  step: z.enum(CLAIM_STEPS),
  /** What the last VIN prefilled. A field that differs from it was edited, and the next VIN leaves it alone. */
  prefilled: z.object({ make: z.string(), modelYear: z.string() }),
  modelYear: z
    .string()
    .trim()
    .regex(/^(\d{4})?$/, { error: 'invalid_model_year' })
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(shape.modelYear),
});

export type ClaimFormValues = z.input<typeof claimFormSchema>;
export type ClaimFormOutput = z.output<typeof claimFormSchema>;
export type ClaimForm = DraftForm<ClaimFormValues, ClaimFormOutput>;

export function useClaimForm(): ClaimForm {
  const { systemClock } = useDevice();
  const schema = claimFormSchema.extend({
    siteId: useSiteIdSchema(),
    washedAt: createPastInstantSchema(systemClock).nullable(),
  });
  return useDraftForm('claim', schema, {
    step: 'vehicle',
    prefilled: { make: '', modelYear: '' },
    siteId: useCurrentSite().site.id,
    vin: '',
    modelYear: '',
    make: '',
    model: '',
    plate: '',
    colour: null,
    areas: [],
    photos: [],
    customerName: '',
    customerPhone: '',
    description: '',
    washedAt: null,
  });
}

export function suggestCurrentVehicle(vin: string, systemClock: SystemClock): DecodedVin {
  return suggestVehicle(vin, new Date(systemClock.getNow()).getUTCFullYear());
}

/** Sets the VIN, and prefills the make and year once it is well-formed. */
export function setClaimVin(form: ClaimForm, vin: string, systemClock: SystemClock): void {
  form.setValue('vin', vin, { shouldDirty: true });
  if (validateVin(vin).status === 'invalid') return;

  const { make, modelYear } = suggestCurrentVehicle(vin, systemClock);
  const suggestion = { make: make ?? '', modelYear: String(modelYear ?? '') };
  for (const name of ['make', 'modelYear'] as const) {
    const value = form.getValues(name);
    if (value === '' || value === form.getValues('prefilled')[name]) form.setValue(name, suggestion[name]);
  }
  form.setValue('prefilled', suggestion);
}
