import { DAYS_PER_WEEK, getDaysBetween, type DeletionRequest } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Pill } from '../../ui';
import { privacyStrings } from './strings';

export function RequestPill({ request }: { request: DeletionRequest }): ReactElement {
  const t = useStrings(privacyStrings);
  const remainingDays = getDaysBetween(useFormat().getToday(), request.dueDate);
  if (request.completion) return <Pill tone="success" icon={Check} label={t('deleted')} />;
  if (remainingDays < 0) return <Pill tone="danger" label={t('daysOverdue', { count: -remainingDays })} />;
  if (remainingDays === 0) return <Pill tone="danger" label={t('dueToday')} />;
  const tone = remainingDays <= DAYS_PER_WEEK ? 'warning' : 'neutral';
  return <Pill tone={tone} label={t('daysLeft', { count: remainingDays })} />;
}
