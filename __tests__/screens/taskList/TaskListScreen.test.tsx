import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { VaultError } from '../../../src/vault/VaultError';
import { TODAY } from '../../../test/FakeClock';
import {
  openLink,
  pressButton,
  renderAppWithVault,
} from '../../../test/renderApp';
import { pressCheckbox, queryCheckbox } from '../../../test/screenQueries';

jest.useFakeTimers();

const RENT_LINE = '- [ ] Pay rent 📅 2027-01-11';

async function openTaskList(content = RENT_LINE) {
  const services = await renderAppWithVault({ files: { 'Home.md': content } });
  await pressButton(/^Show all \d+ in This week$/);
  await screen.findByRole('heading', { name: 'This week' });
  return {
    ...services,
    readNote: () => services.vaultFs.getContent('Home.md'),
  };
}

async function openActionSheet() {
  const services = await openTaskList();
  await pressButton(/^Pay rent/);
  return services;
}

describe('the list', () => {
  test('counts the tasks and the overdue tasks', async () => {
    await openTaskList(`${RENT_LINE}\n- [ ] Buy milk 📅 ${TODAY}`);

    expect(screen.getByText('2 tasks · 1 overdue')).toBeOnTheScreen();
  });

  test('omits a date badge that repeats its heading', async () => {
    await openTaskList('- [ ] Buy milk 📅 2027-01-13');

    expect(screen.getAllByText('Tomorrow')).toHaveLength(1);
  });

  test('mounts only the first of 10,000 rows', async () => {
    const lines = Array.from(
      { length: 10_000 },
      (_, index) => `- [ ] Task ${index} 📅 ${TODAY}`,
    );

    await openTaskList(lines.join('\n'));

    expect(screen.getByText('10000 tasks')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  test('says that a linked view no longer exists', async () => {
    const services = await renderAppWithVault();

    await openLink(services, 'checkline://views/deleted');

    expect(screen.getByText('This view no longer exists')).toBeOnTheScreen();
  });
});

describe('a circle', () => {
  test('completes the task in its note', async () => {
    const { readNote } = await openTaskList();

    await pressCheckbox('Pay rent');

    await screen.findByText('Completed “Pay rent”');
    expect(readNote()).toBe(`- [x] Pay rent 📅 2027-01-11 ✅ ${TODAY}`);
  });

  test('stays checked briefly before its row is removed', async () => {
    await openTaskList();

    await pressCheckbox('Pay rent');

    expect(queryCheckbox('Pay rent')).toBeChecked();
    await screen.findByText('All done', {}, { timeout: 10_000 });
    expect(queryCheckbox('Pay rent')).toBeNull();
  });

  test('is unchecked again after a failed write, whose cause is shown', async () => {
    const { vaultFs } = await openTaskList();
    jest
      .spyOn(vaultFs, 'replaceFile')
      .mockRejectedValue(new VaultError('disk_full', 'Home.md'));

    await pressCheckbox('Pay rent');

    await screen.findByText(/out of storage/);
    await waitFor(() => expect(queryCheckbox('Pay rent')).not.toBeChecked());
  });

  test('refuses a task that another app edited', async () => {
    const { vaultFs, readNote } = await openTaskList();
    const editedLine = '- [ ] Pay the rent 📅 2027-01-11';
    vaultFs.setContent('Home.md', editedLine);

    await pressCheckbox('Pay rent');

    await screen.findByText('Task changed — refresh');
    expect(readNote()).toBe(editedLine);
  });
});

test('Undo restores the line and the row', async () => {
  const { readNote } = await openTaskList();
  await pressCheckbox('Pay rent');

  await pressButton('Undo');

  await waitFor(() => expect(readNote()).toBe(RENT_LINE));
  await waitFor(() => expect(queryCheckbox('Pay rent')).not.toBeChecked());
});

describe('the action sheet', () => {
  test.each([
    ['Today', `- [ ] Pay rent 📅 ${TODAY}`, 'Moved “Pay rent” to Tue 12 Jan'],
    [
      'Tomorrow',
      '- [ ] Pay rent 📅 2027-01-13',
      'Moved “Pay rent” to Wed 13 Jan',
    ],
    [
      'Next week',
      '- [ ] Pay rent 📅 2027-01-18',
      'Moved “Pay rent” to Mon 18 Jan',
    ],
    [
      'Cancel task',
      `- [-] Pay rent 📅 2027-01-11 ❌ ${TODAY}`,
      'Cancelled “Pay rent”',
    ],
  ])('%s edits the line', async (label, expectedLine, expectedMessage) => {
    const { readNote } = await openActionSheet();

    await pressButton(label);

    await screen.findByText(expectedMessage);
    expect(readNote()).toBe(expectedLine);
  });

  test('moves the task to a picked date', async () => {
    const { readNote } = await openActionSheet();

    await pressButton('Pick a date');
    await pressButton('Next month');
    await userEvent.press(screen.getByRole('radio', { name: /, 3 February/ }));

    await waitFor(() => expect(readNote()).toContain('📅 2027-02-03'));
  });

  test('opens the note in the notes app', async () => {
    const { linkOpener } = await openActionSheet();

    await pressButton('Open note');

    expect(linkOpener.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^obsidian:\/\/open\?vault=My%20Vault&file=Home/),
    );
  });

  test('offers to share the path when no notes app opens the note', async () => {
    const { linkOpener, shareSheet } = await openActionSheet();
    linkOpener.openUrl.mockResolvedValue(false);
    await pressButton('Open note');
    await screen.findByText(/No notes app opened/);

    await pressButton('Share path');

    expect(shareSheet.shareText).toHaveBeenCalledWith('Home.md');
  });

  test('opens the link of a task', async () => {
    const url = 'https://example.com/a';
    const { linkOpener } = await openTaskList(
      `- [ ] [Read](${url}) 📅 ${TODAY}`,
    );
    await pressButton(/^Read/);

    await pressButton(/^Open link/);

    expect(linkOpener.openUrl).toHaveBeenCalledWith(url);
  });

  test('does not offer a link that runs a command of another app', async () => {
    await openTaskList(`- [ ] [Read](shortcuts://run-shortcut) 📅 ${TODAY}`);

    await pressButton(/^Read/);

    await screen.findByRole('button', { name: 'Open note' });
    expect(screen.queryByText('Open link')).toBeNull();
  });

  test('shares the note path', async () => {
    const { shareSheet } = await openActionSheet();

    await pressButton('Share note path');

    await waitFor(() =>
      expect(shareSheet.shareText).toHaveBeenCalledWith('Home.md'),
    );
  });
});
