import { randomUUID } from 'node:crypto';
import {
  acceptSwapEndpoint,
  approveSwapEndpoint,
  approveTimeOffEndpoint,
  cancelSwapEndpoint,
  claimShiftEndpoint,
  declineSwapEndpoint,
  denySwapEndpoint,
  denyTimeOffEndpoint,
  getOwnScheduleEndpoint,
  getWeekday,
  replaceWeekdayWindows,
  requestSwapEndpoint,
  requestTimeOffEndpoint,
  setAvailabilityEndpoint,
  type TimeOffType,
} from '@car-wash/domain';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey } from './demo-team';
import { createDemoShift, publishDemoWeek, seedRosterShifts } from './schedule-roster';

async function offerShift(
  demo: DemoContext,
  offererKey: DemoPersonKey,
  dayOffset: number,
  recipientKey: DemoPersonKey | null,
): Promise<{ swapRequestId: string }> {
  const date = demo.getDate(dayOffset);
  const offerer = demo.members[offererKey];
  const shift = (await offerer.call(getOwnScheduleEndpoint, { date })).shifts.find((item) => item.date === date);
  if (!shift) throw new Error(`personKey=${offererKey} has no published shift on date=${date}`);
  const recipientId = recipientKey && demo.members[recipientKey].id;
  const input = { swapRequestId: randomUUID(), shiftId: shift.id, recipientId };
  await offerer.call(requestSwapEndpoint, input);
  return input;
}

/** Each recipient has the day off in the roster. */
async function seedSwaps(demo: DemoContext): Promise<void> {
  const { ana, dana, jo, kim, luis, maria, marcus, sam } = demo.members;
  demo.server.clock.setNow(demo.getInstant(-3, '12:10'));
  const approvedSwap = await offerShift(demo, 'jo', 1, 'maria');
  await maria.call(acceptSwapEndpoint, approvedSwap);
  await dana.call(approveSwapEndpoint, approvedSwap);

  demo.server.clock.setNow(demo.getInstant(-2, '15:25'));
  const deniedSwap = await offerShift(demo, 'ana', 1, 'luis');
  await luis.call(acceptSwapEndpoint, deniedSwap);
  await dana.call(denySwapEndpoint, deniedSwap);
  await kim.call(declineSwapEndpoint, await offerShift(demo, 'ana', 2, 'kim'));
  await jo.call(cancelSwapEndpoint, await offerShift(demo, 'jo', 4, null));
  const otherSiteSwap = await offerShift(demo, 'priya', 1, 'sam');
  await sam.call(acceptSwapEndpoint, otherSiteSwap);
  await marcus.call(approveSwapEndpoint, otherSiteSwap);

  demo.server.clock.setNow(demo.getInstant(-1, '16:40'));
  await ana.call(acceptSwapEndpoint, await offerShift(demo, 'luis', 5, 'ana'));
  await offerShift(demo, 'ana', 6, 'jo');
  await offerShift(demo, 'kim', 4, 'maria');
  await offerShift(demo, 'theo', 2, null);
}

async function seedOpenShifts(demo: DemoContext): Promise<void> {
  demo.server.clock.setNow(demo.getInstant(-1, '10:15'));
  const afternoon = { siteKey: 'riverside', personKey: null, startTime: '15:00', endTime: '20:00' } as const;
  await createDemoShift(demo, { ...afternoon, position: 'Prep' }, 4);
  const claimedShiftId = await createDemoShift(demo, { ...afternoon, position: 'Attendant' }, 6);
  await publishDemoWeek(demo, 'riverside', 4);
  await publishDemoWeek(demo, 'riverside', 6);
  await demo.members.kim.call(claimShiftEndpoint, { swapRequestId: randomUUID(), shiftId: claimedShiftId });
}

async function requestTimeOff(
  demo: DemoContext,
  personKey: DemoPersonKey,
  [startDayOffset, endDayOffset]: [number, number],
  type: TimeOffType,
  note: string,
): Promise<{ timeOffId: string }> {
  const dates = { startDate: demo.getDate(startDayOffset), endDate: demo.getDate(endDayOffset) };
  const input = { timeOffId: randomUUID(), ...dates, type, note };
  await demo.members[personKey].call(requestTimeOffEndpoint, input);
  return input;
}

async function seedTimeOff(demo: DemoContext): Promise<void> {
  const { dana } = demo.members;
  demo.server.clock.setNow(demo.getInstant(-9, '13:05'));
  await dana.call(
    approveTimeOffEndpoint,
    await requestTimeOff(demo, 'ana', [3, 3], 'vacation', 'My sister is visiting.'),
  );
  await dana.call(approveTimeOffEndpoint, await requestTimeOff(demo, 'theo', [4, 5], 'vacation', 'Fishing trip.'));
  await dana.call(
    approveTimeOffEndpoint,
    await requestTimeOff(demo, 'maria', [-3, -3], 'sick', 'Cita con el dentista.'),
  );
  await dana.call(denyTimeOffEndpoint, await requestTimeOff(demo, 'ana', [16, 17], 'unpaid', 'Concert in Houston.'));

  demo.server.clock.setNow(demo.getInstant(-1, '14:20'));
  await requestTimeOff(demo, 'kim', [7, 10], 'vacation', 'My cousin’s wedding in San Antonio.');
  await requestTimeOff(demo, 'ana', [31, 35], 'vacation', 'Family trip to Monterrey.');
}

async function seedAvailability(demo: DemoContext): Promise<void> {
  const getWeekdays = (...dayOffsets: number[]): number[] =>
    dayOffsets.map((offset) => getWeekday(demo.getDate(offset)));
  const anaWorkingDays = replaceWeekdayWindows(null, getWeekdays(0, 1, 2), [{ startTime: '06:00', endTime: '16:00' }]);
  const anaWindows = replaceWeekdayWindows(anaWorkingDays, getWeekdays(4), [
    { startTime: '06:00', endTime: '15:00' },
    { startTime: '18:00', endTime: '21:00' },
  ]);
  await demo.members.ana.call(setAvailabilityEndpoint, {
    windows: replaceWeekdayWindows(anaWindows, getWeekdays(3), []),
  });
  await demo.members.kim.call(setAvailabilityEndpoint, { windows: replaceWeekdayWindows(null, getWeekdays(2), []) });
}

/** Kim's draft is outside her availability, and Luis's adds to his overtime. */
async function seedDrafts(demo: DemoContext): Promise<void> {
  const closing = { siteKey: 'riverside', position: 'Attendant', startTime: '12:00', endTime: '20:00' } as const;
  await createDemoShift(demo, { ...closing, personKey: 'kim' }, 2);
  await createDemoShift(demo, { ...closing, personKey: 'luis' }, 1);
  await createDemoShift(demo, { ...closing, personKey: null }, 3);
  await createDemoShift(demo, { ...closing, personKey: 'jo' }, 9);
}

export async function seedSchedule(demo: DemoContext): Promise<void> {
  await seedRosterShifts(demo);
  await seedAvailability(demo);
  await seedTimeOff(demo);
  await seedSwaps(demo);
  await seedOpenShifts(demo);
  await seedDrafts(demo);
}
