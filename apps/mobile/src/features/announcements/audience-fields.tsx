import { countAnnouncementAudienceEndpoint, type AnnouncementFields } from '@car-wash/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Button, HStack, Notice, PickerField, SelectSheet, toggleValue, type BoundField } from '../../ui';
import { useCurrentSite, useEndpointQuery, useSiteName } from '../session';
import { announcementStrings } from './strings';

const MAX_NAMED_SITE_COUNT = 3;

/** Returns the names of a few sites, or the count of many. */
export function useSitesText(siteIds: string[]): string {
  const t = useStrings(announcementStrings);
  const getSiteName = useSiteName();
  return siteIds.length > MAX_NAMED_SITE_COUNT
    ? t('siteCount', { count: siteIds.length })
    : siteIds.map(getSiteName).join(', ');
}

/** Renders nothing for a manager with one site. */
export function AudienceSitesField({ value: siteIds, onChange, ...field }: BoundField<string[]>): ReactNode {
  const t = useStrings(announcementStrings);
  const tCommon = useStrings(commonStrings);
  const { activeSites } = useCurrentSite();
  const sitesText = useSitesText(siteIds);
  const [isOpen, setIsOpen] = useState(false);
  if (activeSites.length === 1) return null;

  return (
    <>
      <PickerField
        {...field}
        label={t('sites')}
        icon={ChevronDown}
        valueText={sitesText || null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('sites')}
          role="checkbox"
          options={activeSites.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={siteIds}
          onSelect={(siteId) => onChange(toggleValue(siteIds, siteId))}
          onClose={() => setIsOpen(false)}
          footer={
            <HStack>
              <Button
                fills
                variant="secondary"
                label={t('allSites')}
                onPress={() => onChange(activeSites.map(({ id }) => id))}
              />
              <Button fills label={tCommon('done')} onPress={() => setIsOpen(false)} />
            </HStack>
          }
        />
      )}
    </>
  );
}

export function AudienceCount({ siteIds, roles }: Pick<AnnouncementFields, 'siteIds' | 'roles'>): ReactNode {
  const t = useStrings(announcementStrings);
  const isEmpty = siteIds.length === 0 || roles.length === 0;
  const input = { siteIds: siteIds.join(), roles: roles.join() };
  const { data } = useEndpointQuery(countAnnouncementAudienceEndpoint, input, { isEnabled: !isEmpty });
  const count = isEmpty ? 0 : data?.memberCount;
  const message = count === undefined ? '…' : t('audienceCount', { count });
  return <Notice icon={Users} tone={count === 0 ? 'warning' : 'primary'} message={message} />;
}
