import { Children, memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal digit widths, for times and counts. */
  isTabular?: boolean;
}

// The two largest variants are readable at their base size, and would not fit the screen at 200%.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = { display: 1.15, title: 1.4 };

const SPACE_BEFORE_UNIT = /(\d) (?=(?:h|m|min|km|AM|PM)(?![\wÀ-ÿ]))/g;

/** Replaces the space in `30 m` or `6:00 AM` with a no-break space. */
function joinUnits(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return Children.map(children, joinUnits);
  return typeof children === 'string' ? children.replace(SPACE_BEFORE_UNIT, '$1\u00A0') : children;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {props.selectable ? children : joinUnits(children)}
    </NativeText>
  );
});
