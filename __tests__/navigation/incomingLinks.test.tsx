import { screen, waitFor } from '@testing-library/react-native';
import { parseLink } from '../../src/navigation/parseLink';
import { createTestServices } from '../../test/createTestServices';
import {
  openLink,
  pressButton,
  renderApp,
  renderAppWithVault,
} from '../../test/renderApp';

jest.useFakeTimers();

describe('parseLink', () => {
  test.each([
    ['views', { name: 'Home', params: { screen: 'Views' } }],
    ['settings', { name: 'Home', params: { screen: 'Settings' } }],
    ['views/a%2Fb', { name: 'TaskList', params: { viewId: 'a/b' } }],
    ['view-editor', { name: 'ViewEditor' }],
    ['view-editor/v1', { name: 'ViewEditor', params: { viewId: 'v1' } }],
    ['import', { name: 'ImportViews' }],
    ['search', { name: 'Search' }],
    ['settings/scope', { name: 'Scope' }],
    ['settings/capture', { name: 'CaptureDestination' }],
    ['settings/privacy', { name: 'Privacy' }],
    ['settings/about', { name: 'About' }],
    ['widgets', { name: 'AddWidget' }],
    ['paywall', { name: 'Paywall' }],
  ])('routes checkline://%s', (path, payload) => {
    expect(parseLink(`checkline://${path}`)).toMatchObject({
      action: { payload },
    });
  });

  test('decodes the parameters of a capture link', () => {
    const text = 'C++ & 100% #café?';

    expect(
      parseLink(`checkline://capture?text=${encodeURIComponent(text)}`),
    ).toMatchObject({ action: { payload: { params: { params: { text } } } } });
  });

  test.each([
    'https://example.com/views',
    'checkline://unknown',
    'checkline://views/%E0%A4%A',
    'checkline://capture?text=a&text=b',
    'checkline://open-note',
  ])('rejects %s', url => {
    expect(parseLink(url)).toBeNull();
  });
});

test('a link opens its screen', async () => {
  const services = await renderAppWithVault();

  await openLink(services, 'checkline://settings');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeSelected();
});

test('a link that launches the app opens once the vault is restored', async () => {
  const services = await renderAppWithVault();
  await screen.unmount();
  services.incomingLinks.getInitialURL.mockResolvedValue('checkline://capture');

  await renderApp(services);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Capture' })).toBeSelected(),
  );
});

test('a link that arrives before the setup opens after it', async () => {
  const services = createTestServices();
  await renderApp(services);
  await openLink(services, 'checkline://capture');

  await pressButton('Choose vault folder');
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Capture' })).toBeSelected(),
  );
});

test('a link closes an open sheet', async () => {
  const services = await renderAppWithVault();
  await pressButton('Options for Today');
  await screen.findByText('Delete view');

  await openLink(services, 'checkline://capture');

  await waitFor(() =>
    expect(screen.queryByText('Delete view')).not.toBeOnTheScreen(),
  );
});

test('an open-note link is forwarded to the notes app', async () => {
  const services = await renderAppWithVault();

  await openLink(services, 'checkline://open-note?path=Home.md&heading=Bills');

  await waitFor(() =>
    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^obsidian:.*Home.*Bills$/),
    ),
  );
});
