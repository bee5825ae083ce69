import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { CLAIM_STEPS, type ClaimForm, type ClaimFormValues, type ClaimStep } from './use-claim-form';

type FieldName = keyof ClaimFormValues;

const STEP_FIELD_NAMES: Record<ClaimStep, FieldName[]> = {
  vehicle: ['vin', 'modelYear', 'make', 'model', 'plate', 'colour'],
  damage: ['areas', 'photos'],
  customer: ['customerName', 'customerPhone', 'description', 'washedAt', 'siteId'],
};

interface ClaimSteps {
  step: ClaimStep;
  previousStep: ClaimStep | undefined;
  nextStep: ClaimStep | undefined;
  openStep(step: ClaimStep): void;
  /** Validates the current step, then opens the next. */
  openNextStep(): Promise<void>;
  openFirstInvalidStep(): void;
}

export function useClaimSteps(form: ClaimForm): ClaimSteps {
  const { control, getFieldState, getValues, setFocus, setValue, subscribe, trigger } = form;
  const { system } = useDevice();
  const step = useWatch({ control, name: 'step' });
  const stepIndex = CLAIM_STEPS.indexOf(step);
  const nextStep = CLAIM_STEPS[stepIndex + 1];
  const openStep = (newStep: ClaimStep): void => setValue('step', newStep);

  // react-hook-form revalidates a changed field only after a submission, and a step is validated before that.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const fieldName = name as FieldName | undefined;
          if (fieldName && getFieldState(fieldName).invalid) void trigger(fieldName);
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  useEffect(() => {
    const invalidFieldName = STEP_FIELD_NAMES[step].find((name) => getFieldState(name).invalid);
    if (invalidFieldName) setFocus(invalidFieldName);
  }, [step, getFieldState, setFocus]);

  return {
    step,
    previousStep: CLAIM_STEPS[stepIndex - 1],
    nextStep,
    openStep,
    async openNextStep() {
      // A draft can continue without a VIN. Only its submission needs one.
      const fieldNames = STEP_FIELD_NAMES[step].filter((name) => name !== 'vin' || getValues('vin').trim() !== '');
      if (!(await trigger(fieldNames, { shouldFocus: true }))) system.playHaptic('error');
      else if (nextStep) openStep(nextStep);
    },
    openFirstInvalidStep() {
      const invalidStep = CLAIM_STEPS.find((other) =>
        STEP_FIELD_NAMES[other].some((name) => getFieldState(name).invalid),
      );
      if (invalidStep) openStep(invalidStep);
    },
  };
}
