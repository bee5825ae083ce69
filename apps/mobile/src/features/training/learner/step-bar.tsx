import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, HStack, RADIUS } from '../../../ui';

/** One segment per step. It is decorative: the screen's header states the position. */
export function StepBar({ index, stepCount }: { index: number; stepCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <HStack aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <View key={stepIndex} style={[styles.step, stepIndex <= index && styles.reachedStep]} />
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
