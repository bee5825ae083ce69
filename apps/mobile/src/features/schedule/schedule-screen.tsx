import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button, Screen, Segments } from '../../ui';
import { useIsManager } from '../session';
import { AvailabilityTab } from './availability/availability-tab';
import { ShiftsTab } from './shifts/shifts-tab';
import { scheduleStrings } from './strings';
import { swapStrings } from './swaps/strings';
import { SwapsTab } from './swaps/swaps-tab';
import { timeOffStrings } from './time-off/strings';
import { TimeOffTab } from './time-off/time-off-tab';
import { useDailyDateReset, useRouteDate } from './week-navigator';

const TAB_CONTENTS = { shifts: ShiftsTab, swaps: SwapsTab, timeOff: TimeOffTab, availability: AvailabilityTab };
type ScheduleTab = keyof typeof TAB_CONTENTS;
const TABS = Object.keys(TAB_CONTENTS) as ScheduleTab[];

function useFooter(tab: ScheduleTab): ReactNode {
  const t = useStrings(scheduleStrings);
  const tSwaps = useStrings(swapStrings);
  const tTimeOff = useStrings(timeOffStrings);
  const isManager = useIsManager();
  const date = useRouteDate();

  if (tab === 'swaps') {
    return (
      <Button
        variant="secondary"
        label={tSwaps('offerShift')}
        icon={ArrowLeftRight}
        onPress={() => router.push('/swaps/new')}
      />
    );
  }
  if (tab === 'timeOff')
    return <Button label={tTimeOff('request')} icon={Plus} onPress={() => router.push('/time-off/new')} />;
  if (tab === 'shifts' && isManager) {
    return (
      <Button
        label={t('teamSchedule')}
        icon={Users}
        onPress={() => router.push({ pathname: '/team-schedule', params: { date } })}
      />
    );
  }
  return null;
}

export function ScheduleScreen(): ReactElement {
  const t = useStrings(scheduleStrings);
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'shifts';
  const TabContent = TAB_CONTENTS[tab];
  useDailyDateReset();

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      toolbar={
        <Segments
          choices={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
      footer={useFooter(tab)}
    >
      <TabContent />
    </Screen>
  );
}
