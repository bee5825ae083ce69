import { getDaysBetween, type Equipment, type PmPlan } from '@car-wash/domain';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormat, useStrings, type Translate } from '../../i18n';
import { Pill, Row, type Tone } from '../../ui';
import { PmPlanSheet } from './pm-plan-sheet';
import { equipmentStrings } from './strings';

const DUE_SOON_DAYS = 3;

/** Returns null for a plan that is not due soon. */
function getDueStatus(t: Translate<typeof equipmentStrings>, dayCount: number): { label: string; tone: Tone } | null {
  if (dayCount < 0) return { label: t('late', { count: -dayCount }), tone: 'danger' };
  if (dayCount === 0) return { label: t('dueToday'), tone: 'warning' };
  return dayCount <= DUE_SOON_DAYS ? { label: t('dueIn', { count: dayCount }), tone: 'warning' } : null;
}

interface PmPlanRowProps {
  plan: PmPlan;
  equipment: Equipment;
  /** For a list of one asset's plans. */
  hidesAsset?: boolean;
}

export function PmPlanRow({ plan, equipment, hidesAsset }: PmPlanRowProps): ReactNode {
  const t = useStrings(equipmentStrings);
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const asset = equipment.assets.find(({ id }) => id === plan.assetId);
  if (!asset) return null;

  const isStopped = plan.isPaused || asset.isArchived;
  const dueStatus = isStopped ? null : getDueStatus(t, getDaysBetween(format.getToday(), plan.nextDue));

  function renderDueDate(): ReactElement | string {
    if (isStopped) return <Pill icon={Pause} label={t('paused')} />;
    return dueStatus ? <Pill {...dueStatus} /> : format.formatDay(plan.nextDue, 'monthDay');
  }

  return (
    <>
      <Row
        icon={Repeat}
        iconTone={dueStatus?.tone ?? 'neutral'}
        title={plan.title}
        caption={hidesAsset ? t('every', { count: plan.everyDays }) : asset.name}
        trailing={renderDueDate()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PmPlanSheet
          plan={plan}
          asset={asset}
          openWorkOrderId={equipment.workOrders.find(({ pmPlanId }) => pmPlanId === plan.id)?.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
