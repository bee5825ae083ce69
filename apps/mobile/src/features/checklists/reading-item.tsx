import { checklistReadingSchema, decimalTextSchema, getInputProblems, getReadingDeviation } from '@car-wash/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, View, type KeyboardTypeOptions, type TextInput } from 'react-native';
import { describeInputProblem, useLocale } from '../../i18n';
import {
  BareTextInput,
  createThemedStyles,
  FieldError,
  FONTS,
  SPACING,
  Text,
  useFieldStyles,
  useIsNarrowScreen,
} from '../../ui';
import { runItemStyles, RunItemText, type RunItemProps } from './run-item-text';
import type { TypedTexts } from './use-typed-texts';

const MAX_READING_LENGTH = 16;

/** The iOS decimal pad has no minus sign. */
export const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const readingTextSchema = decimalTextSchema.pipe(checklistReadingSchema.nullable());

export function ReadingItem({ typedTexts, ...props }: RunItemProps & { typedTexts: TypedTexts }): ReactElement {
  const { item, answer, isReadOnly, isHighlighted, onChange } = props;
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { language } = useLocale();
  const isStacked = useIsNarrowScreen();
  const maxFontScale = isStacked ? 2 : 1.3;
  const inputRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState(typedTexts.get(item.id) ?? null);
  const [isEditing, setIsEditing] = useState(false);
  const savedValue = answer?.value ?? null;
  const reading = readingTextSchema.safeParse(typedText ?? '');
  const [problem] = reading.error ? Object.values(getInputProblems(reading.error)) : [];
  const error = problem && (!isEditing || isHighlighted) ? describeInputProblem(problem, language) : undefined;

  function changeText(text: string): void {
    typedTexts.set(item.id, text);
    setTypedText(text);
  }

  // Saving on each keystroke would report the 1 of 105 as out of range.
  function saveText(): void {
    setIsEditing(false);
    if (typedText === null || !reading.success) return;
    const isUnsaved = typedTexts.delete(item.id);
    if (isUnsaved && reading.data !== savedValue) onChange(item, { value: reading.data });
    setTypedText(null);
  }

  return (
    <>
      <View style={[runItemStyles.row, isStacked && styles.stackedRow]}>
        <RunItemText {...props} isHighlighted={isHighlighted && !error} />
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => inputRef.current?.focus()}
          style={[
            fieldStyles.box,
            styles.box,
            isStacked && styles.stackedBox,
            isReadOnly && styles.readOnlyBox,
            getReadingDeviation(item, savedValue) && styles.outOfRangeBox,
            isEditing && fieldStyles.focusedBox,
            !!error && fieldStyles.invalidBox,
          ]}
        >
          <BareTextInput
            ref={inputRef}
            aria-label={item.label}
            value={typedText ?? String(savedValue ?? '')}
            readOnly={isReadOnly}
            keyboardType={(item.min ?? 0) < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            returnKeyType="done"
            maxLength={MAX_READING_LENGTH}
            maxFontSizeMultiplier={maxFontScale}
            selectTextOnFocus
            onChangeText={changeText}
            onFocus={() => setIsEditing(true)}
            onBlur={saveText}
            style={styles.input}
          />
          {item.unit ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.unit}
            >
              {item.unit}
            </Text>
          ) : null}
        </Pressable>
      </View>
      {error ? (
        <View style={runItemStyles.details}>
          <FieldError message={error} />
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { width: 104, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  stackedRow: { flexWrap: 'wrap' },
  stackedBox: { width: '100%' },
  readOnlyBox: { borderColor: colors.border, backgroundColor: colors.background },
  outOfRangeBox: { borderColor: colors.warning, boxShadow: `0 0 0 1px ${colors.warning}` },
  input: { paddingHorizontal: 0, fontFamily: FONTS.bold, fontVariant: ['tabular-nums'], textAlign: 'right' },
  unit: { maxWidth: '50%' },
}));
