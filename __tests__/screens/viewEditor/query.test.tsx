import { screen } from '@testing-library/react-native';
import { pressButton, renderAppWithVault } from '../../../test/renderApp';
import { enterText, selectOption } from '../../../test/viewEditorActions';

jest.useFakeTimers();

async function openQueryEditor(extraFiles = {}) {
  const services = await renderAppWithVault({
    files: {
      'Garden.md': '- [ ] Sow beans',
      'Archive/Old.md': '- [ ] Sell the bike',
      ...extraFiles,
    },
  });
  await pressButton('New view');
  await selectOption('Query');
  return services;
}

test('the preview follows the query', async () => {
  await openQueryEditor();
  await enterText('Tasks query', 'path includes Garden');

  expect(await screen.findByText('Preview · 1 task')).toBeOnTheScreen();
});

test('an error names its line and disables Save', async () => {
  await openQueryEditor();
  await enterText('Tasks query', 'not done\ndue befor next week');

  expect(
    await screen.findByText(/^Line 2: .* Did you mean “before”\?$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fix line 2 to see tasks')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a pasted query loses its code fence', async () => {
  const { clipboard } = await openQueryEditor();
  await clipboard.writeText('```tasks\r\nnot done\r\nlimit 1\r\n```');
  await pressButton('Paste query');

  expect(
    await screen.findByDisplayValue('not done\nlimit 1'),
  ).toBeOnTheScreen();
});

test('Undo restores the query that a paste replaced', async () => {
  const { clipboard } = await openQueryEditor();
  await enterText('Tasks query', 'has tags');
  await clipboard.writeText('done');
  await pressButton('Paste query');
  await pressButton('Undo');

  expect(screen.getByLabelText('Tasks query')).toHaveDisplayValue('has tags');
});

test('pasting from an empty clipboard says so', async () => {
  await openQueryEditor();
  await pressButton('Paste query');

  expect(await screen.findByText(/no text to paste/)).toBeOnTheScreen();
});

test('the global query of the vault is shown and applied', async () => {
  const globalQuery = 'path does not include Archive';
  await openQueryEditor({
    '.obsidian/plugins/obsidian-tasks-plugin/data.json': JSON.stringify({
      globalQuery,
    }),
  });

  expect(await screen.findByText('Preview · 1 task')).toBeOnTheScreen();
  expect(screen.getByText(globalQuery)).toBeOnTheScreen();
});
