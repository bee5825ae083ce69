import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { MultipleChoiceField, MultipleSelectField, type BoundField } from '../../../ui';
import { useMembership } from '../../session';
import { adminStrings } from '../strings';
import { memberStrings } from './strings';

const MAX_CHIP_COUNT = 8;

/** Offers the active sites, and the archived ones that the member already has. Many sites open a searchable sheet. */
export function SitesField(field: BoundField<string[]>): ReactElement {
  const t = useStrings(memberStrings);
  const label = useStrings(adminStrings)('sites');
  const [initialSiteIds] = useState(field.value);
  const choices = useMembership()
    .sites.filter(({ id, isArchived }) => !isArchived || initialSiteIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  if (choices.length <= MAX_CHIP_COUNT) return <MultipleChoiceField {...field} label={label} choices={choices} />;
  return (
    <MultipleSelectField
      {...field}
      label={label}
      options={choices}
      formatCount={(count) => t('siteCount', { count })}
    />
  );
}
