import {
  CAR_DIAGRAM_HEIGHT,
  CAR_DIAGRAM_WIDTH,
  CAR_FRONT_LABEL_CENTER,
  CAR_SHAPES,
  type CarShape,
  type DamageArea,
} from '@car-wash/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useStrings } from '../../i18n';
import { FONTS, RADIUS, TYPOGRAPHY, useColors, type ColorName } from '../../ui';
import { claimStrings } from './strings';

const MATERIAL_COLORS: Record<CarShape['material'], ColorName> = {
  panel: 'surfaceMuted',
  glass: 'primaryMuted',
  tire: 'textMuted',
};

function getTouchStyle({ x, y, width, height }: CarShape['touchBox']): ViewStyle {
  return {
    left: `${(100 * x) / CAR_DIAGRAM_WIDTH}%`,
    top: `${(100 * y) / CAR_DIAGRAM_HEIGHT}%`,
    width: `${(100 * width) / CAR_DIAGRAM_WIDTH}%`,
    height: `${(100 * height) / CAR_DIAGRAM_HEIGHT}%`,
  };
}

interface CarDiagramProps {
  areas: DamageArea[];
  /** Without it, the diagram is a picture. */
  onToggleArea?: (area: DamageArea) => void;
}

/** Hidden from screen readers: its caller shows the same areas as text, and offers them as a list. */
export function CarDiagram({ areas, onToggleArea }: CarDiagramProps): ReactElement {
  const t = useStrings(claimStrings);
  const colors = useColors();
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CAR_DIAGRAM_WIDTH} ${CAR_DIAGRAM_HEIGHT}`}>
        {CAR_SHAPES.map(({ area, material, path }) => {
          const isDamaged = areas.includes(area);
          return (
            <Path
              key={area}
              d={path}
              fill={colors[isDamaged ? 'dangerMuted' : MATERIAL_COLORS[material]]}
              stroke={isDamaged ? colors.danger : colors.borderStrong}
              strokeWidth={isDamaged ? 2.25 : 1}
              strokeLinejoin="round"
            />
          );
        })}
        <SvgText
          {...CAR_FRONT_LABEL_CENTER}
          dy={TYPOGRAPHY.label.fontSize / 3}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={TYPOGRAPHY.label.fontSize}
          fill={colors.textMuted}
        >
          {t('front')}
        </SvgText>
      </Svg>
      {onToggleArea &&
        CAR_SHAPES.map(({ area, touchBox }) => (
          <Pressable
            key={area}
            testID={`car-area-${area}`}
            onPress={() => onToggleArea(area)}
            style={({ pressed }) => [
              styles.touchBox,
              getTouchStyle(touchBox),
              pressed && { backgroundColor: colors.danger },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', maxWidth: 480, alignSelf: 'center', aspectRatio: CAR_DIAGRAM_WIDTH / CAR_DIAGRAM_HEIGHT },
  touchBox: { position: 'absolute', borderRadius: RADIUS.tile, opacity: 0.2 },
});
