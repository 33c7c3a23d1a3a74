import { screen } from '@testing-library/react-native';
import { pressButton, renderAppWithVault } from '../../../test/renderApp';
import {
  enterText,
  readStoredViews,
  selectOption,
} from '../../../test/viewEditorActions';

jest.useFakeTimers();

const files = {
  'Home/Jobs.md': [
    '- [ ] Book the dentist 📅 2027-01-13',
    '- [ ] Learn the cello #someday 📅 2027-01-13',
    '- [ ] Renew the passport 📅 2027-03-01',
  ].join('\n'),
  'Homework/Maths.md': '- [ ] Revise algebra',
};

let services;

beforeEach(async () => {
  services = await renderAppWithVault({ files });
  await pressButton('New view');
});

async function addCondition(field) {
  await pressButton('Add condition');
  await selectOption(field);
}

async function saveAndReadView() {
  await enterText('Name', 'Mine');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Mine,/ });
  return readStoredViews(services).at(-1);
}

test('acceptance check 7: the preview excludes a #someday task due tomorrow', async () => {
  await addCondition('Due');
  await pressButton('Condition 1 operator: is');
  await selectOption('between');
  await addCondition('Tags');
  await selectOption('#someday');
  await pressButton('Condition 2 operator: include');
  await selectOption('exclude');

  expect(await screen.findByText('Preview · 1 task')).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: 'Book the dentist' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('checkbox', { name: 'Learn the cello' }),
  ).not.toBeOnTheScreen();
});

test('the operator picker offers only the operators of the field', async () => {
  await addCondition('Status');
  await pressButton('Condition 1 operator: is');

  expect(
    await screen.findByRole('radio', { name: 'is not' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'before' })).not.toBeOnTheScreen();
});

test('a picked directory does not match one whose name only starts the same', async () => {
  await addCondition(/^Path/);
  await selectOption('Home');

  expect(await screen.findByText('Preview · 3 tasks')).toBeOnTheScreen();
});

test('a date can be typed', async () => {
  await addCondition('Due');
  await pressButton('Condition 1 value: today');
  await enterText('Search', 'Next Quarter');
  await selectOption('Use “next quarter”');

  expect((await saveAndReadView()).conditions).toEqual([
    { field: 'due', operator: 'is', value: 'next quarter' },
  ]);
});

test('a date can be picked from the calendar', async () => {
  await addCondition('Due');
  await pressButton('Condition 1 value: today');
  await pressButton('Pick a date');
  await selectOption(/13 January/);

  expect(await screen.findByText('Preview · 2 tasks')).toBeOnTheScreen();
});

test('a condition without its value disables Save', async () => {
  await addCondition('Text');

  expect(
    await screen.findByText('Finish condition 1 to see tasks'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('removing a condition restores the preview', async () => {
  await addCondition('Priority');
  await screen.findByText('No tasks match right now');
  await pressButton('Remove condition 1');

  expect(await screen.findByText('Preview · 4 tasks')).toBeOnTheScreen();
});

test('the sort key, its direction and the group key are saved', async () => {
  await pressButton(/^Sort,/);
  await pressButton('Add sort key');
  await selectOption('Due');
  await pressButton('Direction of sort key 1: Earliest first');
  await pressButton('Done');
  await pressButton(/^Group,/);
  await selectOption('Note');

  expect(await saveAndReadView()).toMatchObject({
    sort: [{ key: 'due', dir: 'desc' }],
    groupBy: 'note',
  });
});

test('a preview row opens the task action sheet', async () => {
  await pressButton(/^Revise algebra/);

  expect(
    await screen.findByRole('button', { name: 'Open note' }),
  ).toBeOnTheScreen();
});
