import { completeSetupEndpoint, getMembershipEndpoint } from '@car-wash/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings, useLocale, useStrings } from '../../../i18n';
import { HStack, IconTile, ProgressBar, SPACING, Text, useFeedback, VStack } from '../../../ui';
import { useRuntime } from '../../session';
import { restrictToOwners } from '../restrict-to-owners';
import { openSetupStep, SETUP_STEPS, type SetupStep } from './setup-steps';
import { setupStrings } from './strings';

function StepIntroduction({ step }: { step: SetupStep }): ReactElement {
  const { language } = useLocale();
  return (
    <HStack gap="md" style={styles.introduction}>
      <IconTile icon={step.icon} size={56} />
      <VStack fills gap="none">
        <Text variant="heading" role="heading">
          {step.title[language]}
        </Text>
        <Text variant="caption" color="textMuted">
          {step.detail[language]}
        </Text>
      </VStack>
    </HStack>
  );
}

function SetupStepPage(): ReactElement {
  const t = useStrings(setupStrings);
  const tCommon = useStrings(commonStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const { stepKey } = useLocalSearchParams<{ stepKey: string }>();
  const stepIndex = SETUP_STEPS.findIndex(({ key }) => key === stepKey);
  const step = SETUP_STEPS[stepIndex];
  if (!step) return <Redirect href="/setup" />;

  const nextStep = SETUP_STEPS[stepIndex + 1];
  const positionText = t('stepPosition', { position: stepIndex + 1, total: SETUP_STEPS.length });

  async function finishSetup(): Promise<void> {
    await writeOnline(completeSetupEndpoint, {}, [getMembershipEndpoint]);
    showSuccess(t('finished'));
    router.dismissTo('/');
  }

  return (
    <step.Step
      title={t('title')}
      subtitle={positionText}
      toolbar={<ProgressBar fraction={(stepIndex + 1) / SETUP_STEPS.length} label={positionText} />}
      introduction={<StepIntroduction step={step} />}
      submitLabel={nextStep ? tCommon('continue') : t('finish')}
      onSaved={nextStep ? () => openSetupStep(nextStep) : finishSetup}
    />
  );
}

export const SetupStepScreen = restrictToOwners(SetupStepPage);

const styles = StyleSheet.create({ introduction: { paddingVertical: SPACING.sm } });
