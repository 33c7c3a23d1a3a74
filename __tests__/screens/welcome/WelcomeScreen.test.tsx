import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

test('acceptance 1: choosing a vault on a fresh install lists its subdirectories', async () => {
  const files = { 'Daily/2027-01-12.md': '', 'Projects/Garden.md': '' };
  await renderApp(createTestServices({ files }));

  await pressButton('Choose vault folder');

  expect(await screen.findByRole('checkbox', { name: 'Daily' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Projects' })).toBeChecked();
});

test('a cancelled picker stays on Welcome with a message', async () => {
  const services = createTestServices();
  services.vaultPicker.pickVault.mockResolvedValue(null);
  await renderApp(services);

  await pressButton('Choose vault folder');

  expect(await screen.findByText('No folder chosen')).toBeOnTheScreen();
});

test('lost access to the vault asks for it again', async () => {
  const services = createTestServices();
  services.vaultPicker.restoreVault.mockResolvedValue({
    status: 'unreachable',
  });

  await renderApp(services);

  expect(await screen.findByText(/can no longer open/)).toBeOnTheScreen();
});

test('a vault can be chosen again after going back from the setup', async () => {
  await renderApp(createTestServices());
  await pressButton('Choose vault folder');
  await screen.findByRole('button', { name: 'Save' });

  await pressButton('Back');
  await pressButton('Choose vault folder');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
