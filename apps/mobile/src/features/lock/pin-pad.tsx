import { StatusBar } from 'expo-status-bar';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import {
  BrandMark,
  createThemedStyles,
  HeroBubbles,
  HStack,
  Icon,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  VStack,
  type HeaderAction,
} from '../../ui';
import { lockStrings } from './strings';

const DIGIT_ROWS = ['123', '456', '789'];
const COMPACT_SCREEN_HEIGHT = 700;

interface PinPadProps {
  title: string;
  message: string;
  isError?: boolean;
  pin: string;
  dotCount: number;
  onChange: (pin: string) => void;
  /** The key to the left of 0. */
  extraKey?: HeaderAction;
  footer?: ReactNode;
}

/** A full-screen keypad with keys large enough for wet hands. */
export function PinPad({
  title,
  message,
  isError,
  pin,
  dotCount,
  onChange,
  extraKey,
  footer,
}: PinPadProps): ReactElement {
  const t = useStrings(lockStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { system } = useDevice();
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  // `aria-live` exists only on Android.
  useEffect(() => {
    if (isError && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  function appendDigit(digit: string): void {
    system.playHaptic('selection');
    onChange(pin + digit);
  }

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable key={digit} onPress={() => appendDigit(digit)} style={[keyStyle, styles.digitKey]}>
      <Text variant="title" color="onHero">
        {digit}
      </Text>
    </Touchable>
  );
  const renderIconKey = ({ label, icon, onPress }: HeaderAction): ReactElement => (
    <Touchable aria-label={label} onPress={onPress} style={keyStyle}>
      <Icon icon={icon} size={28} color="onHero" />
    </Touchable>
  );

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <StatusBar style="light" />
      <HeroBubbles size={isCompact ? 110 : 220} />
      <VStack gap="md" align="center" justify="center" style={styles.prompt}>
        {!isCompact && <BrandMark />}
        <Text variant="title" color="onHero" role="heading" isCentered>
          {title}
        </Text>
        <Text
          variant={isError ? 'bodyStrong' : 'body'}
          color={isError ? 'accent' : 'onHeroMuted'}
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          isCentered
          style={styles.message}
        >
          {message}
        </Text>
        <HStack gap="lg" accessible role="img" aria-label={t('digitCount', { entered: pin.length, total: dotCount })}>
          {Array.from({ length: dotCount }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </HStack>
      </VStack>
      <VStack gap={isCompact ? 'sm' : 'md'}>
        {DIGIT_ROWS.map((digits) => (
          <HStack key={digits} gap="md">
            {Array.from(digits, renderDigitKey)}
          </HStack>
        ))}
        <HStack gap="md">
          {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
          {renderDigitKey('0')}
          {renderIconKey({ label: t('deleteDigit'), icon: Delete, onPress: () => onChange(pin.slice(0, -1)) })}
        </HStack>
      </VStack>
      <VStack justify="center" style={styles.footer}>
        {footer}
      </VStack>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.hero },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xxl },
  prompt: { flexGrow: 1 },
  message: { minHeight: 44 },
  dot: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.onHeroMuted },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  key: { flex: 1, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  compactKey: { height: SIZE.button },
  digitKey: { backgroundColor: colors.heroRaised },
  footer: { minHeight: SIZE.button },
}));
