import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { Button, MultipleChoiceField, PickerField, SelectSheet, toggleValue, type BoundField } from '../../../ui';
import { useMembership } from '../../session';
import { adminStrings } from '../strings';
import { memberStrings } from './strings';

const MAX_CHIP_COUNT = 8;

/** Offers the active sites, and the archived ones that the member already has. Many sites open a searchable sheet. */
export function SitesField({ value: siteIds, onChange, ...field }: BoundField<string[]>): ReactElement {
  const t = useStrings(memberStrings);
  const tCommon = useStrings(commonStrings);
  const label = useStrings(adminStrings)('sites');
  const [initialSiteIds] = useState(siteIds);
  const [isOpen, setIsOpen] = useState(false);
  const choices = useMembership()
    .sites.filter(({ id, isArchived }) => !isArchived || initialSiteIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  if (choices.length <= MAX_CHIP_COUNT) {
    return <MultipleChoiceField {...field} label={label} choices={choices} value={siteIds} onChange={onChange} />;
  }
  const valueText =
    siteIds.length > 1
      ? t('siteCount', { count: siteIds.length })
      : (choices.find(({ value }) => value === siteIds[0])?.label ?? null);
  return (
    <>
      <PickerField {...field} label={label} icon={ChevronDown} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={label}
          role="checkbox"
          options={choices}
          selectedValues={siteIds}
          onSelect={(siteId) => onChange(toggleValue(siteIds, siteId))}
          onClose={() => setIsOpen(false)}
          footer={<Button label={tCommon('done')} onPress={() => setIsOpen(false)} />}
        />
      )}
    </>
  );
}
