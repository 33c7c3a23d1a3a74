import { screen, userEvent } from '@testing-library/react-native';
import { VaultError } from '../../../src/vault/VaultError';
import { renderCapture } from '../../../test/captureScreen';
import { pressButton } from '../../../test/renderApp';
import { readSettings, SETTINGS_PATH } from '../../../test/screenQueries';

jest.useFakeTimers();

async function renderDestination() {
  const services = await renderCapture({ files: { 'Journal/Old.md': '' } });
  await pressButton('Change where tasks are saved');
  await screen.findByRole('heading', { name: 'Capture to' });
  return services;
}

async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function saveAndClose() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save task' });
}

test('the example path follows the pattern as it is typed', async () => {
  await renderDestination();
  await userEvent.paste(screen.getByLabelText('File name'), 'YYYY/MMM/Do');
  expect(screen.getByText('2027/Jan/12th.md')).toBeOnTheScreen();
});

test('a directory without tasks can be picked and saved', async () => {
  const { vaultFs } = await renderDestination();
  await pressButton(/^Folder/);
  await pressRadio('Journal');
  await saveAndClose();
  expect(readSettings(vaultFs).capture.dailyFolder).toBe('Journal');
});

test('"End of note" saves no heading', async () => {
  const { vaultFs } = await renderDestination();
  await pressButton(/^Heading/);
  await pressRadio('End of note');
  await saveAndClose();
  expect(readSettings(vaultFs).capture.heading).toBeNull();
});

test('Capture shows a saved inbox as its destination', async () => {
  await renderDestination();
  await pressRadio('Inbox note');
  await userEvent.paste(screen.getByLabelText('Note'), 'Journal/Later');
  await saveAndClose();
  expect(screen.getByText('Journal/Later.md')).toBeOnTheScreen();
});

test('a path outside the vault is explained and cannot be saved', async () => {
  await renderDestination();
  await pressRadio('Inbox note');
  await userEvent.paste(screen.getByLabelText('Note'), '../Inbox');
  expect(screen.getByText('Enter a path inside your vault.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an invalid value of the hidden mode is not saved', async () => {
  const { vaultFs } = await renderDestination();
  await userEvent.paste(screen.getByLabelText('File name'), 'HH:mm');
  await pressRadio('Inbox note');
  await saveAndClose();
  expect(readSettings(vaultFs).capture.dailyPattern).toBe('YYYY-MM-DD');
});

test('a failed save names the cause and keeps the form', async () => {
  const { vaultFs } = await renderDestination();
  jest
    .spyOn(vaultFs, 'replaceFile')
    .mockRejectedValue(new VaultError('disk_full', SETTINGS_PATH));
  await pressRadio('Inbox note');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByRole('radio', { name: 'Inbox note' })).toBeChecked();
});

test('leaving with changes asks first', async () => {
  await renderDestination();
  await pressRadio('Inbox note');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
