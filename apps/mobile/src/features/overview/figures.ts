import { getTrainingPercent, MINUTES_PER_HOUR, type OverviewFigureName, type SiteOverview } from '@car-wash/domain';
import type { Href } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useFormat, useStrings } from '../../i18n';
import type { IconComponent } from '../../ui';
import { overviewStrings } from './strings';

const NO_VALUE = '–';

export interface Figure {
  icon: IconComponent;
  value: string;
  /** Shown while the figure has no alert. */
  detail: string;
  /** From 0 to 1. A figure without it has no progress bar. */
  fraction?: number;
  href: Href;
  /** The list shows the current site, because its route has no site parameter. */
  needsSiteSelection?: boolean;
}

export function formatWholeHours(minutes: number): string {
  return `${Math.round(minutes / MINUTES_PER_HOUR).toLocaleString('en-US')} h`;
}

/** Returns what each figure of `site` shows, and the list that it opens. */
export function useSiteFigures(site: SiteOverview): Record<OverviewFigureName, Figure> {
  const t = useStrings(overviewStrings);
  const format = useFormat();
  const { attendance, checklists, inspection, training } = site;
  const params = { siteId: site.id };
  const trainingPercent = getTrainingPercent(training);
  const formatFraction = (doneCount: number, totalCount: number): string => t('fraction', { doneCount, totalCount });

  function describeOpenCount({ openCount }: { openCount: number }): Pick<Figure, 'value' | 'detail'> {
    return { value: String(openCount), detail: t(openCount > 0 ? 'open' : 'noneOpen') };
  }

  function describeAttendance(): Pick<Figure, 'value' | 'detail' | 'fraction'> {
    const { clockedInCount, scheduledCount } = attendance;
    // "5 of 4" and "0 of 0" would read as errors.
    const isFraction = scheduledCount > 0 && clockedInCount <= scheduledCount;
    return {
      value: isFraction ? formatFraction(clockedInCount, scheduledCount) : String(clockedInCount),
      detail: t('scheduled', { count: scheduledCount }),
      fraction: scheduledCount === 0 ? 0 : clockedInCount / scheduledCount,
    };
  }

  function describeChecklists(): Pick<Figure, 'value' | 'detail' | 'fraction'> {
    const { runCount, submittedCount } = checklists;
    if (runCount === 0) return { value: NO_VALUE, detail: t('noneToday'), fraction: 0 };
    return {
      value: formatFraction(submittedCount, runCount),
      detail: submittedCount === runCount ? t('allSubmitted') : t('toSubmit', { count: runCount - submittedCount }),
      fraction: submittedCount / runCount,
    };
  }

  return {
    attendance: {
      icon: Users,
      ...describeAttendance(),
      href: '/attendance',
      needsSiteSelection: true,
    },
    checklists: { icon: ListChecks, ...describeChecklists(), href: '/checklists', needsSiteSelection: true },
    workOrders: { icon: Wrench, ...describeOpenCount(site.workOrders), href: '/work-orders', needsSiteSelection: true },
    claims: { icon: CarFront, ...describeOpenCount(site.claims), href: { pathname: '/claims', params } },
    incidents: { icon: TriangleAlert, ...describeOpenCount(site.incidents), href: { pathname: '/incidents', params } },
    hours: {
      icon: Clock,
      value: formatWholeHours(site.hours.workedMinutes),
      detail: t('thisWeek'),
      href: '/timesheets',
      needsSiteSelection: true,
    },
    inspection: {
      icon: ClipboardCheck,
      value: inspection ? `${inspection.score}%` : NO_VALUE,
      detail: inspection ? format.formatDay(format.getDate(inspection.completedAt), 'monthDay') : t('noneYet'),
      href: { pathname: '/inspections', params: { view: 'history' } },
      needsSiteSelection: true,
    },
    training: {
      icon: GraduationCap,
      value: trainingPercent === null ? NO_VALUE : `${trainingPercent}%`,
      detail:
        trainingPercent === null ? t('noneAssigned') : formatFraction(training.passedCount, training.assignedCount),
      href: { pathname: '/overview/training', params },
    },
  };
}
