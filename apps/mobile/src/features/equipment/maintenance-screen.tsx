import { groupDuePmPlans, PM_UPCOMING_DAYS, type Equipment, type PmPlan } from '@car-wash/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { EmptyState, QueryList, Screen } from '../../ui';
import { useCurrentSite, useIsManager } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { PmPlanRow } from './pm-plan-row';
import { equipmentStrings } from './strings';
import { useSiteEquipment } from './use-equipment';

interface DuePlanItem {
  id: string;
  plan: PmPlan;
  equipment: Equipment;
  sectionTitle: string;
}

export function MaintenanceScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const format = useFormat();
  const { site } = useCurrentSite();
  const isManager = useIsManager();
  const siteSwitcher = useSiteSwitcher();
  const query = useSiteEquipment();
  const addPlanAction = { label: t('chooseAssetForPlan'), onPress: () => router.dismissTo('/equipment') };

  function listItems(equipment: Equipment): DuePlanItem[] {
    const { overdue, upcoming } = groupDuePmPlans(equipment, format.getToday());
    const buildItems = (plans: PmPlan[], sectionTitle: string): DuePlanItem[] =>
      plans.map((plan) => ({ id: plan.id, plan, equipment, sectionTitle }));
    return [...buildItems(overdue, t('overdue')), ...buildItems(upcoming, t('upcoming', { count: PM_UPCOMING_DAYS }))];
  }

  return (
    <Screen title={t('maintenance')} subtitle={site.name} isScrollable={false} actions={[siteSwitcher.action]}>
      <QueryList
        query={query}
        getItems={listItems}
        getSectionTitle={({ sectionTitle }) => sectionTitle}
        renderItem={({ id, plan, equipment }) => <PmPlanRow key={id} plan={plan} equipment={equipment} />}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title={t('nothingDue', { count: PM_UPCOMING_DAYS })}
            action={isManager ? addPlanAction : undefined}
          />
        }
      />
      {siteSwitcher.sheet}
    </Screen>
  );
}
