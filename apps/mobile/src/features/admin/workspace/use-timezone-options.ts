import { formatTime } from '@car-wash/domain';
import { useMemo } from 'react';
import { useLocale, useStrings, type Translate } from '../../../i18n';
import { useNow, type SelectOption } from '../../../ui';
import { workspaceStrings } from './strings';

const US_TIMEZONE_NAMES = new Map<string, Parameters<Translate<typeof workspaceStrings>>[0]>([
  ['America/New_York', 'eastern'],
  ['America/Chicago', 'central'],
  ['America/Denver', 'mountain'],
  ['America/Phoenix', 'arizona'],
  ['America/Los_Angeles', 'pacific'],
  ['America/Anchorage', 'alaska'],
  ['Pacific/Honolulu', 'hawaii'],
]);

// Hermes has no `Intl.supportedValuesOf`.
const OTHER_TIMEZONES = Object.entries({
  America: [
    'Puerto_Rico',
    'St_Johns',
    'Halifax',
    'Toronto',
    'Winnipeg',
    'Regina',
    'Edmonton',
    'Vancouver',
    'Mexico_City',
    'Cancun',
    'Ciudad_Juarez',
    'Hermosillo',
    'Mazatlan',
    'Tijuana',
    'Guatemala',
    'Panama',
    'Bogota',
    'Caracas',
    'Lima',
    'Santiago',
    'Argentina/Buenos_Aires',
    'Sao_Paulo',
  ],
  Europe: ['London', 'Dublin', 'Lisbon', 'Madrid', 'Berlin', 'Athens'],
  Africa: ['Lagos', 'Johannesburg', 'Nairobi'],
  Asia: ['Dubai', 'Kolkata', 'Singapore', 'Manila', 'Tokyo'],
  Australia: ['Perth', 'Darwin', 'Adelaide', 'Brisbane', 'Sydney'],
  Pacific: ['Guam', 'Auckland'],
}).flatMap(([area, cities]) => cities.map((city) => `${area}/${city}`));

function getCityName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists common timezones and the workspace's own, each with its current time. */
export function useTimezoneOptions(): SelectOption<string>[] {
  const t = useStrings(workspaceStrings);
  const { timezone: currentTimezone } = useLocale();
  const currentMinute = `${useNow().slice(0, 'YYYY-MM-DDTHH:mm'.length)}:00.000Z`;

  return useMemo(() => {
    return [...new Set([...US_TIMEZONE_NAMES.keys(), currentTimezone, ...OTHER_TIMEZONES])].map((timezone) => {
      const nameKey = US_TIMEZONE_NAMES.get(timezone);
      const parameters = { city: getCityName(timezone), time: formatTime(currentMinute, timezone) };
      return {
        value: timezone,
        label: nameKey ? t(nameKey) : parameters.city,
        caption: t(nameKey ? 'cityTime' : 'timeNow', parameters),
      };
    });
  }, [t, currentTimezone, currentMinute]);
}
