import type { DemoPersonKey, DemoSiteKey } from './demo-team';

export interface RosterLine {
  personKey: DemoPersonKey;
  siteKey: DemoSiteKey;
  position: string;
  startTime: string;
  endTime: string;
  /** Days off in each seven-day cycle, where 0 is today, so that today looks the same on every weekday. */
  cycleDaysOff: number[];
}

/** The regular shifts that the demo schedule and the demo time entries follow. */
export const DEMO_ROSTER: RosterLine[] = [
  {
    personKey: 'ana',
    siteKey: 'riverside',
    position: 'Loader',
    startTime: '07:00',
    endTime: '15:00',
    cycleDaysOff: [3, 5],
  },
  {
    personKey: 'luis',
    siteKey: 'riverside',
    position: 'Prep',
    startTime: '07:00',
    endTime: '15:00',
    cycleDaysOff: [1],
  },
  {
    personKey: 'kim',
    siteKey: 'riverside',
    position: 'Cashier',
    startTime: '08:00',
    endTime: '14:00',
    cycleDaysOff: [2, 3],
  },
  {
    personKey: 'theo',
    siteKey: 'riverside',
    position: 'Technician',
    startTime: '06:00',
    endTime: '14:00',
    cycleDaysOff: [4, 5],
  },
  {
    personKey: 'jo',
    siteKey: 'riverside',
    position: 'Attendant',
    startTime: '09:00',
    endTime: '17:00',
    cycleDaysOff: [2, 6],
  },
  {
    personKey: 'maria',
    siteKey: 'riverside',
    position: 'Detailer',
    startTime: '12:00',
    endTime: '20:00',
    cycleDaysOff: [1, 4],
  },
  {
    personKey: 'dana',
    siteKey: 'riverside',
    position: 'Site manager',
    startTime: '10:00',
    endTime: '18:00',
    cycleDaysOff: [4, 5],
  },
  {
    personKey: 'priya',
    siteKey: 'oakStreet',
    position: 'Detailer',
    startTime: '08:00',
    endTime: '16:00',
    cycleDaysOff: [2, 3],
  },
  {
    personKey: 'devon',
    siteKey: 'oakStreet',
    position: 'Loader',
    startTime: '07:00',
    endTime: '15:00',
    cycleDaysOff: [4, 5],
  },
  {
    personKey: 'sam',
    siteKey: 'oakStreet',
    position: 'Attendant',
    startTime: '12:00',
    endTime: '20:00',
    cycleDaysOff: [1, 6],
  },
  {
    personKey: 'elena',
    siteKey: 'oakStreet',
    position: 'Cashier',
    startTime: '09:00',
    endTime: '15:00',
    cycleDaysOff: [3, 4],
  },
  {
    personKey: 'marcus',
    siteKey: 'oakStreet',
    position: 'Site manager',
    startTime: '09:00',
    endTime: '17:00',
    cycleDaysOff: [5, 6],
  },
];

export function isWorkingDay(line: RosterLine, dayOffset: number): boolean {
  return !line.cycleDaysOff.includes(((dayOffset % 7) + 7) % 7);
}
