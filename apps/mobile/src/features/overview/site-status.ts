import { getSiteSeverity, listSiteAlerts, type AlertSeverity, type SiteOverview } from '@car-wash/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import type { Translate } from '../../i18n';
import type { IconComponent, Tone } from '../../ui';
import type { overviewStrings } from './strings';

export type SiteStatus = AlertSeverity | 'clear';

/** In display order. */
export const STATUS_APPEARANCES: Record<SiteStatus, { tone: Tone; icon: IconComponent }> = {
  critical: { tone: 'danger', icon: CircleAlert },
  warning: { tone: 'warning', icon: Eye },
  clear: { tone: 'success', icon: CircleCheck },
};

export function getSiteStatus(site: SiteOverview): SiteStatus {
  return getSiteSeverity(site) ?? 'clear';
}

/** Counts the sites that need attention, or the alerts when the member has only one site. */
export function formatHeadline(sites: SiteOverview[], t: Translate<typeof overviewStrings>): string {
  const alertCounts = sites.map((site) => listSiteAlerts(site).length).filter((alertCount) => alertCount > 0);
  const [firstAlertCount] = alertCounts;
  if (firstAlertCount === undefined) return t('nothingNeedsAttention');
  if (sites.length === 1) return t('alertsNeedAttention', { count: firstAlertCount });
  return t('sitesNeedAttention', { count: alertCounts.length });
}
