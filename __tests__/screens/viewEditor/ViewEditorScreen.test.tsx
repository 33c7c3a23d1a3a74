import { screen } from '@testing-library/react-native';
import { VaultError } from '../../../src/vault/VaultError';
import {
  openLink,
  pressButton,
  renderAppWithVault,
} from '../../../test/renderApp';
import { enterText, readStoredViews } from '../../../test/viewEditorActions';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  services = await renderAppWithVault({
    files: { 'Inbox.md': '- [ ] Call the bank' },
  });
});

function readViewNames() {
  return readStoredViews(services).map(view => view.name);
}

function findViewsScreen() {
  return screen.findByRole('heading', { name: 'Views' });
}

test('Save adds a new view to the list and the settings file', async () => {
  await pressButton('New view');
  await enterText('Name', '  Everything ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Everything, 1 task/ }),
  ).toBeOnTheScreen();
  expect(readViewNames()).toEqual(['Today', 'This week', 'Everything']);
});

test('Save replaces an edited view', async () => {
  await pressButton(/^Today,/);
  await enterText('Name', 'Now');
  await pressButton('Save');
  await findViewsScreen();

  expect(readViewNames()).toEqual(['Now', 'This week']);
});

test('Save asks for a missing name', async () => {
  await pressButton('New view');
  await pressButton('Save');

  expect(await screen.findByText('Give the view a name.')).toBeOnTheScreen();
  expect(readViewNames()).toHaveLength(2);
});

test('a failed save is shown and keeps the input', async () => {
  jest
    .spyOn(services.vaultFs, 'replaceFile')
    .mockRejectedValue(new VaultError('disk_full', ''));
  await pressButton('New view');
  await enterText('Name', 'Everything');
  await pressButton('Save');

  expect(await screen.findByText(/storage|space|full/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Everything');
});

test('Cancel closes an unchanged view without a prompt', async () => {
  await pressButton(/^Today,/);
  await pressButton('Cancel');

  expect(await findViewsScreen()).toBeOnTheScreen();
});

test('"Keep editing" keeps the changes', async () => {
  await pressButton(/^Today,/);
  await enterText('Name', 'Now');
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Now')).toBeOnTheScreen();
});

test('"Discard changes" closes the editor without saving', async () => {
  await pressButton(/^Today,/);
  await enterText('Name', 'Now');
  await pressButton('Cancel');
  await pressButton('Discard changes');
  await findViewsScreen();

  expect(readViewNames()).toEqual(['Today', 'This week']);
});

test('a confirmed delete removes the view, without a prompt for its unsaved changes', async () => {
  await pressButton(/^Today,/);
  await enterText('Name', 'Now');
  await pressButton('Delete view');
  await pressButton('Delete');
  await findViewsScreen();

  expect(readViewNames()).toEqual(['This week']);
});

test('a link to a deleted view leads back to the list', async () => {
  await openLink(services, 'checkline://view-editor/unknown');

  expect(
    await screen.findByRole('button', { name: /views/i }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
