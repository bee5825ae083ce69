import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BubbleIllustration } from './bubbles';
import type { IconComponent } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

/** An illustration and a short explanation above a short form. */
export function Introduction({
  icon,
  title,
  message,
}: {
  icon: IconComponent;
  title?: string;
  message: string;
}): ReactElement {
  return (
    <VStack align="center" style={styles.introduction}>
      <BubbleIllustration icon={icon} />
      {title ? (
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({ introduction: { padding: SPACING.md }, message: { width: '100%', maxWidth: 300 } });
