import { formatDistance, type TimeEntry, type TimesheetFlag } from '@car-wash/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Pill } from '../../ui';
import { timeClockStrings } from '../time-clock/strings';
import { timesheetStrings } from './strings';

/** With `entry`, an off-site flag shows the distance, and the flag of an approved entry is no longer a warning. */
export function FlagPill({ flag, entry }: { flag: TimesheetFlag; entry?: TimeEntry }): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);

  function getLabel(): string {
    if (flag === 'conflict') return t('conflict');
    if (flag !== 'off_site' || !entry) return tClock(flag);
    const distanceM = Math.max(entry.clockInDistanceM ?? 0, entry.clockOutDistanceM ?? 0);
    // A deleted member's entries keep the flag and lose the distances.
    return distanceM === 0 ? tClock(flag) : tClock('offSiteBy', { distance: formatDistance(distanceM) });
  }

  return (
    <Pill
      tone={entry?.status === 'approved' && flag !== 'conflict' ? 'neutral' : 'warning'}
      icon={flag === 'off_site' || flag === 'no_location' ? MapPinOff : ClockAlert}
      label={getLabel()}
    />
  );
}

export function StatusPill({ status }: Pick<TimeEntry, 'status'>): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  if (status === 'approved') return <Pill tone="success" icon={Check} label={tClock('approved')} />;
  if (status === 'open') return <Pill tone="primary" label={tClock('onTheClock')} />;
  if (status === 'voided') return <Pill icon={Ban} label={t('voided')} />;
  return <Pill label={t('awaitingApproval')} />;
}
