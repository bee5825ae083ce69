import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

interface PeriodNavigatorProps {
  title: string;
  caption?: string;
  onPrevious: () => void;
  /** Omit it at the last period. */
  onNext?: () => void;
}

export function PeriodNavigator({ title, caption, onPrevious, onNext }: PeriodNavigatorProps): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <HStack style={styles.navigator}>
      <IconButton icon={ChevronLeft} label={t('previous')} onPress={onPrevious} />
      <VStack fills gap="none">
        <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        ) : null}
      </VStack>
      <IconButton icon={ChevronRight} label={t('next')} isDisabled={!onNext} onPress={() => onNext?.()} />
    </HStack>
  );
}

const styles = StyleSheet.create({ navigator: { marginHorizontal: -SPACING.sm } });
