import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, renderAppWithVault } from '../../../test/renderApp';
import { enterText } from '../../../test/viewEditorActions';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  services = await renderAppWithVault({
    files: {
      'Home.md': '- [ ] Pay rent\n- [x] Pay the plumber\n- [ ] Sow beans',
      'Work.md': "- [ ] Read Sam's report",
    },
  });
  await pressButton('Search');
});

test('lists the open and finished tasks that match', async () => {
  await enterText('Search tasks', 'pay');

  expect(await screen.findByText('2 tasks')).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: 'Pay the plumber' }),
  ).toBeChecked();
});

test('the curly apostrophe of the iOS keyboard matches a straight one', async () => {
  await enterText('Search tasks', 'sam’s');

  expect(await screen.findByText("Read Sam's report")).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await enterText('Search tasks', 'zeppelin');

  expect(await screen.findByText('No tasks match')).toBeOnTheScreen();
});

test('a result can be completed', async () => {
  await enterText('Search tasks', 'beans');
  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Sow beans' }),
  );

  await waitFor(() =>
    expect(services.vaultFs.getContent('Home.md')).toContain(
      '- [x] Sow beans ✅ 2027-01-12',
    ),
  );
});
