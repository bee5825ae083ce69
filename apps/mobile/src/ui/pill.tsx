import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { Icon, type IconComponent } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <HStack gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </HStack>
  );
});

/** Marks an item that is still in the outbox. */
export function SendingPill(): ReactElement {
  return <Pill label={useStrings(commonStrings)('sending')} icon={Clock} />;
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
});
