import type { SiteOverview } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { createThemedStyles, HeroBubbles, HStack, Pill, RADIUS, SPACING, Text } from '../../ui';
import { useMembership } from '../session';
import { formatWholeHours } from './figures';
import { formatHeadline, getSiteStatus, STATUS_APPEARANCES, type SiteStatus } from './site-status';
import { overviewStrings } from './strings';

function StatusCounts({ sites }: { sites: SiteOverview[] }): ReactElement {
  const t = useStrings(overviewStrings);
  const siteStatuses = sites.map(getSiteStatus);
  return (
    <HStack wraps style={useStyles().statusCounts}>
      {(Object.keys(STATUS_APPEARANCES) as SiteStatus[]).map((status) => {
        const siteCount = siteStatuses.filter((siteStatus) => siteStatus === status).length;
        return (
          siteCount > 0 && <Pill key={status} label={`${t(status)} · ${siteCount}`} {...STATUS_APPEARANCES[status]} />
        );
      })}
    </HStack>
  );
}

export function OverviewHero({ sites }: { sites: SiteOverview[] }): ReactElement {
  const t = useStrings(overviewStrings);
  const styles = useStyles();
  const { workspace } = useMembership();
  const clockedInCount = sites.reduce((total, site) => total + site.attendance.clockedInCount, 0);
  const workedMinutes = sites.reduce((total, site) => total + site.hours.workedMinutes, 0);
  return (
    <View style={styles.hero}>
      <HeroBubbles />
      <Text variant="label" color="accent">
        {`${workspace.name} · ${t('siteCount', { count: sites.length })}`}
      </Text>
      <Text variant="title" color="onHero" role="heading">
        {formatHeadline(sites, t)}
      </Text>
      <Text variant="caption" color="onHeroMuted" isTabular>
        {t('teamTotals', { clockedInCount, hours: formatWholeHours(workedMinutes) })}
      </Text>
      {sites.length > 1 && <StatusCounts sites={sites} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  statusCounts: { paddingTop: SPACING.md },
}));
