import type { ReactElement } from 'react';
import { useFormat } from '../../i18n';
import { SPACING, Text } from '../../ui';
import { useMembership, useSiteName } from '../session';

/** The day of a listed report, with its site for a member who has several. */
export function ReportDateline({ instant, siteId }: { instant: string; siteId: string }): ReactElement {
  const format = useFormat();
  const getSiteName = useSiteName();
  const hasSeveralSites = useMembership().sites.length > 1;
  const day = format.formatDay(format.getDate(instant), 'monthDay');
  return (
    <Text variant="label" color="textMuted" numberOfLines={2} style={{ paddingHorizontal: SPACING.xs }}>
      {hasSeveralSites ? `${day} · ${getSiteName(siteId)}` : day}
    </Text>
  );
}
