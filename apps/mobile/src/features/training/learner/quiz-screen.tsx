import { listAssignedCoursesEndpoint, listCoursesEndpoint, submitQuizEndpoint, type Course } from '@car-wash/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { commonStrings, useStrings } from '../../../i18n';
import {
  Button,
  CheckMark,
  createThemedStyles,
  HStack,
  IconButton,
  Notice,
  RADIUS,
  Screen,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useDiscardConfirmation,
  VStack,
} from '../../../ui';
import { useRuntime } from '../../session';
import { trainingStrings } from '../strings';
import { QuizResultView, type GradedAttempt } from './quiz-result';
import { RouteCourse } from './route-course';
import { StepBar } from './step-bar';

interface QuizOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function QuizOption({ label, isSelected, onPress }: QuizOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <CheckMark isChecked={isSelected} />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

interface QuizQuestionsProps {
  course: Course;
  hasQuizChanged: boolean;
  onGraded: (attempt: GradedAttempt) => void;
}

function QuizQuestions({ course, hasQuizChanged, onGraded }: QuizQuestionsProps): ReactElement {
  const t = useStrings(trainingStrings);
  const tCommon = useStrings(commonStrings);
  const styles = useStyles();
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { id: courseId, quiz, quizVersion, passPercent } = course;
  const [index, setIndex] = useState(0);
  // Each set of answers has its own id, so a repeated request returns the result of exactly those answers.
  const [{ answers, attemptId }, setAttempt] = useState({ answers: [] as number[], attemptId: '' });
  const isLastQuestion = index === quiz.length - 1;
  useDiscardConfirmation(answers.length > 0, () => false);

  function selectOption(optionIndex: number): void {
    system.playHaptic('selection');
    const changedAnswers = [...answers];
    changedAnswers[index] = optionIndex;
    setAttempt({ answers: changedAnswers, attemptId: system.generateUuid() });
  }

  async function submitAnswers(): Promise<void> {
    const submission = { courseId, attemptId, quizVersion, answers };
    const result = await writeOnline(submitQuizEndpoint, submission, [
      listCoursesEndpoint,
      listAssignedCoursesEndpoint,
    ]);
    system.playHaptic(result.isPassed ? 'success' : 'error');
    onGraded({ quiz, passPercent, answers, result });
  }

  const footer = (
    <HStack>
      {index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={tCommon('previous')}
          background="primaryMuted"
          onPress={() => setIndex(index - 1)}
        />
      )}
      <Button
        fills
        label={isLastQuestion ? t('submitAnswers') : tCommon('next')}
        isDisabled={answers[index] === undefined}
        onPress={isLastQuestion ? submitAnswers : () => setIndex(index + 1)}
      />
    </HStack>
  );

  return (
    <Screen
      needsConnection
      title={t('quiz')}
      subtitle={t('questionPosition', { position: index + 1, total: quiz.length })}
      toolbar={<StepBar index={index} stepCount={quiz.length} />}
      footer={footer}
    >
      {hasQuizChanged && index === 0 && <Notice message={t('quizChanged')} />}
      <Text variant="heading" role="heading" aria-live="polite" style={styles.question}>
        {quiz[index]?.question}
      </Text>
      <VStack key={index} role="radiogroup" aria-label={quiz[index]?.question} gap="md">
        {quiz[index]?.options.map((option, optionIndex) => (
          <QuizOption
            key={optionIndex}
            label={option}
            isSelected={answers[index] === optionIndex}
            onPress={() => selectOption(optionIndex)}
          />
        ))}
      </VStack>
    </Screen>
  );
}

function Quiz({ course }: { course: Course }): ReactElement {
  const [gradedAttempt, setGradedAttempt] = useState<GradedAttempt | null>(null);
  const [startedVersion, setStartedVersion] = useState(course.quizVersion);

  function retakeQuiz(): void {
    setGradedAttempt(null);
    setStartedVersion(course.quizVersion);
  }

  if (gradedAttempt) return <QuizResultView course={course} attempt={gradedAttempt} onRetake={retakeQuiz} />;
  // The key discards answers to an earlier version.
  return (
    <QuizQuestions
      key={course.quizVersion}
      course={course}
      hasQuizChanged={course.quizVersion !== startedVersion}
      onGraded={setGradedAttempt}
    />
  );
}

export function QuizScreen(): ReactElement {
  return <RouteCourse>{(course) => (course.quiz.length > 0 ? <Quiz course={course} /> : null)}</RouteCourse>;
}

const useStyles = createThemedStyles((colors) => ({
  question: { fontSize: 22, lineHeight: 29, paddingVertical: SPACING.sm },
  option: {
    minHeight: SIZE.listRow + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
