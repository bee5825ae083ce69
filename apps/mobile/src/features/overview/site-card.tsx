import { listSiteAlerts, type OverviewFigureName, type SiteOverview } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n';
import { Card, HStack, Pill, SPACING, Text } from '../../ui';
import { useCurrentSite } from '../session';
import { FigureTile } from './figure-tile';
import { useSiteFigures, type Figure } from './figures';
import { getSiteStatus, STATUS_APPEARANCES } from './site-status';
import { overviewStrings } from './strings';

/** Each group starts a new row. */
const FIGURE_GROUPS: OverviewFigureName[][] = [
  ['attendance', 'checklists'],
  ['workOrders', 'claims', 'incidents', 'hours', 'inspection', 'training'],
];

export function SiteCard({ site }: { site: SiteOverview }): ReactElement {
  const t = useStrings(overviewStrings);
  const { site: currentSite, selectSite } = useCurrentSite();
  const figures = useSiteFigures(site);
  const alerts = listSiteAlerts(site);
  const status = getSiteStatus(site);

  function openList({ href, needsSiteSelection }: Figure): void {
    if (needsSiteSelection && site.id !== currentSite.id) selectSite(site.id);
    router.push(href);
  }

  return (
    <Card style={styles.card}>
      <HStack wraps justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {site.name}
        </Text>
        <Pill label={t(status)} {...STATUS_APPEARANCES[status]} />
      </HStack>
      {FIGURE_GROUPS.map((figureNames, index) => (
        <HStack key={index} wraps align="stretch">
          {figureNames.map((figureName) => (
            <FigureTile
              key={figureName}
              siteName={site.name}
              label={t(figureName)}
              figure={figures[figureName]}
              alerts={alerts.filter((alert) => alert.figureName === figureName)}
              onPress={() => openList(figures[figureName])}
            />
          ))}
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  header: { padding: SPACING.xs },
});
