import { VEHICLE_COLOUR_LABELS, vehicleColourSchema, type VehicleColour } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale, useStrings } from '../../i18n';
import { createThemedStyles, Field, HStack, RADIUS, SIZE, Touchable, type BoundField } from '../../ui';
import { claimStrings } from './strings';

/** Paint colours, which are the same in both themes. */
const PAINT_COLORS: Record<VehicleColour, string> = {
  white: '#FFFFFF',
  silver: '#C9CFD8',
  gray: '#6F7885',
  black: '#14181F',
  blue: '#2457B8',
  red: '#C42B31',
  green: '#2C7A4B',
  brown: '#6E4A2F',
  beige: '#DCC9A3',
  yellow: '#F3CB2F',
  orange: '#EB7A23',
  purple: '#6A3FA0',
};

export function ColourField({ value, onChange, ...field }: BoundField<VehicleColour | null>): ReactElement {
  const styles = useStyles();
  const t = useStrings(claimStrings);
  const { language } = useLocale();
  const label = value ? `${t('colour')} · ${VEHICLE_COLOUR_LABELS[value][language]}` : t('colour');
  return (
    <Field {...field} label={label}>
      <HStack wraps gap="none" role="radiogroup" aria-label={t('colour')}>
        {vehicleColourSchema.options.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={VEHICLE_COLOUR_LABELS[colour][language]}
            aria-checked={colour === value}
            onPress={() => onChange(colour === value ? null : colour)}
            style={styles.option}
          >
            <View style={[styles.ring, colour === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: PAINT_COLORS[colour] }]} />
            </View>
          </Touchable>
        ))}
      </HStack>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: { width: 36, height: 36, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.borderStrong },
  option: { width: '16.66%', minHeight: SIZE.minTouchTarget + 2, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
