import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, View } from 'react-native';
import { useAsyncPress, type PressHandler } from './feedback';
import { Icon, IconTile, type IconComponent } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { RADIUS, SIZE, SPACING, useColors, type ColorName, type Tone } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-screen-space';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  caption?: string;
  captionColor?: ColorName;
  /** Truncates the caption, for previews of long text. */
  captionLineCount?: number;
  /** Omitted with large text, which needs the width. */
  icon?: IconComponent;
  iconTone?: Tone;
  /** An avatar or a photo, in place of `icon`. */
  leading?: ReactNode;
  /** Pills or a progress bar below the caption. */
  children?: ReactNode;
}

/** A `trailing` element that leaves the title too little width moves below the text. */
function RowContent({
  title,
  titleColor,
  caption,
  captionColor = 'textMuted',
  captionLineCount,
  icon,
  iconTone,
  leading,
  trailing,
  children,
}: RowContentProps & { trailing?: ReactNode }): ReactElement {
  const hasLargeText = useHasLargeText();
  const minTextWidth = hasLargeText ? '70%' : '42%';
  return (
    <>
      {icon ? !hasLargeText && <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" color={captionColor} numberOfLines={captionLineCount}>
              {caption}
            </Text>
          ) : null}
          {children ? (
            <HStack wraps gap="xs" style={styles.details}>
              {children}
            </HStack>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
}

export interface RowProps extends RowContentProps {
  /** A string is shown as muted text. A pressable row defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function Row({ trailing, onPress, ...content }: RowProps): ReactElement {
  const colors = useColors();
  const { isBusy, handlePress } = useAsyncPress(onPress);

  const hasChevron = trailing === undefined && !!onPress && !isBusy;

  function renderTrailing(): ReactNode {
    if (isBusy) return <ActivityIndicator aria-hidden color={colors.primary} />;
    if (typeof trailing !== 'string') return trailing;
    return (
      <Text variant="caption" color="textMuted" isTabular>
        {trailing}
      </Text>
    );
  }

  const children = (
    <>
      <RowContent {...content} trailing={renderTrailing()} />
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable aria-busy={isBusy} onPress={handlePress} style={styles.row}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {/* The text extends the switch's touch target. A screen reader operates the switch itself. */}
      <Pressable accessible={false} focusable={false} onPress={() => onChange(!value)} style={styles.switchLabel}>
        <RowContent {...content} />
      </Pressable>
      <Switch
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        thumbColor={colors.onHero}
      />
    </View>
  );
}

/** A round check mark. Its parent is the touch target. */
export function CheckMark({ isChecked, color = 'primary' }: { isChecked: boolean; color?: ColorName }): ReactElement {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors[color], borderColor: colors[color] }
    : { borderColor: colors.borderStrong };
  return (
    <View style={[styles.checkMark, colorStyle]}>{isChecked && <Icon icon={Check} size={16} color="onPrimary" />}</View>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: PressHandler;
}

export function ChoiceRow({ isSelected, role = 'radio', onPress, ...content }: ChoiceRowProps): ReactElement {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={handlePress} style={styles.row}>
      <RowContent {...content} />
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, gap: 1 },
  switchLabel: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { paddingTop: SPACING.xs },
  trailing: { maxWidth: '100%' },
  checkMark: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
