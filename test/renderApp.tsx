import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import {
  createTestServices,
  type TestDeviceOptions,
  type TestServices,
} from './createTestServices';

/** Launches the real app, navigator and store over `services`. */
export async function renderApp(services: TestServices) {
  await render(<App services={services} />);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Launches a new install, chooses the vault and saves the default scope. */
export async function renderAppWithVault(options: TestDeviceOptions = {}) {
  const services = createTestServices(options);
  await renderApp(services);
  await pressButton('Choose vault folder');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Views' });
  return services;
}

export async function openLink(services: TestServices, url: string) {
  await act(() => services.incomingLinks.emit(url));
}
