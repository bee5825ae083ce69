import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { Button, HStack, Text, VStack, type Action } from '../../ui';

export type Decision = Action & Pick<ComponentProps<typeof Button>, 'variant'>;

/** Buttons for writes that need a connection. Offline they are disabled, and say why. */
export function DecisionButtons({ decisions, isCompact }: { decisions: Decision[]; isCompact?: boolean }): ReactNode {
  const t = useStrings(commonStrings);
  const isOnline = useIsOnline();
  if (decisions.length === 0) return null;
  return (
    <VStack>
      <HStack wraps align="stretch">
        {decisions.map((decision) => (
          <Button
            key={decision.label}
            {...decision}
            size={isCompact ? 'compact' : 'regular'}
            isDisabled={!isOnline}
            fills
          />
        ))}
      </HStack>
      {!isOnline && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('needsConnection')}
        </Text>
      )}
    </VStack>
  );
}
