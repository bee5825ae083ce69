import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Icon, type IconComponent } from './icon';
import { TONE_COLORS, useColors, type Tone } from './theme';

/** The brand motif, in the top right corner of a hero surface. */
export const HeroBubbles = memo(function HeroBubbles({ size = 160 }: { size?: number }): ReactElement {
  const { accent } = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <G fill={accent} fillOpacity={0.08} stroke={accent} strokeOpacity={0.22}>
          <Circle cx={130} cy={20} r={66} />
          <Circle cx={62} cy={84} r={18} />
          <Circle cx={32} cy={36} r={8} />
        </G>
      </Svg>
    </View>
  );
});

export function BubbleIllustration({ icon, tone = 'primary' }: { icon: IconComponent; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={160} height={120} style={StyleSheet.absoluteFill}>
        <G fill={colors[background]}>
          <Circle cx={80} cy={62} r={54} />
          <Circle cx={145} cy={22} r={13} />
          <Circle cx={15} cy={96} r={9} />
          <Circle cx={22} cy={22} r={5} />
        </G>
      </Svg>
      <Icon icon={icon} size={46} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  illustration: { width: 160, height: 120, paddingTop: 4, alignItems: 'center', justifyContent: 'center' },
});
