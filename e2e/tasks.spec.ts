import type { Page } from '@playwright/test';
import { createView } from '../src/core/views/templates';
import { completeSetup, expect, getDate, test } from './fixtures';

const SETTINGS_PATH = '.taskwidgets/settings.json';
const NOTE = `# Bills\r\n- [ ] Pay rent 📅 ${getDate(-1)}\r\n- [ ] Buy milk 📅 ${getDate(0)}`;

async function openTaskList(page: Page) {
  await completeSetup(page);
  await page.getByRole('button', { name: /^Show all \d+ in Today/ }).click();
}

async function openActionSheet(page: Page) {
  await openTaskList(page);
  await page.getByRole('button', { name: /^Pay rent/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  return sheet;
}

test.beforeEach(({ vault }) => vault.write({ 'Home.md': NOTE }));

test('a circle completes the task in the file and its row is removed', async ({
  page,
  vault,
}) => {
  await openTaskList(page);

  await page.getByRole('checkbox', { name: 'Pay rent' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  expect(vault.read('Home.md')).toBe(
    NOTE.replace(/\[ \] (Pay rent 📅 \S+)/, `[x] $1 ✅ ${getDate(0)}`),
  );
});

test('Undo restores the exact file', async ({ page, vault }) => {
  await openTaskList(page);
  await page.getByRole('checkbox', { name: 'Pay rent' }).click();
  await expect(page.getByRole('status')).toHaveText('Completed “Pay rent”');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => vault.read('Home.md')).toBe(NOTE);
  await expect(
    page.getByRole('checkbox', { name: 'Pay rent' }),
  ).not.toBeChecked();
});

test('the action sheet moves a task to tomorrow', async ({ page, vault }) => {
  const sheet = await openActionSheet(page);

  await sheet.getByRole('button', { name: 'Tomorrow' }).click();

  await expect
    .poll(() => vault.read('Home.md'))
    .toBe(NOTE.replace(getDate(-1), getDate(1)));
});

test('a task that another editor changed is refused', async ({
  page,
  vault,
}) => {
  const sheet = await openActionSheet(page);
  const editedNote = NOTE.replace('Pay rent', 'Pay the rent');
  vault.write({ 'Home.md': editedNote });

  await sheet.getByRole('button', { name: 'Tomorrow' }).click();

  await expect(page.getByRole('status')).toHaveText('Task changed — refresh');
  expect(vault.read('Home.md')).toBe(editedNote);
});

test('Escape closes the action sheet', async ({ page }) => {
  const sheet = await openActionSheet(page);

  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
});

test('dragging its handle down closes the action sheet', async ({ page }) => {
  const sheet = await openActionSheet(page);
  await sheet.getByRole('button', { name: 'Close' }).hover();

  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize()!.height - 10, { steps: 10 });
  await page.mouse.up();

  await expect(sheet).toBeHidden();
});

test('a list of 10,000 tasks mounts only the rows near the viewport', async ({
  page,
  vault,
}) => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `- [ ] Task ${index} 📅 ${getDate(0)}`,
  );
  vault.write({ 'Home.md': lines.join('\n') });
  await openTaskList(page);

  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 2000);

  await expect(
    page.getByRole('checkbox', { name: 'Task 30', exact: true }),
  ).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
});

test('a view held at the bottom edge scrolls to the end of the list', async ({
  page,
  vault,
}) => {
  const views = [...'ABCDEFGH'].map(name => createView({ name }));
  vault.write({ [SETTINGS_PATH]: JSON.stringify({ version: 1, views }) });
  await completeSetup(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await page.getByTestId('drag-handle').first().hover();

  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize()!.height - 10, { steps: 10 });
  await expect(page.getByRole('button', { name: /^Import/ })).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(() => JSON.parse(vault.read(SETTINGS_PATH)!).views.at(-1).name)
    .toBe('A');
});
