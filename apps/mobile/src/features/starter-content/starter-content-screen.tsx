import { starterCategorySchema } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { goBack } from '../../ui';
import { RoleGuard, useCurrentSite } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { StarterContentForm } from './starter-content-form';
import { starterStrings } from './strings';

export function StarterContentScreen(): ReactElement {
  const t = useStrings(starterStrings);
  const tCommon = useStrings(commonStrings);
  const { site } = useCurrentSite();
  const siteSwitcher = useSiteSwitcher();
  const { category } = useLocalSearchParams<{ category?: string }>();
  return (
    <RoleGuard minimumRole="manager">
      <StarterContentForm
        title={t('title')}
        subtitle={site.name}
        actions={[siteSwitcher.action]}
        category={starterCategorySchema.safeParse(category).data}
        submitLabel={tCommon('done')}
        onSaved={goBack}
      />
      {siteSwitcher.sheet}
    </RoleGuard>
  );
}
