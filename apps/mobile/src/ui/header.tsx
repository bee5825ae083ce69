import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { IconButton, type Action } from './button';
import type { IconComponent } from './icon';
import { HStack } from './layout';
import { goBack } from './navigation';
import { Text } from './text';
import { SIZE, SPACING } from './theme';

export type HeaderAction = Action & { icon: IconComponent };

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Falsy entries are skipped, so an action can depend on the role. */
  actions?: (HeaderAction | false | undefined)[];
  /** Replaces the default back navigation. Null hides the back button. */
  onBack?: (() => void) | null;
}

function getActions(actions: HeaderProps['actions'] = []): HeaderAction[] {
  return actions.filter((action) => !!action);
}

export function StackHeader({ title, subtitle, actions, onBack = goBack }: HeaderProps): ReactElement {
  const t = useStrings(commonStrings);
  const visibleActions = getActions(actions);
  const sideStyle = { width: SIZE.minTouchTarget * Math.max(1, visibleActions.length) };
  return (
    <HStack gap="none" style={styles.stackHeader}>
      <View style={sideStyle}>{onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}</View>
      <View style={styles.titles}>
        <Text
          variant="bodyStrong"
          role="heading"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.stackTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <HStack gap="none" style={sideStyle}>
        {visibleActions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </HStack>
    </HStack>
  );
}

export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <HStack gap="none" style={styles.tabHeader}>
      <Text variant="title" role="heading" style={styles.titles}>
        {title}
      </Text>
      {getActions(actions).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, padding: SPACING.xs },
  stackTitle: { fontSize: 17 },
  tabHeader: { minHeight: 56, paddingLeft: SIZE.screenPadding + 2, paddingRight: SPACING.xs },
  titles: { flex: 1 },
});
