import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../device/context';
import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SIZE, SPACING } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText, useIsSmallScreen } from './use-screen-space';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SingleChoiceProps<Value> {
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Switches between a few fixed views of a screen. Labels that do not fit on one line continue on a second. */
export function Segments<Value extends string>({ choices, value, onChange }: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isSmallScreen = useIsSmallScreen();
  const textVariant = isSmallScreen && choices.length > 2 ? 'label' : 'captionStrong';
  // Large text spreads four segments evenly over two lines.
  const minWidth = hasLargeText && choices.length > 3 ? '49%' : SIZE.minTouchTarget;
  return (
    <View role="tablist" style={styles.segments}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.segmentLabel, isSelected && styles.selectedSegmentLabel]}>
              <Text
                variant={textVariant}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
}

export function Chip({ label, icon, isSelected = false, role = 'button', onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const { system } = useDevice();
  const color = isSelected ? 'primary' : 'text';
  const leadingIcon = icon ?? (isSelected && role === 'checkbox' ? Check : undefined);

  function handlePress(): void {
    system.playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChoiceField<Value extends string | number>({
  choices,
  value,
  onChange,
  ...field
}: FieldProps & SingleChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <HStack wraps role="radiogroup" aria-label={field.label}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </HStack>
    </Field>
  );
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface MultipleChoiceFieldProps<Value> extends FieldProps {
  choices: Choice<Value>[];
  value: Value[];
  onChange: (values: Value[]) => void;
}

export function MultipleChoiceField<Value extends string | number>({
  choices,
  value: values,
  onChange,
  ...field
}: MultipleChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <HStack wraps>
        {choices.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </HStack>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: SIZE.minTouchTarget, paddingVertical: 3 },
  segmentLabel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  selectedSegmentLabel: { backgroundColor: colors.surfaceSelected, boxShadow: `0 1px 3px -1px ${colors.scrim}` },
  chip: {
    minHeight: SIZE.minTouchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
