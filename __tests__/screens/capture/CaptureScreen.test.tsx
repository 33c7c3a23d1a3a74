import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { VaultError } from '../../../src/vault/VaultError';
import {
  DAILY_PATH,
  enterTask,
  getCaptureField,
  openCaptureTab,
  renderCapture,
} from '../../../test/captureScreen';
import { pressButton, renderApp } from '../../../test/renderApp';
import { findCheckbox, pressCheckbox } from '../../../test/screenQueries';

jest.useFakeTimers();

async function saveTask(text) {
  await enterTask(text);
  await pressButton('Save task');
}

test('acceptance check 6: the previewed line is inserted under the heading', async () => {
  const { vaultFs } = await renderCapture({
    files: { [DAILY_PATH]: '## Tasks\n- [ ] Old\n\n## Log\n' },
  });
  const line = '- [ ] Renew registration #errands ⏫ 📅 2027-01-15';
  await enterTask('Renew registration fri #errands !high');
  expect(screen.getByText(line)).toBeOnTheScreen();
  expect(screen.getByText(DAILY_PATH)).toBeOnTheScreen();
  expect(screen.getByText('Under “Tasks”')).toBeOnTheScreen();

  await pressButton('Save task');
  await screen.findByText('Added to 2027-01-12');
  expect(vaultFs.getContent(DAILY_PATH)).toBe(
    `## Tasks\n- [ ] Old\n${line}\n\n## Log\n`,
  );
});

test('Save is disabled while the text has only fields', async () => {
  await renderCapture();
  await enterTask('tomorrow #home');
  expect(screen.getByRole('button', { name: 'Save task' })).toBeDisabled();
});

test('the header offers Save while the keyboard is visible', async () => {
  const { vaultFs } = await renderCapture();
  await enterTask('Buy milk');
  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 336 },
    }),
  );

  await pressButton('Save');
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  await findCheckbox('Buy milk');
  expect(vaultFs.getContent(DAILY_PATH)).toBe('## Tasks\n- [ ] Buy milk\n');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Return saves once, however often it is pressed, and clears the field', async () => {
  const { vaultFs } = await renderCapture();
  await enterTask('Buy milk');
  const { onSubmitEditing } = getCaptureField().props;
  await act(() => {
    onSubmitEditing();
    onSubmitEditing();
  });
  await findCheckbox('Buy milk');
  expect(vaultFs.getContent(DAILY_PATH)).toBe('## Tasks\n- [ ] Buy milk\n');
  expect(getCaptureField()).toHaveDisplayValue('');
});

test('words typed during a slow save stay in the field', async () => {
  const { vaultFs } = await renderCapture();
  let finishWrite;
  jest
    .spyOn(vaultFs, 'createFile')
    .mockReturnValue(new Promise(resolve => (finishWrite = resolve)));
  await saveTask('Buy milk');
  await fireEvent.changeText(getCaptureField(), 'Buy milkCall');
  await act(async () => finishWrite());
  await screen.findByText('Added to 2027-01-12');
  expect(getCaptureField()).toHaveDisplayValue('Call');
});

test('Undo removes the line and returns the words to the field', async () => {
  const { vaultFs } = await renderCapture({ files: { [DAILY_PATH]: 'Text' } });
  await saveTask('Buy milk fri');
  await pressButton('Undo');
  await waitFor(() =>
    expect(getCaptureField()).toHaveDisplayValue('Buy milk fri'),
  );
  expect(vaultFs.getContent(DAILY_PATH)).toBe('Text');
});

test('Undo is refused after the task was edited', async () => {
  const { vaultFs } = await renderCapture();
  await saveTask('Buy milk');
  await findCheckbox('Buy milk');
  vaultFs.setContent(DAILY_PATH, '## Tasks\n- [ ] Buy oat milk\n');
  await pressButton('Undo');
  expect(await screen.findByText(/Can’t undo/)).toBeOnTheScreen();
});

test('Open note opens the note at the heading', async () => {
  const { linkOpener } = await renderCapture();
  await saveTask('Buy milk');
  await pressButton('Open note');
  await waitFor(() =>
    expect(linkOpener.openUrl).toHaveBeenCalledWith(
      'obsidian://open?vault=My%20Vault&file=2027-01-12%23Tasks',
    ),
  );
});

test('a task under "Just added" stays there when it is completed', async () => {
  const { vaultFs } = await renderCapture();
  await saveTask('Buy milk');
  await pressCheckbox('Buy milk');
  await waitFor(() =>
    expect(vaultFs.getContent(DAILY_PATH)).toContain('- [x] Buy milk'),
  );
  expect(await findCheckbox('Buy milk')).toBeChecked();
});

test('a failed write names the cause and keeps the draft', async () => {
  const { vaultFs } = await renderCapture();
  jest
    .spyOn(vaultFs, 'createFile')
    .mockRejectedValue(new VaultError('disk_full', DAILY_PATH));
  await saveTask('Buy milk');
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
  expect(getCaptureField()).toHaveDisplayValue('Buy milk');
});

test('a missing directory can be created, which saves the task', async () => {
  const { vaultFs } = await renderCapture({
    settings: { capture: { dailyFolder: 'Daily' } },
  });
  await saveTask('Buy milk');
  await pressButton('Create folder');
  await findCheckbox('Buy milk');
  expect(vaultFs.getContent(`Daily/${DAILY_PATH}`)).toContain('Buy milk');
});

test('the confirmation says when a Templater template was not used', async () => {
  await renderCapture({
    files: {
      '.obsidian/daily-notes.json': '{"template":"Day"}',
      'Day.md': '<% tp.date.now() %>',
    },
  });
  await saveTask('Buy milk');
  expect(await screen.findByText(/plain note.*Templater/)).toBeOnTheScreen();
});

test('an out-of-scope destination can be included', async () => {
  await renderCapture({
    files: { 'Work/Plan.md': '', 'Daily/Old.md': '' },
    settings: { includeFolders: ['Work'], capture: { dailyFolder: 'Daily' } },
  });
  expect(screen.getByRole('alert')).toHaveTextContent(
    /doesn’t look in “Daily”/,
  );
  await pressButton('Include');
  await waitFor(() =>
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
  );
});

test('text over the limit is refused with the limit', async () => {
  await renderCapture();
  await enterTask('a'.repeat(2001));
  expect(screen.getByRole('alert')).toHaveTextContent(/2,?000 characters/);
});

test('the draft, with its dismissed words, survives a restart', async () => {
  const services = await renderCapture();
  await enterTask('Watch Friday');
  await pressButton('Keep “Friday” as text');
  await screen.unmount();
  await renderApp(services);
  await openCaptureTab();
  expect(await screen.findByText('- [ ] Watch Friday')).toBeOnTheScreen();
});

describe('chips', () => {
  async function pickOption(name) {
    await userEvent.press(await screen.findByRole('radio', { name }));
  }

  test('a picked date replaces the typed one', async () => {
    await renderCapture();
    await enterTask('Pay fri #bills');
    await pressButton('Date: Fri 15 Jan');
    await pickOption('Wednesday, 20 January');
    expect(
      await screen.findByText('- [ ] Pay #bills 📅 2027-01-20'),
    ).toBeOnTheScreen();
  });

  test('"Remove date" deletes its words', async () => {
    await renderCapture();
    await enterTask('Pay next week');
    await pressButton(/^Date: /);
    await pressButton('Remove date');
    expect(await screen.findByText('- [ ] Pay')).toBeOnTheScreen();
  });

  test.each([
    ['Priority', 'Low', '- [ ] Pay 🔽'],
    ['Repeat', 'Every month', '- [ ] Pay 🔁 every month 📅 2027-01-12'],
    ['Tag', '#bills', '- [ ] Pay #bills'],
  ])('the %s picker adds "%s"', async (chip, option, line) => {
    await renderCapture({ files: { 'Home.md': '- [ ] Rent #bills' } });
    await enterTask('Pay');
    await pressButton(chip);
    await pickOption(option);
    expect(await screen.findByText(line)).toBeOnTheScreen();
  });

  test('typing "#" suggests the tags of the vault', async () => {
    await renderCapture({ files: { 'Home.md': '- [ ] Rent #bills' } });
    await enterTask('Pay #b');
    await pressButton('Use #bills');
    expect(getCaptureField()).toHaveDisplayValue('Pay #bills ');
  });
});
