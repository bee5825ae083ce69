import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale, useStrings } from '../../../i18n';
import {
  BrandMark,
  Button,
  createThemedStyles,
  HeroBubbles,
  RADIUS,
  Row,
  RowGroup,
  Screen,
  SPACING,
  Text,
  VStack,
} from '../../../ui';
import { RoleGuard, useMembership } from '../../session';
import { openSetupStep, SETUP_STEPS } from './setup-steps';
import { setupStrings } from './strings';

function SetupOverview(): ReactElement {
  const styles = useStyles();
  const t = useStrings(setupStrings);
  const { language } = useLocale();
  const { member, workspace } = useMembership();

  return (
    <Screen
      title={t('title')}
      needsConnection
      footer={<Button label={t('start')} onPress={() => openSetupStep(SETUP_STEPS[0])} />}
    >
      <View style={styles.hero}>
        <HeroBubbles />
        <BrandMark />
        <VStack gap="xs">
          <Text variant="title" color="onHero" role="heading">
            {t('welcome', { name: member.name.split(' ')[0] ?? '' })}
          </Text>
          <Text color="onHeroMuted">{t('welcomeMessage', { workspace: workspace.name })}</Text>
        </VStack>
      </View>
      <RowGroup>
        {SETUP_STEPS.map((step) => (
          <Row
            key={step.key}
            icon={step.icon}
            title={step.title[language]}
            caption={step.detail[language]}
            onPress={() => openSetupStep(step)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function SetupScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <SetupOverview />
    </RoleGuard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
}));
