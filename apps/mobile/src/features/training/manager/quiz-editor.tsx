import {
  MAX_QUIZ_OPTION_COUNT,
  MAX_QUIZ_QUESTION_COUNT,
  MIN_QUIZ_OPTION_COUNT,
  removeQuizOption,
  type AuthoredQuestion,
} from '@car-wash/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n';
import { updateItem } from '../../../sync/list-updates';
import {
  BareTextInput,
  Button,
  CheckMark,
  Field,
  FieldError,
  IconButton,
  moveItem,
  Section,
  SIZE,
  SPACING,
  Text,
  TextField,
  Touchable,
  useFieldStyles,
  VStack,
  type BoundField,
} from '../../../ui';
import { trainingStrings } from '../strings';
import { useItemErrors, type CourseForm, type ItemErrors } from './course-form';
import { EditorCard, type Expansion } from './editor-card';
import { courseManagerStrings } from './strings';

interface QuestionFieldsProps {
  question: AuthoredQuestion;
  errors: ItemErrors;
  onChange: (question: AuthoredQuestion) => void;
}

function OptionInput({ question, errors, index, onChange }: QuestionFieldsProps & { index: number }): ReactElement {
  const t = useStrings(courseManagerStrings);
  const fieldStyles = useFieldStyles();
  const { options, correctOptionIndex } = question;
  const position = index + 1;
  const error = errors.getError(`options.${index}`);
  const changeText = (text: string): void =>
    onChange({ ...question, options: options.map((option, otherIndex) => (otherIndex === index ? text : option)) });

  return (
    <VStack gap="xs">
      <View style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}>
        <Touchable
          role="radio"
          aria-label={t('markCorrect', { position })}
          aria-checked={correctOptionIndex === index}
          onPress={() => onChange({ ...question, correctOptionIndex: index })}
          style={styles.correctButton}
        >
          <CheckMark isChecked={correctOptionIndex === index} color="success" />
        </Touchable>
        <BareTextInput
          aria-label={t('answerPosition', { position })}
          placeholder={t('answerPosition', { position })}
          value={options[index]}
          onChangeText={changeText}
          style={styles.optionInput}
        />
        {options.length > MIN_QUIZ_OPTION_COUNT && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t('removeAnswer', { position })}
            onPress={() => onChange(removeQuizOption(question, index))}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </VStack>
  );
}

function QuestionFields(props: QuestionFieldsProps): ReactElement {
  const t = useStrings(courseManagerStrings);
  const { question, errors, onChange } = props;
  return (
    <>
      <TextField
        multiline
        label={t('question')}
        value={question.question}
        error={errors.getError('question')}
        onChange={(text) => onChange({ ...question, question: text })}
      />
      <Field label={t('answers')} hint={t('answersHint')} error={errors.getError('correctOptionIndex')}>
        {question.options.map((_option, index) => (
          <OptionInput key={index} {...props} index={index} />
        ))}
      </Field>
      {question.options.length < MAX_QUIZ_OPTION_COUNT && (
        <Button
          variant="neutral"
          size="compact"
          icon={Plus}
          label={t('addAnswer')}
          onPress={() => onChange({ ...question, options: [...question.options, ''] })}
        />
      )}
    </>
  );
}

interface QuizEditorProps extends BoundField<AuthoredQuestion[]> {
  form: CourseForm;
  expansion: Expansion;
}

export function QuizEditor({ form, value: quiz, onChange, expansion }: QuizEditorProps): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const { system } = useDevice();
  const getItemErrors = useItemErrors(form, 'quiz');

  function addQuestion(): void {
    const id = system.generateUuid();
    onChange([...quiz, { id, question: '', options: ['', ''], correctOptionIndex: null }]);
    expansion.expandItem(id);
  }

  return (
    <Section title={tTraining('quiz')}>
      {quiz.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('noQuiz')}
        </Text>
      )}
      {quiz.map((question, index) => (
        <EditorCard
          key={question.id}
          itemId={question.id}
          expansion={expansion}
          icon={CircleQuestionMark}
          title={question.question.trim() || t('untitledQuestion', { position: index + 1 })}
          caption={t('answerCount', { count: question.options.length })}
          hasErrors={getItemErrors(index).hasErrors}
          index={index}
          itemCount={quiz.length}
          removeLabel={t('removeQuestion')}
          onMove={(fromIndex, toIndex) => onChange(moveItem(quiz, fromIndex, toIndex))}
          onRemove={() => onChange(quiz.filter(({ id }) => id !== question.id))}
        >
          <QuestionFields
            question={question}
            errors={getItemErrors(index)}
            onChange={(changedQuestion) => onChange(updateItem(quiz, question.id, () => changedQuestion))}
          />
        </EditorCard>
      ))}
      {quiz.length < MAX_QUIZ_QUESTION_COUNT && (
        <Button variant="secondary" icon={Plus} label={t('addQuestion')} onPress={addQuestion} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  correctButton: { width: SIZE.button, height: SIZE.button, alignItems: 'center', justifyContent: 'center' },
  optionInput: { flex: 1, minWidth: 0, minHeight: SIZE.minTouchTarget, paddingRight: SPACING.sm },
});
