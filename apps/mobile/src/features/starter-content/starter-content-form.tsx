import {
  addStarterItemsEndpoint,
  businessTypeSchema,
  getSiteChecklistsEndpoint,
  getSiteEquipmentEndpoint,
  getSiteInspectionsEndpoint,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  listCoursesEndpoint,
  listManagedCoursesEndpoint,
  listStarterItemsEndpoint,
  starterCategorySchema,
  type BusinessType,
  type StarterCategory,
} from '@car-wash/domain';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import { Button, ChoiceField, Notice, QueryContent, Screen, useCurrentScreenCheck, useFeedback } from '../../ui';
import type { FormFrame } from '../admin/form-frame';
import { LANGUAGE_CHOICES } from '../profile/strings';
import { useCurrentSite, useEndpointQuery, useRuntime } from '../session';
import { CategorySection } from './category-section';
import { starterStrings } from './strings';

const AFFECTED_QUERIES = [
  listStarterItemsEndpoint,
  getSiteChecklistsEndpoint,
  listChecklistRunsEndpoint,
  listChecklistReadingsEndpoint,
  getSiteInspectionsEndpoint,
  getSiteEquipmentEndpoint,
  listManagedCoursesEndpoint,
  listCoursesEndpoint,
];

interface StarterContentFormProps extends FormFrame {
  /** Limits the form to one category. */
  category?: StarterCategory;
  /** Adds a button that calls `onSaved` without adding anything. */
  isSkippable?: boolean;
}

/** Adds the selected items to the current site. `submitLabel` names the button while nothing is selected. */
export function StarterContentForm(props: StarterContentFormProps): ReactElement {
  const { category, isSkippable, introduction, submitLabel, onSaved, ...frame } = props;
  const t = useStrings(starterStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const isCurrentScreen = useCurrentScreenCheck();
  const siteId = useCurrentSite().site.id;
  const [businessType, setBusinessType] = useState<BusinessType>('express_tunnel');
  const [language, setLanguage] = useState(useLocale().language);
  // Every item starts selected, including those of a business type that is chosen later.
  const [deselectedKeys, setDeselectedKeys] = useState<string[]>([]);
  const query = useEndpointQuery(listStarterItemsEndpoint, { siteId, businessType, language });

  const categories = category ? [category] : starterCategorySchema.options;
  const selectedKeys = (query.data?.items ?? [])
    .filter((item) => categories.includes(item.category) && !item.isAdded && !deselectedKeys.includes(item.key))
    .map(({ key }) => key);
  const isLoading = query.data === undefined;
  const hasSelection = selectedKeys.length > 0;

  function changeSelection(itemKeys: string[], isSelected: boolean): void {
    const otherKeys = deselectedKeys.filter((key) => !itemKeys.includes(key));
    setDeselectedKeys(isSelected ? otherKeys : [...otherKeys, ...itemKeys]);
  }

  async function submitSelection(): Promise<void> {
    if (hasSelection) {
      await writeOnline(addStarterItemsEndpoint, { siteId, language, itemKeys: selectedKeys }, AFFECTED_QUERIES);
      showSuccess(t('added'));
    }
    if (isCurrentScreen()) await onSaved();
  }

  return (
    <Screen
      {...frame}
      needsConnection
      footer={
        (!isLoading || isSkippable) && (
          <>
            {!isLoading && (
              <Button
                label={hasSelection ? t('addSelected', { count: selectedKeys.length }) : submitLabel}
                onPress={submitSelection}
              />
            )}
            {isSkippable && (hasSelection || isLoading) && (
              <Button variant="neutral" size="compact" label={t('skip')} onPress={onSaved} />
            )}
          </>
        )
      }
    >
      {introduction}
      <ChoiceField
        label={t('businessType')}
        choices={businessTypeSchema.options.map((value) => ({ value, label: t(value) }))}
        value={businessType}
        onChange={setBusinessType}
      />
      <ChoiceField label={t('language')} choices={LANGUAGE_CHOICES} value={language} onChange={setLanguage} />
      <QueryContent query={query}>
        {({ items }) =>
          categories.map((sectionCategory) => (
            <CategorySection
              key={sectionCategory}
              category={sectionCategory}
              items={items.filter((item) => item.category === sectionCategory)}
              selectedKeys={selectedKeys}
              onSelectionChange={changeSelection}
            />
          ))
        }
      </QueryContent>
      {!isLoading && <Notice tone="primary" icon={Info} message={t('editableNote')} />}
    </Screen>
  );
}
