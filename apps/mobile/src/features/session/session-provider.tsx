import { getMembershipEndpoint, type Membership } from '@car-wash/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { LocaleContext } from '../../i18n';
import { getStoredSiteId, listActiveSites, storeSiteId } from '../../sync/current-site';
import { OutboxStoreContext } from '../../ui';
import { CurrentSiteContext, MembershipContext, useRuntime, type CurrentSite } from './contexts';
import { useEndpointQuery } from './use-endpoint-query';

/** Returns null when the member has no active site. */
function useSiteSelection({ member, sites }: Membership): CurrentSite | null {
  const { keyValueStore } = useDevice();
  const { synchronize } = useRuntime();
  const [selectedSiteId, setSelectedSiteId] = useState(() => getStoredSiteId(keyValueStore, member.id));

  return useMemo(() => {
    const activeSites = listActiveSites({ sites }).sort((a, b) => a.name.localeCompare(b.name));
    const [site] = listActiveSites({ sites }, selectedSiteId);
    function selectSite(siteId: string): void {
      storeSiteId(keyValueStore, member.id, siteId);
      setSelectedSiteId(siteId);
      void synchronize();
    }
    return site ? { site, activeSites, selectSite } : null;
  }, [sites, selectedSiteId, keyValueStore, member.id, synchronize]);
}

/** Provides the signed-in member's membership, locale, current site and outbox. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const storedMembership = runtime.getMembership();
  const membership =
    useEndpointQuery(getMembershipEndpoint, {}, { fallbackData: storedMembership }).data ?? storedMembership;
  const currentSite = useSiteSelection(membership);
  const { language } = membership.member;
  const { timezone } = membership.workspace;
  const locale = useMemo(() => ({ language, timezone }), [language, timezone]);

  return (
    <MembershipContext value={membership}>
      <LocaleContext value={locale}>
        <CurrentSiteContext value={currentSite}>
          <OutboxStoreContext value={runtime.outbox.store}>{children}</OutboxStoreContext>
        </CurrentSiteContext>
      </LocaleContext>
    </MembershipContext>
  );
}
