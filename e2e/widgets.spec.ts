import type { Page } from '@playwright/test';
import { completeSetup, expect, getDate, setScenario, test } from './fixtures';

const RENT_NOTE = '- [ ] Pay rent 📅 2026-05-01\n';

function getWidget(page: Page, name = 'Medium widget') {
  return page.getByRole('figure', { name, exact: true });
}

async function openHomeScreen(page: Page) {
  await completeSetup(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await page.goto('/home-screen');
  return getWidget(page);
}

test('check 2: the circle completes the task in its note', async ({
  page,
  vault,
}) => {
  vault.write({ 'Home.md': RENT_NOTE });
  const widget = await openHomeScreen(page);

  await widget.getByRole('checkbox', { name: 'Pay rent' }).click();

  await expect
    .poll(() => vault.read('Home.md'))
    .toBe(`- [x] Pay rent 📅 2026-05-01 ✅ ${getDate(0)}\n`);
});

test('check 3: Undo restores the line exactly', async ({ page, vault }) => {
  vault.write({ 'Home.md': RENT_NOTE });
  const widget = await openHomeScreen(page);
  await widget.getByRole('checkbox', { name: 'Pay rent' }).click();
  await expect.poll(() => vault.read('Home.md')).not.toBe(RENT_NOTE);

  await widget.getByRole('button', { name: /^Undo/ }).click();

  await expect.poll(() => vault.read('Home.md')).toBe(RENT_NOTE);
});

test('check 4: a recurring task gets its next occurrence in its own format', async ({
  page,
  vault,
}) => {
  vault.write({
    'Garden.md': '- [ ] Water plants [due:: 2026-05-01] 🔁 every week\n',
  });
  const widget = await openHomeScreen(page);

  await widget.getByRole('checkbox', { name: 'Water plants' }).click();

  await expect
    .poll(() => vault.read('Garden.md'))
    .toBe(
      '- [ ] Water plants [due:: 2026-05-08] 🔁 every week\n' +
        `- [x] Water plants [due:: 2026-05-01] 🔁 every week [completion:: ${getDate(0)}]\n`,
    );
});

test('check 5: a task edited elsewhere is refused', async ({ page, vault }) => {
  const editedNote = '- [ ] Pay the rent 📅 2026-05-01\n';
  vault.write({ 'Home.md': RENT_NOTE });
  const widget = await openHomeScreen(page);
  const row = widget.getByRole('button', { name: /^Pay rent/ });
  await row.waitFor();
  vault.write({ 'Home.md': editedNote });

  await row.click();
  await widget.getByRole('button', { name: /Tomorrow/i }).click();

  await expect(widget.getByText('Task changed — refresh')).toBeVisible();
  expect(vault.read('Home.md')).toBe(editedNote);
});

test('check 10: a free week replaces the subscribe message with tasks', async ({
  page,
  vault,
}) => {
  vault.write({ 'Home.md': RENT_NOTE });
  await page.goto('/app');
  await setScenario(page, { subscription: 'none' });
  const widget = await openHomeScreen(page);

  await widget.getByText('Subscribe to use widgets').click();
  await page.getByRole('button', { name: 'Start free week' }).click();
  await expect(page.getByText('Your widgets are ready')).toBeVisible();
  await page.goto('/home-screen');

  await expect(
    widget.getByRole('checkbox', { name: 'Pay rent' }),
  ).toBeVisible();
});

test('the view name steps one widget to the next view', async ({
  page,
  vault,
}) => {
  vault.write({ 'Home.md': RENT_NOTE });
  const widget = await openHomeScreen(page);

  await widget.getByText('Today', { exact: true }).click();

  await expect(widget.getByText('This week')).toBeVisible();
  await expect(
    getWidget(page, 'Small widget').getByText('Today'),
  ).toBeVisible();
});

test('a tap in a widget updates the app beside it', async ({ page, vault }) => {
  vault.write({ 'Home.md': RENT_NOTE });
  await completeSetup(page);
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  const appRows = page
    .frameLocator('iframe')
    .getByRole('checkbox', { name: 'Pay rent' });
  await expect(appRows.first()).toBeVisible();

  await getWidget(page).getByRole('checkbox', { name: 'Pay rent' }).click();

  await expect(appRows).toHaveCount(0);
});

test('the lock screen shows the count and the first due task', async ({
  page,
  vault,
}) => {
  vault.write({ 'Home.md': RENT_NOTE });
  await openHomeScreen(page);

  await expect(getWidget(page, 'Inline widget')).toContainText(
    '1 due · Pay rent',
  );
});

test('a shared page opens Capture with its title', async ({ page, vault }) => {
  vault.write({ 'Home.md': RENT_NOTE });
  await openHomeScreen(page);

  await page.getByLabel('Page title or subject').fill('Pruning roses');
  await page.getByLabel('Page URL').fill('https://example.com/roses');
  await page.getByRole('button', { name: 'Share to Checkline' }).click();

  await expect(
    page.getByText('- [ ] [Pruning roses](https://example.com/roses)'),
  ).toBeVisible();
});
