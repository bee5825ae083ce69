import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BubbleIllustration } from './bubbles';
import { Button, type Action } from './button';
import type { IconComponent } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { SPACING, type Tone } from './theme';

export interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <VStack gap="xl" align="center" justify="center" style={styles.container}>
      <BubbleIllustration icon={icon} tone={tone} />
      <VStack gap="xs" style={styles.text}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </VStack>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 150 },
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxxl },
});
