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
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useStrings } from '../../i18n';
import { FONTS, RADIUS, TYPOGRAPHY, useColors, type ColorName } from '../../ui';
import { claimStrings } from './strings';

const MATERIAL_COLORS: Record<CarShape['material'], ColorName> = {
  panel: 'surfaceMuted',
  glass: 'primaryMuted',
  tire: 'textMuted',
};

type Box = CarShape['touchBox'];

const DIAGRAM_BOX: Box = { x: 0, y: 0, width: CAR_DIAGRAM_WIDTH, height: CAR_DIAGRAM_HEIGHT };
const MAX_SCALE = 1.4;
/** The SVG equivalent of `rotateBox`. */
const ROTATION = `translate(${CAR_DIAGRAM_HEIGHT} 0) rotate(90)`;

/** Rotates a box of the diagram clockwise, which moves the car's front from the left to the top. */
function rotateBox({ x, y, width, height }: Box): Box {
  return { x: CAR_DIAGRAM_HEIGHT - y - height, y: x, width: height, height: width };
}

function getTouchStyle(box: Box, frame: Box): ViewStyle {
  return {
    left: `${(100 * box.x) / frame.width}%`,
    top: `${(100 * box.y) / frame.height}%`,
    width: `${(100 * box.width) / frame.width}%`,
    height: `${(100 * box.height) / frame.height}%`,
  };
}

interface CarDiagramProps {
  areas: DamageArea[];
  /** Draws the front at the top, which needs less width. */
  isRotated?: boolean;
  /** Without it, the diagram is a picture. */
  onToggleArea?: (area: DamageArea) => void;
}

/** Hidden from screen readers: its caller shows the same areas as text, and offers them as a list. */
export function CarDiagram({ areas, isRotated, onToggleArea }: CarDiagramProps): ReactElement {
  const t = useStrings(claimStrings);
  const colors = useColors();
  const orientBox = (box: Box): Box => (isRotated ? rotateBox(box) : box);
  const frame = orientBox(DIAGRAM_BOX);
  const labelBox = orientBox({ ...CAR_FRONT_LABEL_CENTER, width: 0, height: 0 });
  const frameStyle = { aspectRatio: frame.width / frame.height, maxWidth: frame.width * (isRotated ? 1 : MAX_SCALE) };

  return (
    <View aria-hidden style={[styles.diagram, frameStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`}>
        <G transform={isRotated ? ROTATION : undefined}>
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
        </G>
        <SvgText
          x={labelBox.x}
          y={labelBox.y}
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
              getTouchStyle(orientBox(touchBox), frame),
              pressed && { backgroundColor: colors.danger },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', alignSelf: 'center' },
  touchBox: { position: 'absolute', borderRadius: RADIUS.tile, opacity: 0.2 },
});
