import type { Course, QuizResult } from '@car-wash/domain';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { Button, Card, HStack, Notice, ProgressRing, Row, RowGroup, Screen, Section, Text, VStack } from '../../../ui';
import { trainingStrings } from '../strings';

const SCORE_RING_SIZE = 200;

/** A result with the questions and the pass mark that it was graded against. */
export interface GradedAttempt extends Pick<Course, 'quiz' | 'passPercent'> {
  answers: number[];
  result: QuizResult;
}

interface QuizResultViewProps {
  course: Course;
  attempt: GradedAttempt;
  onRetake: () => void;
}

export function QuizResultView({ course, attempt, onRetake }: QuizResultViewProps): ReactElement {
  const t = useStrings(trainingStrings);
  const tCommon = useStrings(commonStrings);
  const { quiz, answers, passPercent } = attempt;
  const { score, isPassed, missedQuestionIds } = attempt.result;
  const color = isPassed ? 'success' : 'warning';
  const retakeAction = { label: t('retake'), icon: RotateCcw, onPress: onRetake };
  const exitAction = {
    label: isPassed ? tCommon('done') : t('review'),
    onPress: () => router.dismissTo(`/training/${course.id}`),
  };
  const correctText = t('correctCount', { correct: quiz.length - missedQuestionIds.length, total: quiz.length });

  return (
    <Screen
      title={course.title}
      footer={
        <HStack wraps align="stretch">
          <Button fills variant="secondary" {...(isPassed ? retakeAction : exitAction)} />
          <Button fills {...(isPassed ? exitAction : retakeAction)} />
        </HStack>
      }
    >
      <Card>
        <VStack gap="md" align="center" aria-live="polite">
          <ProgressRing fraction={score / 100} size={SCORE_RING_SIZE} color={color}>
            <Text variant="display" isTabular>
              {score}%
            </Text>
          </ProgressRing>
          <VStack gap="xs">
            <Text variant="title" role="heading" color={color} isCentered>
              {t(isPassed ? 'resultPassed' : 'resultFailed')}
            </Text>
            <Text color="textMuted" isCentered>
              {correctText} · {t('passMark', { percent: passPercent })}
            </Text>
          </VStack>
        </VStack>
      </Card>
      {!isPassed && course.enrollment.passedAt !== null && <Notice tone="success" message={t('earlierPassCounts')} />}
      {missedQuestionIds.length > 0 && (
        <Section title={t('missedQuestions')}>
          <RowGroup>
            {quiz.map(
              ({ id, question, options }, index) =>
                missedQuestionIds.includes(id) && (
                  <Row
                    key={id}
                    icon={X}
                    iconTone="danger"
                    title={question}
                    caption={t('yourAnswer', { answer: options[answers[index] ?? 0] ?? '' })}
                  />
                ),
            )}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
