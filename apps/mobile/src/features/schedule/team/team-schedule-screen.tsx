import { getTeamScheduleEndpoint, listDates } from '@car-wash/domain';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Notice, QueryContent, RefreshErrorNotice, Screen, ScrollContent, Skeleton } from '../../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery, useMembership } from '../../session';
import { useSiteSwitcher } from '../../session/use-site-switcher';
import { DecisionButtons, type Decision } from '../decision-buttons';
import { scheduleStrings } from '../strings';
import { useRouteDate, useWorkweek, WeekNavigator } from '../week-navigator';
import { buildGridRows, listGridDrafts } from './grid-rows';
import { openShiftEditor } from './open-shift-editor';
import { teamScheduleStrings } from './strings';
import { TeamGrid } from './team-grid';
import { useWeekActions } from './use-week-actions';

function TeamSchedule(): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const tSchedule = useStrings(scheduleStrings);
  const { payPeriodStartDay } = useMembership().workspace;
  const { site } = useCurrentSite();
  const siteSwitcher = useSiteSwitcher();
  const date = useRouteDate();
  const week = useWorkweek(date);
  const { startDate, endDate } = week;
  const query = useEndpointQuery(getTeamScheduleEndpoint, { siteId: site.id, date: startDate });
  const schedule = query.data;
  const { copyPreviousWeek, publishDrafts } = useWeekActions(site.id, week);

  const dates = useMemo(() => listDates({ startDate, endDate }), [startDate, endDate]);
  const rows = useMemo(
    () => schedule && buildGridRows(schedule, dates, payPeriodStartDay),
    [schedule, dates, payPeriodStartDay],
  );
  const drafts = listGridDrafts(rows ?? []);
  const mainDecision: Decision =
    drafts.length > 0
      ? { label: t('publish', { count: drafts.length }), onPress: () => publishDrafts(drafts) }
      : {
          label: t('addShift'),
          icon: Plus,
          variant: 'secondary',
          onPress: () => openShiftEditor({ siteId: site.id, date }),
        };

  return (
    <Screen
      isScrollable={false}
      title={tSchedule('teamSchedule')}
      subtitle={site.name}
      actions={[siteSwitcher.action, { label: t('copyWeek'), icon: Copy, onPress: copyPreviousWeek }]}
      toolbar={
        <>
          <WeekNavigator week={week} shifts={schedule?.shifts} />
          <RefreshErrorNotice query={query} />
          {schedule?.shifts.length === 0 &&
            (schedule.presets.length > 0 ? (
              <Notice
                tone="primary"
                icon={Copy}
                message={t('emptyWeek')}
                action={{ label: t('copyWeek'), onPress: copyPreviousWeek }}
              />
            ) : (
              <Notice tone="primary" icon={Plus} message={t('emptyFirstWeek')} />
            ))}
        </>
      }
      footer={rows && <DecisionButtons decisions={[mainDecision]} />}
    >
      {rows ? (
        <TeamGrid siteId={site.id} dates={dates} rows={rows} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeleton={<Skeleton rowCount={8} />}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      )}
      {siteSwitcher.sheet}
    </Screen>
  );
}

export function TeamScheduleScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <TeamSchedule />
    </RoleGuard>
  );
}
