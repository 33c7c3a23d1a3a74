import { screen } from '@testing-library/react-native';
import {
  DAILY_PATH,
  enterTask,
  getCaptureField,
  renderCapture,
} from '../../../test/captureScreen';
import {
  openLink,
  pressButton,
  renderApp,
  renderAppWithVault,
} from '../../../test/renderApp';
import { findCheckbox } from '../../../test/screenQueries';

jest.useFakeTimers();

const PAGE_LINK =
  'checkline://capture?url=https%3A%2F%2Fexample.com%2Fa&title=Friday%20news';
const PAGE_LINE = '- [ ] [Friday news](https://example.com/a)';

test('acceptance check 9: a shared page is saved as its title with a link', async () => {
  const services = await renderAppWithVault();
  await openLink(services, PAGE_LINK);
  expect(await screen.findByText(PAGE_LINE)).toBeOnTheScreen();
  await pressButton('Save task');
  await findCheckbox('Friday news');
  expect(services.vaultFs.getContent(DAILY_PATH)).toBe(
    `## Tasks\n${PAGE_LINE}\n`,
  );
});

test('a link never saves by itself', async () => {
  const services = await renderAppWithVault();
  await openLink(services, `${PAGE_LINK}&save=true`);
  await screen.findByText(PAGE_LINE);
  expect(services.vaultFs.getContent(DAILY_PATH)).toBeUndefined();
});

test.each([
  ['text=Sale%20ends%20today', '- [ ] Sale ends today'],
  [
    'messageId=1%40example.com&title=Rent',
    '- [ ] [Rent](message://%3C1@example.com%3E)',
  ],
  [
    'url=https%3A%2F%2Fa.example&title=A&text=Quote',
    '- [ ] [A](https://a.example) Quote',
  ],
])('the query "%s" is previewed as "%s"', async (query, line) => {
  await openLink(await renderAppWithVault(), `checkline://capture?${query}`);
  expect(await screen.findByText(line)).toBeOnTheScreen();
});

test('the same link prefills again after a save', async () => {
  const services = await renderAppWithVault();
  await openLink(services, PAGE_LINK);
  await pressButton('Save task');
  await findCheckbox('Friday news');
  await openLink(services, PAGE_LINK);
  expect(await screen.findByText(PAGE_LINE)).toBeOnTheScreen();
});

test('a link without an item leaves the draft in the field', async () => {
  const services = await renderCapture();
  await enterTask('Buy milk');
  await openLink(services, 'checkline://capture');
  expect(getCaptureField()).toHaveDisplayValue('Buy milk');
});

test('a draft that a link displaces can be opened again', async () => {
  const services = await renderCapture();
  await enterTask('Buy milk');
  await openLink(services, PAGE_LINK);
  await pressButton('Save task');
  await findCheckbox('Friday news');
  await pressButton('Open draft');
  expect(getCaptureField()).toHaveDisplayValue('Buy milk');
});

test('a link that launches the app keeps the stored draft', async () => {
  const services = await renderCapture();
  await enterTask('Buy milk');
  await screen.unmount();
  services.incomingLinks.getInitialURL.mockResolvedValue(PAGE_LINK);
  await renderApp(services);
  expect(await screen.findByText(PAGE_LINE)).toBeOnTheScreen();
  expect(screen.getByText(/earlier draft.*Buy milk/)).toBeOnTheScreen();
});

test('a refused Mail permission is explained', async () => {
  await openLink(
    await renderAppWithVault(),
    'checkline://capture?notice=mail_permission_denied',
  );
  expect(await screen.findByRole('alert')).toHaveTextContent(/Automation/);
});
