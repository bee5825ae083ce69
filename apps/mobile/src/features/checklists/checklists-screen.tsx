import {
  DAYS_PER_WEEK,
  getChecklistTitle,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  type ChecklistTemplate,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { DateField, EmptyState, QueryList, Row, Screen, Segments, Skeleton, useNow, type HeaderAction } from '../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { StarterContentButton } from '../starter-content/starter-content-button';
import { getRunPartitionKey } from './commands';
import { ReadingCard } from './reading-card';
import { KIND_ICONS, RunSummaryRow } from './run-rows';
import { checklistStrings } from './strings';
import { useSiteChecklists } from './use-checklists';

const VIEWS = ['history', 'readings', 'templates'] as const;

function useNewTemplateAction(): HeaderAction {
  const t = useStrings(checklistStrings);
  return { label: t('newTemplate'), icon: Plus, onPress: () => router.push('/checklists/templates/new') };
}

function RunHistory({ siteId }: { siteId: string }): ReactElement {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const now = useNow();
  const today = format.getDate(now);
  const [endDate, setEndDate] = useState<string>();
  const query = useEndpointQuery(listChecklistRunsEndpoint, { siteId, endDate });
  const newTemplateAction = useNewTemplateAction();
  const isUnused = endDate === undefined && query.data?.items.length === 0;

  return (
    <QueryList
      query={query}
      getItems={({ items }) => items.map((run) => ({ ...run, id: getRunPartitionKey(run) }))}
      getSectionTitle={(run) => format.formatDay(run.date)}
      renderItem={(run) => <RunSummaryRow run={run} now={now} />}
      header={
        !isUnused && (
          <DateField label={t('goToDay')} value={endDate ?? today} maximumDate={today} onChange={setEndDate} />
        )
      }
      empty={
        <EmptyState
          icon={ListChecks}
          title={t(isUnused ? 'historyUnused' : 'historyEmpty')}
          action={isUnused ? newTemplateAction : undefined}
        >
          {isUnused && <StarterContentButton category="checklists" />}
        </EmptyState>
      }
    />
  );
}

function ReadingCharts({ siteId }: { siteId: string }): ReactElement {
  const t = useStrings(checklistStrings);
  return (
    <QueryList
      layout="cards"
      query={useEndpointQuery(listChecklistReadingsEndpoint, { siteId })}
      getItems={(response) =>
        response.series.map((series) => ({ ...series, id: `${series.templateId}:${series.item.id}` }))
      }
      renderItem={(series) => <ReadingCard series={series} />}
      skeleton={<Skeleton hasSummary rowCount={2} />}
      empty={<EmptyState icon={ChartLine} title={t('readingsEmpty')} message={t('readingsEmptyDetail')} />}
    />
  );
}

function TemplateList(): ReactElement {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const { language } = useLocale();

  function formatSchedule({ weekdays }: ChecklistTemplate): string {
    if (weekdays.length === DAYS_PER_WEEK) return t('everyDay');
    return weekdays.map((weekday) => format.formatWeekday(weekday, 'shortWeekday')).join(', ');
  }

  return (
    <QueryList
      query={useSiteChecklists()}
      getItems={({ templates }) => templates}
      renderItem={(template) => (
        <Row
          icon={KIND_ICONS[template.kind]}
          title={getChecklistTitle(template, language)}
          caption={`${formatSchedule(template)} · ${t('itemCount', { count: template.items.length })}`}
          onPress={() => router.push(`/checklists/templates/${template.id}`)}
        />
      )}
      empty={
        <EmptyState icon={ListChecks} title={t('templatesEmpty')} action={useNewTemplateAction()}>
          <StarterContentButton category="checklists" />
        </EmptyState>
      }
    />
  );
}

export function ChecklistsScreen(): ReactElement {
  const t = useStrings(checklistStrings);
  const { site } = useCurrentSite();
  const siteSwitcher = useSiteSwitcher();
  const [view, setView] = useState<(typeof VIEWS)[number]>('history');
  return (
    <RoleGuard minimumRole="manager">
      <Screen
        title={t('title')}
        subtitle={site.name}
        isScrollable={false}
        actions={[siteSwitcher.action, useNewTemplateAction()]}
        toolbar={
          <Segments choices={VIEWS.map((value) => ({ value, label: t(value) }))} value={view} onChange={setView} />
        }
      >
        {view === 'history' && <RunHistory siteId={site.id} />}
        {view === 'readings' && <ReadingCharts siteId={site.id} />}
        {view === 'templates' && <TemplateList />}
        {siteSwitcher.sheet}
      </Screen>
    </RoleGuard>
  );
}
