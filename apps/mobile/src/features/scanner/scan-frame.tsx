import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../ui';

export type ScanFrameShape = 'square' | 'wide';

const CORNER_SIZE = 40;
const CORNER_WIDTH = 4;

/** Four corners that show where to aim. */
export function ScanFrame({ shape }: { shape: ScanFrameShape }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles[shape]}>
      <View style={[styles.corner, { top: 0, left: 0 }]} />
      <View style={[styles.corner, { top: 0, right: 0, transform: [{ rotate: '90deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  square: { width: 232, height: 232, flexShrink: 1 },
  wide: { alignSelf: 'stretch', height: 150, flexShrink: 1 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderColor: colors.accent,
  },
}));
