import { getPaySettingsEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Button, QueryContent, Row, RowGroup, Skeleton } from '../../../ui';
import { useEndpointQuery } from '../../session';
import type { FormFrame } from '../form-frame';
import { StepScreen } from './step-screen';
import { setupStrings } from './strings';

export function PayStep(frame: FormFrame): ReactElement {
  const t = useStrings(setupStrings);
  const query = useEndpointQuery(getPaySettingsEndpoint, {});
  return (
    <StepScreen {...frame}>
      <QueryContent query={query} skeleton={<Skeleton rowCount={3} />}>
        {({ payPeriodWeekCount, overtimeRule, paidBreakLimitMinutes }) => (
          <RowGroup>
            <Row icon={CalendarRange} title={t('payPeriod')} caption={t('weekCount', { count: payPeriodWeekCount })} />
            <Row icon={Timer} title={t('overtime')} caption={t(overtimeRule)} />
            <Row
              icon={Coffee}
              title={t('paidBreaks')}
              caption={t(paidBreakLimitMinutes > 0 ? 'paidBreakLimit' : 'noPaidBreaks', {
                count: paidBreakLimitMinutes,
              })}
            />
          </RowGroup>
        )}
      </QueryContent>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('changePayRules')}
        onPress={() => router.push('/admin/payroll')}
      />
    </StepScreen>
  );
}
