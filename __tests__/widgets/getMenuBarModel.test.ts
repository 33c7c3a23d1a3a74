import { NO_ENTITLEMENT } from '../../src/billing/entitlement';
import { getMenuBarModel } from '../../src/widgets/getMenuBarModel';
import {
  createTaskLines,
  createTestWidgets,
} from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

const note = createTaskLines(2, TODAY);

test('the menu lists the due tasks with their actions', async () => {
  const { environment } = await createTestWidgets({ note });
  const menu = await getMenuBarModel(environment);
  expect(menu).toMatchObject({ countLabel: '2', title: '2 due today' });
  expect(menu.items[0].buttons.map(button => button.label)).toEqual([
    'Complete',
    'Today',
    'Tomorrow',
    'Next week',
    'Cancel task',
    'Open note',
  ]);
});

test('tasks beyond the twelfth are counted', async () => {
  const widgets = await createTestWidgets({ note: createTaskLines(50, TODAY) });
  const { items, buttons } = await getMenuBarModel(widgets.environment);
  expect(items).toHaveLength(12);
  expect(buttons).toMatchObject([{ label: '38 more' }]);
});

test('completing and undoing need no entitlement', async () => {
  const widgets = await createTestWidgets({
    note,
    entitlement: NO_ENTITLEMENT,
  });
  const { items } = await getMenuBarModel(widgets.environment);
  await widgets.sendTap(items[0].buttons[0].tap);
  const menu = await getMenuBarModel(widgets.environment);
  expect(menu).toMatchObject({
    countLabel: '1',
    items: [{ status: 'done', buttons: [] }, { status: 'todo' }],
    reloadTime: widgets.clock.getTime() + 60_000,
  });
  await widgets.sendTap(menu.buttons[0].tap);
  expect(widgets.readNote()).toBe(note);
});

test('an empty menu has no count and reloads at midnight', async () => {
  const { environment } = await createTestWidgets();
  expect(await getMenuBarModel(environment)).toMatchObject({
    countLabel: '',
    title: 'Nothing due today',
    reloadTime: new Date('2027-01-13T00:00').getTime(),
  });
});

test('without a vault the menu asks for one', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.setAccess({ status: 'none' });
  expect(await getMenuBarModel(widgets.environment)).toMatchObject({
    title: 'Choose your vault',
    items: [],
  });
});
