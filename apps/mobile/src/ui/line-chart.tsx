import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { FONTS, SPACING, TYPOGRAPHY, useColors } from './theme';

const CHART_HEIGHT = 128;
const PLOT_INSET = 10;
const AXIS_CHARACTER_WIDTH = 8;
const MIN_TICK_DISTANCE = 16;

export interface ChartPoint {
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
  value: number;
  isFlagged?: boolean;
}

interface LineChartProps {
  points: ChartPoint[];
  /** Drawn as a band. A null bound is open. */
  normalRange?: { min: number | null; max: number | null };
  /** Values that the vertical axis includes, besides the points and the range. */
  axisValues?: number[];
  startLabel: string;
  endLabel: string;
  accessibilityLabel: string;
}

export function LineChart({ points, normalRange, axisValues = [], ...labels }: LineChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const bounds = [normalRange?.min, normalRange?.max].filter((bound) => typeof bound === 'number');
  const values = [...points.map((point) => point.value), ...bounds, ...axisValues];
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);

  function getY(value: number): number {
    const fraction = highestValue === lowestValue ? 0.5 : (value - lowestValue) / (highestValue - lowestValue);
    return CHART_HEIGHT - PLOT_INSET - fraction * (CHART_HEIGHT - 2 * PLOT_INSET);
  }

  const ticks: number[] = [];
  for (const value of [...bounds, ...axisValues, lowestValue, highestValue]) {
    if (ticks.every((tick) => Math.abs(getY(tick) - getY(value)) >= MIN_TICK_DISTANCE)) ticks.push(value);
  }
  const axisWidth = Math.max(...ticks.map((tick) => String(tick).length)) * AXIS_CHARACTER_WIDTH + SPACING.sm;
  const getX = (position: number): number => axisWidth + PLOT_INSET + position * (width - axisWidth - 2 * PLOT_INSET);
  const bandTop = getY(normalRange?.max ?? highestValue);
  const bandHeight = getY(normalRange?.min ?? lowestValue) - bandTop;

  return (
    <VStack gap="xs" accessible role="img" aria-label={labels.accessibilityLabel}>
      <View style={{ height: CHART_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {bounds.length > 0 && (
              <Rect
                x={axisWidth}
                y={bandTop}
                width={width - axisWidth}
                height={bandHeight}
                fill={colors.successMuted}
              />
            )}
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={axisWidth} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
                <SvgText
                  x={axisWidth - SPACING.sm}
                  y={getY(tick) + SPACING.xs}
                  textAnchor="end"
                  fontFamily={FONTS.semibold}
                  fontSize={TYPOGRAPHY.label.fontSize}
                  fill={colors.textMuted}
                >
                  {String(tick)}
                </SvgText>
              </G>
            ))}
            <Polyline
              points={points.map(({ position, value }) => `${getX(position)},${getY(value)}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map(({ position, value, isFlagged }, index) => (
              <Circle
                key={position}
                cx={getX(position)}
                cy={getY(value)}
                r={isFlagged || index === points.length - 1 ? 5 : 2.5}
                fill={isFlagged ? colors.warning : colors.primary}
              />
            ))}
          </Svg>
        )}
      </View>
      <HStack justify="space-between" style={{ paddingLeft: axisWidth }}>
        <Text variant="label" color="textMuted">
          {labels.startLabel}
        </Text>
        <Text variant="label" color="textMuted">
          {labels.endLabel}
        </Text>
      </HStack>
    </VStack>
  );
}
