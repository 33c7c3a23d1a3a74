import { screen, userEvent } from '@testing-library/react-native';
import { VaultError } from '../../../src/vault/VaultError';
import { pressButton, renderAppWithVault } from '../../../test/renderApp';
import { readStoredViews } from '../../../test/viewEditorActions';

jest.useFakeTimers();

const IMPORT_BUTTON = /^Import from your notes/;
const NOTE = '## Waiting\n```tasks\ntags include #waiting\n```\n';

async function openImport(files) {
  const services = await renderAppWithVault({ files });
  await pressButton(IMPORT_BUTTON);
  return services;
}

async function importWaitingQuery() {
  await userEvent.press(
    await screen.findByRole('checkbox', { name: /^Waiting/ }),
  );
  await pressButton('Import 1 view');
  await screen.findByRole('heading', { name: 'Views' });
}

test('a selected query becomes a view named after its heading', async () => {
  const services = await openImport({ 'Dashboard.md': NOTE });
  await importWaitingQuery();

  expect(readStoredViews(services).at(-1)).toMatchObject({
    name: 'Waiting',
    mode: 'query',
    query: 'tags include #waiting',
  });
});

test('a query that several notes repeat is offered once', async () => {
  await openImport({ 'A.md': NOTE, 'B.md': NOTE, 'C.md': NOTE });

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(
    /and 2 other notes$/,
  );
});

test('an imported query is not offered again', async () => {
  await openImport({ 'Dashboard.md': NOTE });
  await importWaitingQuery();
  await pressButton(IMPORT_BUTTON);

  expect(await screen.findByText('Already a view')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('an unsupported query shows the cause and cannot be selected', async () => {
  await openImport({
    'Dashboard.md': '```tasks\nfilter by function true\n```',
  });

  expect(
    await screen.findByText(/^Line 1: “by function” is not supported/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('a vault without queries offers a new view', async () => {
  await openImport({ 'Inbox.md': '- [ ] Call the bank' });
  await screen.findByText('No Tasks queries found');
  await pressButton('New view');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a failed search for queries can be retried', async () => {
  const { vaultFs } = await renderAppWithVault({
    files: { 'Dashboard.md': NOTE },
  });
  await screen.findByRole('button', { name: /^Today, 0 tasks/ });
  const listDirectory = jest
    .spyOn(vaultFs, 'listDirectory')
    .mockRejectedValue(new VaultError('io_error', ''));
  await pressButton(IMPORT_BUTTON);
  await screen.findByText('Your notes couldn’t be read');
  listDirectory.mockRestore();
  await pressButton('Try again');

  expect(
    await screen.findByRole('checkbox', { name: /^Waiting/ }),
  ).toBeOnTheScreen();
});
