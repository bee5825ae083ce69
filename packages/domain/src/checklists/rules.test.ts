import { describe, expect, test } from 'vitest';
import {
  applyChecklistAnswer,
  applyChecklistSubmission,
  deriveChecklistRun,
  getReadingDeviation,
  listChecklistRunsOfDate,
  listMissingChecklistItems,
} from './rules';

const ANA = { id: 'ana', name: 'Ana' };
const LUIS = { id: 'luis', name: 'Luis' };
const EARLIER = '2026-07-14T11:00:00.000Z';
const LATER = '2026-07-14T12:00:00.000Z';

const ITEMS = ['tick', 'number', 'photo'].map((type) => ({ id: type, type, isRequired: type === 'number' }));
const TEMPLATE = {
  id: 'opening',
  kind: 'opening',
  name: '',
  weekdays: [2],
  items: ITEMS,
  lastGeneratedDate: '2026-07-13',
};
const EMPTY_RUN = deriveChecklistRun(TEMPLATE, '2026-07-14');

function applyAnswer(run, change, author = ANA, answeredAt = EARLIER) {
  return applyChecklistAnswer(
    run,
    { value: null, addedPhotoKeys: [], removedPhotoKeys: [], ...change },
    author,
    answeredAt,
  );
}

const RUN_WITH_READING = applyAnswer(EMPTY_RUN, { itemId: 'number', value: 0 }, ANA, LATER).run;
const SUBMITTED_RUN = applyChecklistSubmission(RUN_WITH_READING, 'Ana', LATER).run;

describe('listChecklistRunsOfDate', () => {
  test.each([
    ['a matching date that the server has not generated', '2026-07-14', 1],
    ['another weekday', '2026-07-15', 0],
    ['a date that the server has passed', '2026-07-07', 0],
  ])('for %s', (_description, date, expectedRunCount) => {
    expect(listChecklistRunsOfDate({ templates: [TEMPLATE], runs: [] }, date)).toHaveLength(expectedRunCount);
  });

  test('prefers the stored run', () => {
    expect(listChecklistRunsOfDate({ templates: [TEMPLATE], runs: [SUBMITTED_RUN] }, '2026-07-14')).toEqual([
      SUBMITTED_RUN,
    ]);
  });

  test('lists opening before closing', () => {
    const templates = [{ ...TEMPLATE, id: 'closing', kind: 'closing' }, TEMPLATE];

    expect(listChecklistRunsOfDate({ templates, runs: [] }, '2026-07-14').map((run) => run.kind)).toEqual([
      'opening',
      'closing',
    ]);
  });
});

test.each([
  [0, 20, 0, null],
  [0, 20, 20, null],
  [0, 20, 20.1, 'high'],
  [0, 20, -1, 'low'],
  [null, 0, 1, 'high'],
  [90, null, 0, 'low'],
  [null, null, 5, null],
])('with min=%s and max=%s, the deviation of %d is %s', (min, max, value, expectedDeviation) => {
  expect(getReadingDeviation({ min, max }, value)).toBe(expectedDeviation);
});

describe('listMissingChecklistItems', () => {
  test('counts zero as an answer', () => {
    expect(listMissingChecklistItems(RUN_WITH_READING)).toEqual([]);
  });

  test('counts a cleared reading as missing', () => {
    const { run } = applyAnswer(RUN_WITH_READING, { itemId: 'number', value: null });

    expect(listMissingChecklistItems(run)).toMatchObject([{ id: 'number' }]);
  });
});

describe('applyChecklistAnswer', () => {
  test('keeps a coworker’s later value', () => {
    expect(applyAnswer(RUN_WITH_READING, { itemId: 'number', value: 9 }, LUIS, EARLIER).run).toBe(RUN_WITH_READING);
  });

  test('merges two members’ photos', () => {
    const { run } = applyAnswer(EMPTY_RUN, { itemId: 'photo', addedPhotoKeys: ['a'] }, ANA, LATER);

    const outcome = applyAnswer(run, { itemId: 'photo', addedPhotoKeys: ['b'] }, LUIS, EARLIER);

    expect(outcome.run.answers[0].photos).toMatchObject([{ key: 'a' }, { key: 'b' }]);
  });

  test('adds a replayed photo once', () => {
    const change = { itemId: 'photo', addedPhotoKeys: ['a'] };

    expect(applyAnswer(applyAnswer(EMPTY_RUN, change).run, change).run.answers[0].photos).toHaveLength(1);
  });

  test('refuses an eleventh photo', () => {
    const { run } = applyAnswer(EMPTY_RUN, { itemId: 'photo', addedPhotoKeys: [...'0123456789'] });

    expect(applyAnswer(run, { itemId: 'photo', addedPhotoKeys: ['a'] }).problem).toBe('checklist_photo_limit');
  });

  test.each([
    { itemId: 'unknown', value: true },
    { itemId: 'tick', value: 1 },
    { itemId: 'number', value: true },
    { itemId: 'number', addedPhotoKeys: ['a'] },
    { itemId: 'photo', value: true },
  ])('refuses %j, which matches no item', (change) => {
    expect(applyAnswer(EMPTY_RUN, change).problem).toBe('checklist_item_changed');
  });

  test('accepts an answer to an unanswered item of a submitted run', () => {
    expect(applyAnswer(SUBMITTED_RUN, { itemId: 'tick', value: true }, LUIS).run.answers).toHaveLength(2);
  });

  test('refuses to change an answer of a submitted run', () => {
    expect(applyAnswer(SUBMITTED_RUN, { itemId: 'number', value: 9 }).problem).toBe('checklist_submitted');
  });
});

test('the earlier of two submissions counts', () => {
  expect(applyChecklistSubmission(SUBMITTED_RUN, 'Luis', EARLIER).run).toMatchObject({
    submitterName: 'Luis',
    submittedAt: EARLIER,
  });
});
