import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { Button, Notice, Screen, useBackOverride, useFeedback } from '../../ui';
import { reportStrings, useDiscardDraftAction } from '../reports';
import { useRuntime } from '../session';
import { submitClaimCommand } from './commands';
import { CustomerStep } from './customer-step';
import { DamageStep } from './damage-step';
import { StepBar } from './step-bar';
import { claimStrings } from './strings';
import { CLAIM_STEPS, setClaimVin, useClaimForm, type ClaimFormOutput } from './use-claim-form';
import { useClaimSteps } from './use-claim-steps';
import { useVinScan } from './use-vin-scan';
import { VehicleStep } from './vehicle-step';
import { VinBarcodeScreen, VinScanSheet } from './vin-scan-views';

export function NewClaimScreen(): ReactElement {
  const t = useStrings(claimStrings);
  const tCommon = useStrings(commonStrings);
  const tReport = useStrings(reportStrings);
  const { system, systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const form = useClaimForm();
  const { step, previousStep, nextStep, openStep, openNextStep, openFirstInvalidStep } = useClaimSteps(form);
  const { errors } = useFormState({ control: form.control });
  const scan = useVinScan();
  const discardAction = useDiscardDraftAction(form);
  const isScanningBarcode = scan.state.status === 'scanning_barcode';
  const openPreviousStep = previousStep && (() => openStep(previousStep));
  // Discarding the draft resets its step and leaves before the next render.
  const isDraftDiscarded = (): boolean => form.getValues('step') !== step;
  useBackOverride(isScanningBarcode ? scan.close : openPreviousStep, isDraftDiscarded);

  function submitClaim(values: ClaimFormOutput): void {
    const claimId = system.generateUuid();
    outbox.enqueue(submitClaimCommand, { ...values, claimId });
    showSuccess(t('submitted'));
    router.replace(`/claims/${claimId}`);
  }

  if (isScanningBarcode) return <VinBarcodeScreen scan={scan} />;

  const setVin = (vin: string): void => setClaimVin(form, vin, systemClock);
  const progress = t('stepProgress', { step: CLAIM_STEPS.indexOf(step) + 1, stepCount: CLAIM_STEPS.length });
  return (
    // The key resets the scroll position for each step.
    <Screen
      key={step}
      title={t('newClaim')}
      subtitle={discardAction ? `${progress} · ${tReport('draftSaved')}` : progress}
      actions={[discardAction]}
      onBack={openPreviousStep}
      toolbar={<StepBar step={step} onSelect={openStep} />}
      footer={
        nextStep ? (
          <Button label={tCommon('continue')} onPress={openNextStep} />
        ) : (
          <>
            {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
            <Button label={t('submit')} onPress={() => form.submit(submitClaim).then(openFirstInvalidStep)} />
          </>
        )
      }
    >
      {step === 'vehicle' && <VehicleStep form={form} scan={scan} onVinChange={setVin} />}
      {step === 'damage' && <DamageStep form={form} />}
      {step === 'customer' && <CustomerStep form={form} />}
      <VinScanSheet scan={scan} onVin={setVin} />
    </Screen>
  );
}
