import { convertLocalTimeToInstant, getLocalDate, getLocalTime } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { Columns, DateField, FieldError, TimeField, VStack, type BoundField } from '../../ui';
import { reportStrings } from './strings';

/** Edits a past instant as a date and a time in the workspace timezone. */
export function InstantField({ value, onChange, error, focusRef }: BoundField<string>): ReactElement {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const { timezone } = useLocale();
  const date = getLocalDate(value, timezone);
  const time = getLocalTime(value, timezone);

  return (
    <VStack>
      <Columns>
        <DateField
          label={t('date')}
          value={date}
          maximumDate={format.getToday()}
          focusRef={focusRef}
          onChange={(newDate) => onChange(convertLocalTimeToInstant(newDate, time, timezone))}
        />

        <TimeField
          label={t('time')}
          value={time}
          onChange={(newTime) => onChange(convertLocalTimeToInstant(date, newTime, timezone))}
        />
      </Columns>
      {error ? <FieldError message={error} /> : null}
    </VStack>
  );
}
