import type { StarterCategory } from '@car-wash/domain';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button } from '../../ui';
import { useIsManager } from '../session';
import { starterStrings } from './strings';

/** Offers one category in an empty state. Renders nothing for staff. */
export function StarterContentButton({ category }: { category: StarterCategory }): ReactNode {
  const t = useStrings(starterStrings);
  if (!useIsManager()) return null;
  return (
    <Button
      variant="secondary"
      icon={PackagePlus}
      label={t('offer')}
      onPress={() => router.push({ pathname: '/starter-content', params: { category } })}
    />
  );
}
