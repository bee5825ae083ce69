import { completeSetupEndpoint, getMembershipEndpoint } from '@car-wash/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useLocale, useStrings } from '../../../i18n';
import { IconTile, ProgressBar, SPACING, SUMMARY_PICTURE_SIZE, SummaryHeading, useFeedback } from '../../../ui';
import { RoleGuard, useRuntime } from '../../session';
import { openSetupStep, SETUP_STEPS, type SetupStep } from './setup-steps';
import { setupStrings } from './strings';

function StepIntroduction({ step }: { step: SetupStep }): ReactElement {
  const { language } = useLocale();
  return (
    <View style={styles.introduction}>
      <SummaryHeading
        picture={<IconTile icon={step.icon} size={SUMMARY_PICTURE_SIZE} />}
        title={step.title[language]}
        caption={step.detail[language]}
      />
    </View>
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

export function SetupStepScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <SetupStepPage />
    </RoleGuard>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: SPACING.sm } });
