import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, FONTS, RADIUS, SIZE, SPACING, TYPOGRAPHY, useColors } from './theme';
import { useHasLargeText } from './use-screen-space';

/** A text input in the app's font and colours, with no frame. */
export function BareTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  /** Shown after the value, such as `days`. */
  unit?: string;
  /** A button or an icon at the end of the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  focusRef,
  onChange,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(focusRef, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, !!error && fieldStyles.invalidBox]}>
        <BareTextInput
          ref={inputRef}
          aria-label={label}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.framedInput, inputProps.multiline && styles.multilineInput]}
        />
        {unit ? (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

export function EmailField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }): ReactElement {
  const t = useStrings(commonStrings);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function SearchField({
  value,
  onChange,
  placeholder,
}: {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}): ReactElement {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const label = placeholder ?? t('search');
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.searchBox}>
      <Icon icon={Search} color="textMuted" />
      <BareTextInput
        aria-label={label}
        placeholder={hasLargeText ? t('search') : label}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && <IconButton icon={X} label={t('clearSearch')} color="textMuted" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.minTouchTarget,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  framedInput: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  unit: { paddingRight: SPACING.lg },
  multilineInput: { minHeight: 112, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
