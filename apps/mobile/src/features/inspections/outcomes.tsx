import { inspectionOutcomeSchema, POOR_INSPECTION_SCORE_LIMIT, type InspectionOutcome } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import {
  HStack,
  Icon,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  TONE_COLORS,
  Touchable,
  useColors,
  type IconComponent,
  type Tone,
} from '../../ui';
import { inspectionStrings } from './strings';

export const OUTCOME_APPEARANCES: Record<InspectionOutcome, { icon: IconComponent; tone: Tone }> = {
  pass: { icon: Check, tone: 'success' },
  fail: { icon: X, tone: 'danger' },
  na: { icon: Minus, tone: 'neutral' },
};

export function getScoreTone(score: number | null): Tone {
  if (score === null) return 'neutral';
  if (score >= 90) return 'success';
  return score >= POOR_INSPECTION_SCORE_LIMIT ? 'warning' : 'danger';
}

interface OutcomeButtonsProps {
  label: string;
  value: InspectionOutcome | null;
  onChange: (outcome: InspectionOutcome) => void;
}

export function OutcomeButtons({ label, value, onChange }: OutcomeButtonsProps): ReactElement {
  const t = useStrings(inspectionStrings);
  const colors = useColors();
  const { system } = useDevice();

  function selectOutcome(outcome: InspectionOutcome): void {
    system.playHaptic('selection');
    if (outcome !== value) onChange(outcome);
  }

  return (
    <HStack role="radiogroup" aria-label={label}>
      {inspectionOutcomeSchema.options.map((outcome) => {
        const { icon, tone } = OUTCOME_APPEARANCES[outcome];
        const isSelected = outcome === value;
        const color = isSelected ? 'onPrimary' : 'text';
        const backgroundColor = colors[isSelected ? TONE_COLORS[tone].foreground : 'surfaceMuted'];
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOutcome(outcome)}
            style={[styles.button, { backgroundColor }]}
          >
            <Icon icon={icon} size={18} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {t(outcome)}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZE.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
