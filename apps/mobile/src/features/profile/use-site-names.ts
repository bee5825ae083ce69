import type { TeamMember } from '@car-wash/domain';
import { useStrings } from '../../i18n';
import { useMembership } from '../session';
import { profileStrings } from './strings';

/** Returns a function that lists a member's sites as text, among those that the signed-in member reaches. */
export function useSiteNames(): (member: Pick<TeamMember, 'role' | 'siteIds'>) => string {
  const t = useStrings(profileStrings);
  const { sites } = useMembership();
  return ({ role, siteIds }) => {
    if (role === 'owner') return t('allSites');
    return sites
      .filter(({ id }) => siteIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
  };
}
