import { getChecklistRunEndpoint, getSiteChecklistsEndpoint } from '@car-wash/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import {
  buildChecklistItem,
  createTestChecklist,
  PHOTO_ITEM,
  READING_ITEM,
  TICK_ITEM,
} from '../../../server/test/checklists/checklist-factories';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  press,
  restartApp,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

async function openRun(items) {
  const fixture = await backend.createWorkspaceFixture(server);
  const { templateId } = await createTestChecklist(fixture, { items });
  const device = await launchAppAs(fixture.staff, `/checklists/runs/${templateId}/2026-07-14`);
  await waitUntilCached(device, getSiteChecklistsEndpoint);
  await screen.findByText('Submit checklist');
  const getRun = (date = '2026-07-14') => fixture.manager.call(getChecklistRunEndpoint, { templateId, date });
  return { device, getRun };
}

afterEach(() => jest.restoreAllMocks());

test('an opener without signal since yesterday submits today’s run', async () => {
  const { device, getRun } = await openRun([TICK_ITEM, PHOTO_ITEM]);
  changeDeviceSettings(device, { isOnline: false });
  server.clock.setNow(backend.getTestInstant('2026-07-15 06:30'));
  await restartApp(device);

  await press(/Opening checklist/);
  await press(/Test every emergency stop/, 'checkbox');
  await press('Take photo');
  await screen.findAllByText('2 of 2');
  await press('Submit checklist');
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect(await getRun('2026-07-15')).toMatchObject({ status: 'submitted', submitterName: 'Ana Ruiz' });
});

test('Submit saves a zero whose field still has the focus', async () => {
  const { device, getRun } = await openRun([READING_ITEM]);

  await fillField(READING_ITEM.label, '0');
  await press('Submit checklist');
  await waitUntilOutboxIsEmpty(device);

  expect(await getRun()).toMatchObject({ status: 'submitted', answers: [{ value: 0 }] });
});

test('a reading typed as 34,5 is saved and marked high when the app goes to the background', async () => {
  const { device, getRun } = await openRun([READING_ITEM]);

  await fillField(READING_ITEM.label, '34,5');
  changeDeviceSettings(device, { appState: 'background' });
  changeDeviceSettings(device, { appState: 'active' });
  await waitUntilOutboxIsEmpty(device);

  expect(screen.getByText('High · normal is 0 – 20')).toBeOnTheScreen();
  expect((await getRun()).answers).toMatchObject([{ value: 34.5 }]);
});

test('a blocked Submit scrolls to the first missing item', async () => {
  await openRun([{ ...TICK_ITEM, isRequired: false }, READING_ITEM, PHOTO_ITEM]);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (_content, onMeasure) {
    onMeasure(0, this.props.testID === `item-${READING_ITEM.id}` ? 1000 : 0);
  });

  await press('Submit checklist');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 968 });
});

test('typing in a 200-item run renders only that item', async () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildChecklistItem({ type: 'number', label: `Gauge ${index}` }),
  );
  await openRun(items);
  // A row creates its change handler on each render.
  const listChangeHandlers = () => screen.UNSAFE_getAllByType(TextInput).map((input) => input.props.onChangeText);
  const handlersBefore = listChangeHandlers();
  const input = screen.UNSAFE_getAllByType(TextInput)[120];

  fireEvent.changeText(input, '10');
  fireEvent.changeText(input, '105');
  fireEvent(input, 'blur');

  const renderedIndexes = listChangeHandlers().flatMap((handler, index) =>
    handler === handlersBefore[index] ? [] : index,
  );
  expect(renderedIndexes).toEqual([120]);
});

test('a manager creates a template with a reading moved to the top', async () => {
  const { manager, site } = await backend.createWorkspaceFixture(server);
  await launchAppAs(manager, '/checklists/templates/new');

  await press('Add item');
  await fillField('What to check', 'Unlock the gates');
  await press('Add');
  await press('Add item');
  await fillField('What to check', 'Air pressure');
  await press('Number', 'radio');
  await fillField('Unit', 'psi');
  await fillField('Lowest normal', '90,5');
  await press('Add');
  await press('Move up: Air pressure');
  await press('Save');

  await waitFor(async () => {
    expect((await manager.call(getSiteChecklistsEndpoint, { siteId: site.id })).runs).toMatchObject([
      { items: [{ label: 'Air pressure', unit: 'psi', min: 90.5, max: null }, { label: 'Unlock the gates' }] },
    ]);
  });
});

test('an owner copies a template to another site', async () => {
  const fixture = await backend.createWorkspaceFixture(server);
  const { templateId } = await createTestChecklist(fixture);
  await launchAppAs(fixture.owner, `/checklists/templates/${templateId}`);

  await press('Copy to another site');
  await press('Oak Street', 'radio');
  await screen.findByText('Copied to Oak Street');

  expect(
    (await fixture.owner.call(getSiteChecklistsEndpoint, { siteId: fixture.otherSite.id })).templates,
  ).toHaveLength(1);
});

test('a reading that is not a number is still in its field after a restart', async () => {
  const { device } = await openRun([READING_ITEM]);
  await fillField(READING_ITEM.label, '3..5');

  await restartApp(device);
  await press(/Opening checklist/);

  expect(await screen.findByDisplayValue('3..5')).toBeOnTheScreen();
});
