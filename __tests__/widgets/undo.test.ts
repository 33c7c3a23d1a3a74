import {
  createTaskLines,
  createTestWidgets,
  getRows,
  getRowTexts,
  LARGE,
  NOTE_PATH,
} from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

const note = createTaskLines(6, TODAY);

async function describeRows(widgets) {
  return getRows(await widgets.getPane()).map(
    row => `${row.text}: ${row.status}`,
  );
}

test('the completed row keeps its position under an Undo button', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 2');
  expect(await widgets.getPane()).toMatchObject({
    header: { countLabel: null, button: { label: 'Undo' } },
    items: [
      { text: 'Task 1' },
      { text: 'Task 2', status: 'done', badge: null, circleTap: null },
      { text: 'Task 3' },
      { text: 'Task 4' },
    ],
  });
});

test('another widget drops the row and offers no Undo', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 2');
  const pane = await widgets.getPane(LARGE);
  expect(getRowTexts(pane)).not.toContain('Task 2');
  expect(pane.header.countLabel).toBe('5');
});

test('a task moved out of the view keeps its row, with the new date', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.tapPanelButton('Task 1', 'Tomorrow');
  expect(getRows(await widgets.getPane())[0]).toMatchObject({
    text: 'Task 1',
    badge: { label: 'Tomorrow' },
  });
});

test('a task moved within the view has one row and can be completed', async () => {
  const widgets = await createTestWidgets({ note: '- [ ] Late 📅 2027-01-01' });
  await widgets.tapPanelButton('Late', 'Today');
  expect(await describeRows(widgets)).toEqual(['Late: todo']);
  await widgets.completeTask('Late');
  expect(await describeRows(widgets)).toEqual(['Late: done']);
});

test('a recurring row names its next date', async () => {
  const widgets = await createTestWidgets({
    note: `- [ ] Water 🔁 every day 📅 ${TODAY}`,
  });
  await widgets.completeTask('Water');
  expect((await widgets.getPane()).items).toMatchObject([
    { status: 'done', badge: { label: 'Next: Tomorrow' } },
  ]);
});

test('a row with an unreadable repeat rule says that it will not repeat', async () => {
  const widgets = await createTestWidgets({
    note: `- [ ] Water 🔁 every blue moon 📅 ${TODAY}`,
  });
  await widgets.completeTask('Water');
  expect((await widgets.getPane()).items[0].badge.label).toBe('Won’t repeat');
});

test('each of several changes can be undone, latest first', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 1');
  await widgets.completeTask('Task 3');
  await widgets.tapHeaderButton();
  expect(await describeRows(widgets)).toEqual([
    'Task 1: done',
    'Task 2: todo',
    'Task 3: todo',
    'Task 4: todo',
  ]);
  await widgets.tapHeaderButton();
  expect(widgets.readNote()).toBe(note);
});

test('changed rows make room once they fill the widget', async () => {
  const widgets = await createTestWidgets({ note });
  for (const number of [1, 2, 3, 4])
    await widgets.completeTask(`Task ${number}`);
  expect(await describeRows(widgets)).toEqual([
    'Task 4: done',
    'Task 5: todo',
    'Task 6: todo',
  ]);
});

test('a large widget always keeps an open row beside the changed ones', async () => {
  const widgets = await createTestWidgets({ note: createTaskLines(20, TODAY) });
  for (let number = 1; number <= 12; number++) {
    await widgets.completeTask(`Task ${number}`, LARGE);
  }
  expect(getRowTexts(await widgets.getPane(LARGE))).toContain('Task 13');
});

test('an Undo button that is drawn late does nothing after 60 s', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 1');
  const { button } = (await widgets.getPane()).header;
  widgets.clock.advanceTime(60_000);
  await widgets.sendTap(button.tap);
  expect(widgets.readNote()).toContain('- [x] Task 1');
});

test('Undo is refused after the line was edited', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.completeTask('Task 1');
  const editedNote = widgets.readNote().replace('Task 1', 'Task one');
  widgets.vaultFs.setContent(NOTE_PATH, editedNote);
  await widgets.tapHeaderButton();
  expect(widgets.readNote()).toBe(editedNote);
  expect((await widgets.getPane()).header.button.icon).toBe('refresh');
});

test('a move that changes nothing offers no Undo', async () => {
  const widgets = await createTestWidgets({ note });
  await widgets.tapPanelButton('Task 1', 'Today');
  expect((await widgets.getPane()).header.button.icon).toBe('add');
});
