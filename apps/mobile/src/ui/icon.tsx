import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, TONE_COLORS, useColors, type ColorName, type Tone } from './theme';

export type IconComponent = LucideIcon;

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});

/** An icon on a tinted square: the leading element of a row. */
export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = SIZE.leading,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const borderRadius = (RADIUS.tile * size) / SIZE.leading;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
});
