import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n';
import { BrandMark, createThemedStyles, HeroBubbles, RADIUS, SPACING, Text, useIsSmallScreen, VStack } from '../../ui';
import { authStrings } from './strings';

/** Keeps the Sign in button above the keyboard while the password field is focused. */
const KEYBOARD_CLEARANCE = 130;

export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const t = useStrings(authStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const isFocused = useIsFocused();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { paddingTop: insets.top + SPACING.xxl }]}>
        <HeroBubbles size={isSmallScreen ? 150 : 300} />
        <BrandMark />
        <VStack gap="xs">
          <Text variant="title" color="onHero" role="heading" style={styles.name}>
            Car Wash Staff
          </Text>
          <Text color="onHeroMuted">{t('tagline')}</Text>
        </VStack>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
        {children}
        <Text variant="caption" color="textMuted" isCentered style={styles.note}>
          {t('accountsNote')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 3,
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxxl + RADIUS.hero,
    backgroundColor: colors.hero,
  },
  name: { fontSize: 34, lineHeight: 40 },
  panel: {
    flexGrow: 1,
    gap: SPACING.sm,
    marginTop: -RADIUS.hero,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  note: { marginTop: 'auto', paddingTop: SPACING.lg },
}));
