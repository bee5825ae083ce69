import {
  exportPayrollEndpoint,
  getPayrollReadinessEndpoint,
  getPaySettingsEndpoint,
  payrollFileKindSchema,
  type PayrollFileKind,
  type PayrollReadiness,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import {
  Button,
  Card,
  ChoiceRow,
  HStack,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  Section,
  Segments,
  Skeleton,
  StatTile,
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
  const now = useNow();
  const { period, approvedCount, unapprovedCount, openCount, conflictCount } = readiness;
  const warnings = [
    unapprovedCount > 0 && t('unapprovedWarning', { count: unapprovedCount }),
    openCount > 0 && t('openWarning', { count: openCount }),
    conflictCount > 0 && t('conflictWarning', { count: conflictCount }),
    now < period.end && t('periodRunningWarning'),
  ].filter(Boolean);

  function renderNotice(): ReactElement {
    if (warnings.length > 0) return <Notice title={t('notReadyTitle')} message={warnings.join('\n')} />;
    if (approvedCount === 0) return <Notice tone="neutral" message={tTimesheets('noHours')} />;
    return <Notice tone="success" icon={CircleCheck} message={t('ready')} />;
  }

  return (
    <>
      <Card>
        <HStack>
          <StatTile value={String(approvedCount)} label={t('approved')} />
          <StatTile
            value={String(unapprovedCount)}
            label={t('unapproved')}
            color={unapprovedCount > 0 ? 'warning' : 'text'}
          />
          <StatTile value={String(openCount)} label={t('open')} color={openCount > 0 ? 'warning' : 'text'} />
        </HStack>
      </Card>
      {renderNotice()}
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
