import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncPress, type PressHandler } from './feedback';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { RADIUS, SIZE, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText, useIsSmallScreen } from './use-screen-space';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryMuted', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onHero: { background: 'heroRaised', foreground: 'onHero' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const HEIGHTS = { compact: SIZE.minTouchTarget, regular: SIZE.button, large: SIZE.listRow };

export interface Action {
  label: string;
  icon?: IconComponent;
  /** The button is busy while a returned promise is pending, and shows its failure. */
  onPress: PressHandler;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof HEIGHTS;
  /** Shares the width of an `HStack` with its siblings. With large text it takes a whole line of one that `wraps`. */
  fills?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  fills,
  isDisabled,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const press = useAsyncPress(onPress);
  const isBusy = press.isBusy || props.isBusy === true;
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasLargeText = useHasLargeText();
  const isSmallScreen = useIsSmallScreen();
  const hasRoomForIcon = !hasLargeText && !(isSmallScreen && fills);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={press.handlePress}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: colors[background] },
        fills && (hasLargeText ? styles.wholeLine : styles.filling),
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && hasRoomForIcon && <Icon icon={icon} color={foreground} />
      )}
      <Text variant={size === 'large' ? 'heading' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({ label, onPress, color = 'primary' }: Action & { color?: ColorName }): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={handlePress}
      hitSlop={{ left: SPACING.md, right: SPACING.md }}
      style={styles.textButton}
    >
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'primary',
  background,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }, isDisabled && styles.disabled]}
    >
      <View>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} size={24} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  filling: { flex: 1, paddingHorizontal: SPACING.xs },
  wholeLine: { flexBasis: '100%', flexShrink: 1, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.4 },
  textButton: {
    minHeight: SIZE.minTouchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconButton: {
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
