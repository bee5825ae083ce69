import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme';
import { useHasLargeText } from './use-screen-space';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

function getLayoutStyle({ gap = 'sm', align, justify, fills }: LayoutProps): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fills ? 1 : undefined,
  };
}

export function VStack({ gap, align, justify, fills, style, ...props }: LayoutProps): ReactElement {
  return <View {...props} style={[getLayoutStyle({ gap, align, justify, fills }), style]} />;
}

export function HStack({
  gap,
  align = 'center',
  justify,
  fills,
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactElement {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <View {...props} style={[getLayoutStyle({ gap, align, justify, fills }), rowStyle, style]} />;
}

/** Gives each child an equal column, such as a date field and a time field. With large text, it stacks them. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <HStack wraps gap="md" align="flex-start">
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={hasLargeText ? { width: '100%' } : { flex: 1 }}>
          {child}
        </View>
      ))}
    </HStack>
  );
}
