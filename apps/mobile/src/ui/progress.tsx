import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADIUS, useColors, type ColorName } from './theme';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressProps & { label: string; trackColor?: ColorName }): ReactElement {
  const colors = useColors();
  const percent = Math.round(clampFraction(fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** A ring around `children`, which state the value as text. */
export function ProgressRing({
  fraction,
  size,
  color = 'primary',
  children,
}: ProgressProps & { size: number; children: ReactNode }): ReactElement {
  const colors = useColors();
  const strokeWidth = Math.max(5, size / 18);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.ringGraphic}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampFraction(fraction), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: 6, maxHeight: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringGraphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
