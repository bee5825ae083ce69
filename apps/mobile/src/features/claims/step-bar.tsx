import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { createThemedStyles, HStack, RADIUS, SIZE, SPACING, Text, Touchable } from '../../ui';
import { claimStrings } from './strings';
import { CLAIM_STEPS, type ClaimStep } from './use-claim-form';

/** Shows progress, and opens any step: a customer who wants to leave can be asked for their name first. */
export function StepBar({ step, onSelect }: { step: ClaimStep; onSelect: (step: ClaimStep) => void }): ReactElement {
  const styles = useStyles();
  const t = useStrings(claimStrings);
  return (
    <HStack role="tablist" gap="xs" style={styles.bar}>
      {CLAIM_STEPS.map((otherStep, index) => (
        <Touchable
          key={otherStep}
          role="tab"
          aria-selected={otherStep === step}
          onPress={() => onSelect(otherStep)}
          style={styles.step}
        >
          <View style={[styles.track, index <= CLAIM_STEPS.indexOf(step) && styles.reachedTrack]} />
          <Text
            variant="label"
            color={otherStep === step ? 'primary' : 'textMuted'}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {t(otherStep)}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The touch targets extend into the toolbar's padding.
  bar: { marginBottom: -SPACING.sm },
  step: { flex: 1, minHeight: SIZE.minTouchTarget, justifyContent: 'center', gap: 6 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedTrack: { backgroundColor: colors.primary },
}));
