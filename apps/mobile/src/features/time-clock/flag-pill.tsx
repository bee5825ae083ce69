import { formatDistance, type ReviewFlag, type TimeEntry } from '@car-wash/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Pill } from '../../ui';
import { timeClockStrings } from './strings';

export function FlagPill({
  flag,
  entry,
}: {
  flag: ReviewFlag;
  entry: Pick<TimeEntry, 'clockInDistanceM' | 'clockOutDistanceM'>;
}): ReactElement {
  const t = useStrings(timeClockStrings);
  const distance = formatDistance(Math.max(entry.clockInDistanceM ?? 0, entry.clockOutDistanceM ?? 0));
  const icon = flag === 'off_site' || flag === 'no_location' ? MapPinOff : ClockAlert;
  return <Pill tone="warning" icon={icon} label={flag === 'off_site' ? t('offSiteBy', { distance }) : t(flag)} />;
}
