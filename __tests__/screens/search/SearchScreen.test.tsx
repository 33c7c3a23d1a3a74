import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, renderAppWithVault } from '../../../test/renderApp';
import { enterText } from '../../../test/viewEditorActions';

let services;

beforeEach(async () => {
  services = await renderAppWithVault({
    files: {
      'Home.md': '- [ ] Pay rent\n- [x] Pay the plumber\n- [ ] Sow beans',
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
