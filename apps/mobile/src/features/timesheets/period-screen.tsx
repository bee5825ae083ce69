import {
  canApproveFor,
  listPayPeriodDates,
  listTimesheetsEndpoint,
  sumPay,
  type PayPeriod,
  type TimesheetSummary,
} from '@car-wash/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, Button, EmptyState, Pill, QueryList, Row, Screen, Skeleton, Text } from '../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery, useMembership } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { timeClockStrings } from '../time-clock/strings';
import { BulkApprovalButton } from './bulk-approval-button';
import { FlagPill } from './entry-pills';
import { DailyHoursChart, OvertimePill, PayCard } from './pay-card';
import { PayPeriodNavigator } from './pay-period';
import { payrollStrings } from './payroll-strings';
import { timesheetStrings } from './strings';
import { formatMilliseconds } from './timesheet';

function SummaryRow({ summary, date }: { summary: TimesheetSummary; date: string }): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  const { member, pay, flags, approvedCount, unapprovedCount, openCount } = summary;
  const isReviewer = canApproveFor(useMembership().member, member.id);
  const isFullyApproved = approvedCount > 0 && unapprovedCount + openCount === 0;
  const hasPills = flags.length > 0 || pay.regularMs < pay.paidMs || member.isDeactivated;

  function getCaption(): string {
    if (unapprovedCount > 0) return isReviewer ? t('toApprove', { count: unapprovedCount }) : t('awaitingApproval');
    if (openCount > 0) return tClock('onTheClock');
    return t(isFullyApproved ? 'allApproved' : 'noHoursCaption');
  }

  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={getCaption()}
      captionColor={isFullyApproved ? 'success' : 'textMuted'}
      trailing={
        pay.workedMs > 0 ? (
          <Text variant="bodyStrong" isTabular>
            {formatMilliseconds(pay.workedMs)}
          </Text>
        ) : undefined
      }
      onPress={() => router.push({ pathname: '/timesheets/[memberId]', params: { memberId: member.id, date } })}
    >
      {hasPills && (
        <>
          {flags.map((flag) => (
            <FlagPill key={flag} flag={flag} />
          ))}
          <OvertimePill pay={pay} />
          {member.isDeactivated && <Pill label={t('formerMember')} />}
        </>
      )}
    </Row>
  );
}

function TeamPayCard({ period, timesheets }: { period: PayPeriod; timesheets: TimesheetSummary[] }): ReactElement {
  const tClock = useStrings(timeClockStrings);
  const pay = sumPay(timesheets);
  const dailyPaidMs = listPayPeriodDates(period).map((_date, index) =>
    timesheets.reduce((total, summary) => total + (summary.dailyPaidMs[index] ?? 0), 0),
  );
  return (
    <PayCard label={tClock('totalWorked')} pay={pay} badge={<OvertimePill pay={pay} />}>
      <DailyHoursChart period={period} dailyPaidMs={dailyPaidMs} />
    </PayCard>
  );
}

function PeriodContent(): ReactElement {
  const t = useStrings(timesheetStrings);
  const tPayroll = useStrings(payrollStrings);
  const { site } = useCurrentSite();
  const [date, setDate] = useState(useFormat().getToday);
  const siteSwitcher = useSiteSwitcher();
  const query = useEndpointQuery(listTimesheetsEndpoint, { siteId: site.id, date });
  const approvableEntries = query.data?.timesheets.flatMap((summary) => summary.approvableEntries) ?? [];
  const hasHours = query.data?.timesheets.some(({ pay }) => pay.paidMs > 0) ?? false;
  const exportAction = {
    label: tPayroll('exportTitle'),
    icon: Share,
    onPress: () => router.push({ pathname: '/timesheets/export', params: { date } }),
  };
  const footer =
    approvableEntries.length > 0 ? (
      <BulkApprovalButton entries={approvableEntries} needsConfirmation />
    ) : (
      hasHours && <Button {...exportAction} />
    );

  return (
    <Screen
      isScrollable={false}
      title={t('title')}
      subtitle={site.name}
      actions={[siteSwitcher.action, exportAction]}
      toolbar={<PayPeriodNavigator period={query.data?.period} date={date} onChange={setDate} />}
      footer={footer}
    >
      <QueryList
        query={query}
        getItems={({ timesheets }) => timesheets.map((summary) => ({ id: summary.member.id, summary }))}
        renderItem={({ summary }) => <SummaryRow summary={summary} date={date} />}
        header={hasHours && query.data && <TeamPayCard {...query.data} />}
        skeleton={<Skeleton hasSummary />}
        empty={<EmptyState icon={CalendarClock} title={t('noHours')} />}
      />
      {siteSwitcher.sheet}
    </Screen>
  );
}

export function PeriodScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <PeriodContent />
    </RoleGuard>
  );
}
