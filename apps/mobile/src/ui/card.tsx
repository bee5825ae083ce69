import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TextButton, type Action } from './button';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useHasLargeText } from './use-screen-space';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface for free content. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Related rows on one surface, with a divider between them. */
export function RowGroup({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>{children}</View>;
}

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactElement {
  const styles = useStyles();
  return (
    <HStack wraps={useHasLargeText()} justify="space-between" style={styles.sectionHeader}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action && (
        <View style={styles.sectionAction}>
          <TextButton {...action} />
        </View>
      )}
    </HStack>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}): ReactElement {
  return (
    <VStack>
      <SectionHeader title={title} action={action} />
      {children}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  sectionHeader: { paddingTop: SPACING.sm, paddingHorizontal: 2 },
  // The touch target is taller than the heading.
  sectionAction: { marginVertical: -SPACING.md, flexShrink: 1 },
}));
