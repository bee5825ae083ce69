import {
  exportPayrollEndpoint,
  getPayrollReadinessEndpoint,
  getPaySettingsEndpoint,
  payrollFileKindSchema,
  type PayrollFileKind,
  type PayrollReadiness,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import {
  Button,
  ChoiceRow,
  Notice,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Section,
  Segments,
  Skeleton,
  useNow,
} from '../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery, useMembership, useRuntime } from '../session';
import { PayPeriodNavigator } from './pay-period';
import { payrollStrings } from './payroll-strings';
import { timesheetStrings } from './strings';

const FILE_ICONS = { summary: Users, detail: FileSpreadsheet };

function ReadinessSummary({ readiness }: { readiness: PayrollReadiness }): ReactElement {
  const t = useStrings(payrollStrings);
  const tTimesheets = useStrings(timesheetStrings);
  const isPeriodOver = useNow() >= readiness.period.end;
  const { approvedCount, unapprovedCount, openCount, conflictCount } = readiness;
  const warnings = (
    [
      { key: 'unapproved', count: unapprovedCount, icon: CircleAlert, captionKey: 'hoursIncluded' },
      { key: 'open', count: openCount, icon: Clock, captionKey: 'hoursExcluded' },
      { key: 'conflicts', count: conflictCount, icon: ClockAlert, captionKey: 'hoursExcluded' },
    ] as const
  ).filter(({ count }) => count > 0);
  if (approvedCount === 0 && warnings.length === 0) return <Notice tone="neutral" message={tTimesheets('noHours')} />;

  return (
    <>
      {!isPeriodOver && <Notice message={t('periodRunning')} />}
      <RowGroup>
        {warnings.map(({ key, count, icon, captionKey }) => (
          <Row
            key={key}
            icon={icon}
            iconTone="warning"
            title={t(key, { count })}
            caption={t(captionKey)}
            onPress={key === 'open' ? undefined : () => router.push('/approvals')}
          />
        ))}
        {approvedCount > 0 && (
          <Row
            icon={CircleCheck}
            iconTone="success"
            title={tTimesheets('approvedEntries', { count: approvedCount })}
            caption={t(isPeriodOver && warnings.length === 0 ? 'ready' : 'hoursIncluded')}
          />
        )}
      </RowGroup>
    </>
  );
}

function ExportContent(): ReactElement {
  const t = useStrings(payrollStrings);
  const today = useFormat().getToday();
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { site } = useCurrentSite();
  const hasSeveralSites = useMembership().sites.length > 1;
  const [date, setDate] = useState(useLocalSearchParams<{ date?: string }>().date ?? today);
  const [siteScope, setSiteScope] = useState<'all' | 'current'>('all');
  const [fileKind, setFileKind] = useState<PayrollFileKind>('summary');
  const scope = { date, siteId: siteScope === 'current' ? site.id : undefined };
  const query = useEndpointQuery(getPayrollReadinessEndpoint, scope);
  const hasHours = query.data !== undefined && query.data.approvedCount + query.data.unapprovedCount > 0;

  async function shareFile(): Promise<void> {
    await system.shareFile(await writeOnline(exportPayrollEndpoint, { ...scope, fileKind }, [getPaySettingsEndpoint]));
  }

  return (
    <Screen
      needsConnection
      title={t('exportTitle')}
      subtitle={hasSeveralSites ? undefined : site.name}
      onRefresh={query.refetch}
      toolbar={
        <>
          {hasSeveralSites && (
            <Segments
              value={siteScope}
              onChange={setSiteScope}
              choices={[
                { value: 'all', label: t('allSites') },
                { value: 'current', label: site.name },
              ]}
            />
          )}
          <PayPeriodNavigator period={query.data?.period} date={date} onChange={setDate} />
        </>
      }
      footer={<Button icon={Share} label={t('share')} isDisabled={!hasHours} onPress={shareFile} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
        {(readiness) => (
          <>
            <ReadinessSummary readiness={readiness} />
            <Section title={t('file')}>
              <RowGroup>
                {payrollFileKindSchema.options.map((kind) => (
                  <ChoiceRow
                    key={kind}
                    icon={FILE_ICONS[kind]}
                    title={t(kind)}
                    caption={t(`${kind}Description`)}
                    isSelected={kind === fileKind}
                    onPress={() => setFileKind(kind)}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function ExportScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ExportContent />
    </RoleGuard>
  );
}
