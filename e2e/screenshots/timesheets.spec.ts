import { getMemberTimesheetEndpoint } from '@car-wash/domain';
import { defineScreenshots } from '../support/screenshot-test';

const MEMBER_ROUTE = '/timesheets/[memberId]';
const ENTRY_ROUTE = '/timesheets/[memberId]/entries/[entryId]';
const FORM_ROUTE = '/timesheets/[memberId]/edit';

const createMemberUrl = (personKey, dayOffset) => (demo) =>
  `/timesheets/${demo.members[personKey].id}?date=${demo.getDate(dayOffset)}`;

async function findEntryId(demo, personKey, dayOffset) {
  const date = demo.getDate(dayOffset);
  const { entries } = await demo.members.olivia.call(getMemberTimesheetEndpoint, {
    memberId: demo.members[personKey].id,
    date,
  });
  return entries.find((entry) => entry.date === date).id;
}

const createEntryUrl = (personKey, dayOffset) => async (demo) =>
  `/timesheets/${demo.members[personKey].id}/entries/${await findEntryId(demo, personKey, dayOffset)}?date=${demo.getDate(dayOffset)}`;

defineScreenshots('timesheets', [
  { name: 'period', route: '/timesheets', member: 'dana', hasDark: true },
  { name: 'period-previous', route: '/timesheets', member: 'olivia', act: (phone) => phone.press('Previous') },
  { name: 'period-spanish', route: '/timesheets', member: 'dana', language: 'es', height: 1000 },
  { name: 'period-confirmation', route: '/timesheets', member: 'dana', act: (phone) => phone.press(/^Approve/) },
  { name: 'period-offline', route: '/timesheets', member: 'dana', state: 'offline' },
  { name: 'period-loading', route: '/timesheets', member: 'dana', state: 'loading' },
  { name: 'period-error', route: '/timesheets', member: 'dana', state: 'error' },
  { name: 'member', route: MEMBER_ROUTE, url: createMemberUrl('luis', 0), member: 'dana', hasDark: true },
  { name: 'member-overtime', route: MEMBER_ROUTE, url: createMemberUrl('luis', -7), member: 'dana' },
  { name: 'member-conflict', route: MEMBER_ROUTE, url: createMemberUrl('jo', -2), member: 'dana', hasLargeText: true },
  {
    name: 'member-conflict-spanish',
    route: MEMBER_ROUTE,
    url: createMemberUrl('jo', -2),
    member: 'dana',
    language: 'es',
    height: 1100,
  },
  { name: 'member-empty', route: MEMBER_ROUTE, url: createMemberUrl('jo', -40), member: 'dana' },
  { name: 'entry', route: ENTRY_ROUTE, url: createEntryUrl('luis', -1), member: 'dana' },
  {
    name: 'entry-history',
    route: ENTRY_ROUTE,
    url: createEntryUrl('luis', -2),
    member: 'dana',
    hasDark: true,
    height: 1000,
  },
  {
    name: 'entry-void',
    route: ENTRY_ROUTE,
    url: createEntryUrl('luis', -1),
    member: 'dana',
    act: (phone) => phone.press('Void entry'),
  },
  {
    name: 'entry-void-discard',
    route: ENTRY_ROUTE,
    url: createEntryUrl('luis', -1),
    member: 'dana',
    async act(phone) {
      await phone.press('Void entry');
      await phone.fillField('Reason', 'Day off');
      await phone.press('Close');
    },
  },
  {
    name: 'form',
    route: FORM_ROUTE,
    url: createEntryUrl('luis', -1),
    member: 'dana',
    act: (phone) => phone.press(/^Edit$/),
  },
  {
    name: 'form-spanish',
    route: FORM_ROUTE,
    url: createEntryUrl('luis', -1),
    member: 'dana',
    language: 'es',
    act: (phone) => phone.press(/^Editar$/),
  },
  {
    name: 'form-invalid',
    route: FORM_ROUTE,
    url: createEntryUrl('luis', -1),
    member: 'dana',
    async act(phone) {
      await phone.press(/^Edit$/);
      await phone.pickValue('Break end', '18:00');
      await phone.press('Save entry');
    },
  },
  {
    name: 'form-new',
    route: FORM_ROUTE,
    url: createMemberUrl('ana', 0),
    member: 'olivia',
    act: (phone) => phone.press('Add entry'),
  },
  {
    name: 'form-conflict',
    route: FORM_ROUTE,
    url: createMemberUrl('jo', -2),
    member: 'dana',
    act: (phone) => phone.press('Merge into the entry'),
  },
  { name: 'export', route: '/timesheets/export', member: 'olivia' },
  { name: 'export-spanish', route: '/timesheets/export', member: 'dana', language: 'es', height: 900 },
  { name: 'export-ready', route: '/timesheets/export', member: 'dana', act: (phone) => phone.press('Previous') },
  { name: 'settings', route: '/admin/payroll', member: 'olivia' },
  {
    name: 'settings-two-weeks',
    route: '/admin/payroll',
    member: 'olivia',
    act: (phone) => phone.press('2 weeks', 'radio'),
  },
  { name: 'settings-spanish', route: '/admin/payroll', member: 'olivia', language: 'es', height: 900 },
  { name: 'own-paid-breaks', route: '/time-clock/timesheet', member: 'kim', hasVariants: false },
  { name: 'own-spanish', route: '/time-clock/timesheet', member: 'maria', language: 'es', hasVariants: false },
  {
    name: 'own-entry',
    route: '/time-clock/entries/[entryId]',
    url: '/time-clock/timesheet',
    member: 'ana',
    act: (phone) => phone.press('Edited by Dana'),
  },
]);
