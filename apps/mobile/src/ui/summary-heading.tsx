import type { ReactElement, ReactNode } from 'react';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { useHasLargeText } from './use-screen-space';

export const SUMMARY_PICTURE_SIZE = 56;

interface SummaryHeadingProps {
  /** An icon tile or a photo of `SUMMARY_PICTURE_SIZE`. With large text, it is above the title. */
  picture: ReactNode;
  title: string;
  /** Selectable, so that a serial number or a VIN can be copied. */
  caption?: string;
}

/** Names the subject of a screen, usually at the top of its first `Card`. */
export function SummaryHeading({ picture, title, caption }: SummaryHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const Stack = hasLargeText ? VStack : HStack;
  return (
    <Stack gap="md">
      {picture}
      <VStack fills={!hasLargeText} gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {caption ? (
          <Text selectable variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </VStack>
    </Stack>
  );
}
