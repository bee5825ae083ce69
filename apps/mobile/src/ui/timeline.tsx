import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { IconTile, type IconComponent } from './icon';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACING, type Tone } from './theme';

export interface TimelineItem {
  id: string;
  icon: IconComponent;
  tone?: Tone;
  title: string;
  caption: string;
  /** A note, photos or a pill. */
  content?: ReactNode;
}

export function Timeline({ items }: { items: TimelineItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map(({ id, icon, tone = 'neutral', title, caption, content }, index) => {
        const isLast = index === items.length - 1;
        return (
          <HStack key={id} gap="md" align="stretch">
            <VStack gap="xs" align="center">
              <IconTile icon={icon} tone={tone} size={32} />
              {!isLast && <View style={styles.connector} />}
            </VStack>
            <VStack fills style={!isLast && styles.spaced}>
              <View>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              </View>
              {content}
            </VStack>
          </HStack>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  spaced: { paddingBottom: SPACING.md },
}));
