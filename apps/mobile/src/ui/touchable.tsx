import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.6;

/** A button, unless `role` says otherwise, that dims while pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} />
  );
}
