import { expect, test } from '../support/flow-test';

test('every area of the car diagram is at least 48 pt wide and tall, on any phone', async ({ fixture, openPhone }) => {
  const phone = await openPhone(fixture.staff, '/claims/new');
  await phone.press('Damage', 'tab');
  const measureShortestSide = () =>
    phone.page
      .getByTestId(/^car-area-/)
      .evaluateAll((areas) => Math.min(...areas.flatMap((area) => [area.offsetWidth, area.offsetHeight])));
  await expect(phone.page.getByTestId('car-area-hood')).toBeVisible();

  for (const width of [320, 360, 375, 390, 430]) {
    await phone.page.setViewportSize({ width, height: 844 });

    await expect.poll(measureShortestSide, `width=${width}`).toBeGreaterThanOrEqual(48);
  }
});
