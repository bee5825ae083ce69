import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { IconTile, SelectField, SelectSheet, type BoundField, type SelectOption } from '../../ui';
import { useCurrentSite, useMembership } from './contexts';
import { sessionStrings } from './strings';

function useSiteOptions(): SelectOption<string>[] {
  return useCurrentSite().activeSites.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <IconTile icon={MapPin} />,
  }));
}

/** Returns a lookup of site names. A site that the member has lost has an empty name. */
export function useSiteName(): (siteId: string) => string {
  const { sites } = useMembership();
  return (siteId) => sites.find(({ id }) => id === siteId)?.name ?? '';
}

export function SwitchSiteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(sessionStrings);
  const { site, selectSite } = useCurrentSite();

  function switchSite(siteId: string): void {
    selectSite(siteId);
    onClose();
  }

  return (
    <SelectSheet
      title={t('switchSite')}
      options={useSiteOptions()}
      selectedValues={[site.id]}
      onSelect={switchSite}
      onClose={onClose}
    />
  );
}

/** Renders nothing for a member with one site. */
export function SiteField(field: BoundField<string>): ReactNode {
  const t = useStrings(commonStrings);
  const options = useSiteOptions();
  return options.length > 1 && <SelectField {...field} label={t('site')} options={options} />;
}
