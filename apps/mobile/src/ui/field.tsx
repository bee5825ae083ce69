import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { Icon, type IconComponent } from './icon';
import { HStack } from './layout';
import { useScrollIntoView } from './scroll-content';
import { Text } from './text';
import { createThemedStyles, RADIUS, SIZE, SPACING } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-screen-space';

export interface FocusHandle {
  focus(): void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** A form calls `focus` on its first invalid field, which brings the field into view. */
  focusRef?: Ref<FocusHandle>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <HStack role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="captionStrong" color="danger">
        {message}
      </Text>
    </HStack>
  );
}

/** The label, hint and error around any control. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  focusRef,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const t = useStrings(commonStrings);
  const hasLargeText = useHasLargeText();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView(viewRef.current) }), [scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <HStack wraps={hasLargeText} justify="space-between">
        <Text variant="captionStrong">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {t('optional')}
          </Text>
        )}
      </HStack>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon: IconComponent;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  leading,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  const t = useStrings(commonStrings);
  const text = valueText ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, styles.pickerBox, !!field.error && styles.invalidBox]}
      >
        {leading}
        <Text color={valueText === null ? 'textMuted' : 'text'} style={styles.pickerText}>
          {text}
        </Text>
        <Icon icon={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6, paddingTop: SPACING.xs },
  box: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  pickerBox: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  pickerText: { flex: 1 },
}));
