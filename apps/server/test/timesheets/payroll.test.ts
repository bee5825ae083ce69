import {
  approveTimeEntriesEndpoint,
  approveTimeEntryEndpoint,
  exportPayrollEndpoint,
  getPayrollReadinessEndpoint,
  getPaySettingsEndpoint,
  sumPay,
  updatePaySettingsEndpoint,
  voidTimeEntryEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { punchDay, punchShift } from '../support/time-entries';
import { convertToHours, createTimesheetFixture, DEFAULT_PAY_SETTINGS, MONDAY, WEEKDAYS } from './timesheet-fixture';

const server = await startSuiteServer();
let workspace, owner, manager, staff, coworker, twoSiteStaff, site, otherSite, getTimesheet, getEntryInput, exportCsv;

beforeEach(async () => {
  ({
    workspace,
    owner,
    manager,
    staff,
    coworker,
    twoSiteStaff,
    site,
    otherSite,
    getTimesheet,
    getEntryInput,
    exportCsv,
  } = await createTimesheetFixture(server));
});

const exportRows = async (input, caller) => (await exportCsv(input, caller)).split('\r\n').slice(1, -1);
const updateMember = (member, values) =>
  server.database.updateTable('members').set(values).where('id', '=', member.id).execute();
const updateWorkspace = (values) =>
  server.database.updateTable('workspaces').set(values).where('id', '=', workspace.id).execute();
const updateSettings = (values) => owner.call(updatePaySettingsEndpoint, { ...DEFAULT_PAY_SETTINGS, ...values });

describe('export', () => {
  test('writes the summary with a byte order mark, the payroll id and the three rates', async () => {
    await updateSettings({ overtimeRule: 'california' });
    await updateMember(staff, { payrollId: 'E-104' });
    await punchDay(staff, site, MONDAY, '06:00', '19:30');

    expect(await exportCsv()).toBe(
      '\uFEFFName,Payroll ID,Regular hours,Overtime hours,Double-time hours\r\nAna Ruiz,E-104,8.00,4.00,1.50\r\n',
    );
  });

  test('rounds three entries of 20 minutes to 1.00 hours', async () => {
    for (const date of WEEKDAYS.slice(0, 3)) await punchDay(staff, site, date, '09:00', '09:20');

    expect(await exportRows()).toEqual(['Ana Ruiz,,1.00,0.00,0.00']);
  });

  test.each([
    ['Peña, "Jo"', '"Peña, ""Jo"""'],
    ['=1+1', "'=1+1"],
    ['Ana\nRuiz', '"Ana\nRuiz"'],
  ])('writes the name %j as text', async (name, expectedCell) => {
    await updateMember(staff, { name });
    await punchDay(staff, site, MONDAY);

    expect(await exportRows()).toEqual([`${expectedCell},,8.00,0.00,0.00`]);
  });

  test('writes one detail row for each entry, in the workspace timezone', async () => {
    const breaks = [[`${MONDAY} 23:00`, `${MONDAY} 23:15`]];
    await punchShift(staff, site, { clockIn: `${MONDAY} 22:00`, clockOut: '2026-07-07 02:00', breaks });
    await punchShift(staff, site, { clockIn: '2026-07-08 09:00' });

    expect(await exportRows({ fileKind: 'detail' })).toEqual([
      'Ana Ruiz,,2026-07-06,Riverside,2026-07-06 22:00,2026-07-07 02:00,3.7500,0.2500,4.0000,0.0000,0.0000,Unapproved',
      'Ana Ruiz,,2026-07-08,Riverside,2026-07-08 09:00,,0.0000,0.0000,0.0000,0.0000,0.0000,Open',
    ]);
  });

  test('omits voided entries', async () => {
    await punchDay(staff, site, MONDAY);
    await manager.call(voidTimeEntryEndpoint, await getEntryInput());

    expect(await exportRows({ fileKind: 'detail' })).toEqual([]);
  });

  test('splits a two-site week between the files of the two sites', async () => {
    for (const date of WEEKDAYS)
      await punchDay(twoSiteStaff, date === WEEKDAYS[4] ? site : otherSite, date, '08:00', '17:00');

    expect(await exportRows({ siteId: otherSite.id }, owner)).toEqual(['Kim Walsh,,36.00,0.00,0.00']);
    expect(await exportRows({}, manager)).toEqual(['Kim Walsh,,4.00,5.00,0.00']);
  });

  test('names the file after the site and the period', async () => {
    const file = await owner.call(exportPayrollEndpoint, { date: MONDAY, siteId: otherSite.id, fileKind: 'detail' });

    expect(file.fileName).toBe('payroll-detail-oak-street-2026-07-06-to-2026-07-12.csv');
  });

  test('refuses a period that has not started, and does not lock it', async () => {
    await expect(exportCsv({ date: '2026-08-03' })).rejects.toMatchObject({ code: 'pay_period_not_started' });
    expect((await owner.call(getPaySettingsEndpoint, {})).lockedThroughDate).toBeNull();
  });

  test('counts the unapproved and open entries and the conflicts beforehand', async () => {
    for (const date of [...WEEKDAYS.slice(0, 3), WEEKDAYS[2]]) await punchDay(staff, site, date);
    await manager.call(approveTimeEntryEndpoint, await getEntryInput());
    await punchShift(coworker, site, { clockIn: `${MONDAY} 09:00` });

    expect(await manager.call(getPayrollReadinessEndpoint, { date: MONDAY })).toMatchObject({
      approvedCount: 1,
      unapprovedCount: 2,
      openCount: 1,
      conflictCount: 1,
    });
  });
});

describe.each([
  ['the overtime rule', () => updateSettings({ overtimeRule: 'california' })],
  ['the paid-break limit', () => updateSettings({ paidBreakLimitMinutes: 0 })],
  ['the period length', () => updateSettings({ payPeriodWeekCount: 2 })],
  ['the start day', () => updateWorkspace({ payPeriodStartDay: 3 })],
  ['the timezone to the east', () => updateWorkspace({ timezone: 'America/New_York' })],
  ['the timezone to the west', () => updateWorkspace({ timezone: 'America/Los_Angeles' })],
])('changing %s', (_setting, changeSetting) => {
  beforeEach(async () => {
    for (const date of WEEKDAYS) {
      const breaks = [[`${date} 12:00`, `${date} 12:15`]];
      await punchShift(staff, site, { clockIn: `${date} 08:00`, clockOut: `${date} 18:00`, breaks });
    }
    await punchDay(staff, site, '2026-07-12', '23:10', '23:40');
    await punchDay(staff, site, '2026-07-13', '00:10', '00:40');
  });

  test('leaves the figures of an approved period unchanged', async () => {
    await manager.call(approveTimeEntriesEndpoint, await getTimesheet());
    const { entries, period } = await getTimesheet();

    await changeSetting();

    expect(await getTimesheet()).toMatchObject({ entries, period });
  });

  test('after an export leaves exactly the later entry for the next export', async () => {
    const firstFile = await exportCsv({ fileKind: 'detail' });

    await changeSetting();

    expect(await exportCsv({ fileKind: 'detail' })).toBe(firstFile);
    expect(await exportRows({ fileKind: 'detail', date: '2026-07-13' })).toEqual([expect.stringContaining(',0.5000,')]);
  });
});

describe('settings', () => {
  const getOvertimeHours = async (date) => convertToHours(sumPay((await getTimesheet(staff, date)).entries).overtimeMs);

  test('default to one week, 20 paid minutes and weekly overtime', async () => {
    expect(await owner.call(getPaySettingsEndpoint, {})).toMatchObject({
      payPeriodWeekCount: 1,
      paidBreakLimitMinutes: 20,
      overtimeRule: 'weekly',
    });
  });

  test('apply to a period that is neither approved nor exported', async () => {
    await punchDay(staff, site, MONDAY, '08:00', '18:00');

    await updateSettings({ overtimeRule: 'california' });

    expect(await getOvertimeHours(MONDAY)).toBe(2);
  });

  test('report the end of the last approved period', async () => {
    await punchDay(staff, site, MONDAY);
    await manager.call(approveTimeEntryEndpoint, await getEntryInput());

    expect((await owner.call(getPaySettingsEndpoint, {})).lockedThroughDate).toBe('2026-07-12');
  });

  test('count the whole new workweek toward the overtime of a shortened period', async () => {
    for (const date of WEEKDAYS.slice(2)) await punchDay(staff, site, date, '06:00', '18:00');
    await exportCsv();
    await punchDay(staff, site, '2026-07-13');

    await updateWorkspace({ payPeriodStartDay: 3 });

    expect(await getOvertimeHours('2026-07-13')).toBe(4);
  });
});
