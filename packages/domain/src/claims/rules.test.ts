import { expect, test } from 'vitest';
import { CAR_SHAPES } from './car-diagram';
import { claimAmountTextSchema, formatClaimAmount, formatVehicleName } from './rules';

const findShape = (area) => CAR_SHAPES.find((shape) => shape.area === area);
const hasOverlap = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

test('formatVehicleName omits the unknown parts', () => {
  expect(formatVehicleName({ modelYear: null, make: 'Kia', model: 'Soul' })).toBe('Kia Soul');
});

test('formatClaimAmount groups thousands and shows cents', () => {
  expect(formatClaimAmount(125_005)).toBe('$1,250.05');
});

test('the left side of the car is at the bottom of the diagram', () => {
  expect(findShape('left_front_door').touchBox.y).toBeGreaterThan(findShape('right_front_door').touchBox.y);
});

test('no two touch boxes of the diagram overlap', () => {
  const overlappingShapes = CAR_SHAPES.filter((shape) =>
    CAR_SHAPES.some((other) => other !== shape && hasOverlap(shape.touchBox, other.touchBox)),
  );

  expect(overlappingShapes).toEqual([]);
});

test('every touch box of the car diagram is at least 48 units wide and tall', () => {
  expect(CAR_SHAPES.filter(({ touchBox }) => Math.min(touchBox.width, touchBox.height) < 48)).toEqual([]);
});

test.each([
  ['', null],
  ['284.5', 28_450],
  ['19,99', 1999],
  ['$ 1,200', 120_000],
  ['$1,200.07', 120_007],
])('the typed amount "%s" is %s cents', (text, expectedCents) => {
  expect(claimAmountTextSchema.parse(text)).toBe(expectedCents);
});

test.each(['1.200', 'about 50'])('the typed amount "%s" is rejected', (text) => {
  expect(claimAmountTextSchema.safeParse(text).success).toBe(false);
});
