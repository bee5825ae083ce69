import { getDaysBetween, type TimeOffRequest } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import { Pill, Row, SendingPill, type PressHandler } from '../../../ui';
import { useCommands } from '../../session';
import { requestTimeOffCommand, withdrawTimeOffCommand } from './commands';
import { timeOffStrings } from './strings';
import { TIME_OFF_ICONS, TIME_OFF_TONES } from './time-off-appearance';

export function useIsTimeOffSending(timeOffId: string): boolean {
  const commands = [...useCommands(requestTimeOffCommand), ...useCommands(withdrawTimeOffCommand)];
  return commands.some(({ input, failure }) => input.timeOffId === timeOffId && !failure);
}

export function TimeOffRow({ request, onPress }: { request: TimeOffRequest; onPress?: PressHandler }): ReactElement {
  const t = useStrings(timeOffStrings);
  const format = useFormat();
  const isSending = useIsTimeOffSending(request.id);
  const dayCount = getDaysBetween(request.startDate, request.endDate) + 1;
  const year = request.startDate.slice(0, 4);
  return (
    <Row
      icon={TIME_OFF_ICONS[request.type]}
      iconTone={request.status === 'approved' ? 'success' : 'neutral'}
      title={joinCaption(format.formatDateRange(request), !format.getToday().startsWith(year) && year)}
      caption={joinCaption(t(request.type), t('dayCount', { count: dayCount }))}
      trailing={isSending ? <SendingPill /> : <Pill tone={TIME_OFF_TONES[request.status]} label={t(request.status)} />}
      onPress={onPress}
    />
  );
}
