import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { nextFriday } from 'date-fns/nextFriday';
import { completeSetup, expect, getDate, test } from './fixtures';

const DAILY_PATH = `${getDate(0)}.md`;

async function openCapture(page: Page) {
  await completeSetup(page);
  await page.getByRole('tab', { name: 'Capture' }).click();
  return page.getByRole('textbox', { name: 'New task' });
}

test('check 6: the previewed line is inserted under the heading', async ({
  page,
  vault,
}) => {
  vault.write({ [DAILY_PATH]: '## Tasks\r\n- [ ] Old\r\n\r\n## Log\r\n' });
  const friday = format(nextFriday(new Date()), 'yyyy-MM-dd');
  const line = `- [ ] Renew registration #errands ⏫ 📅 ${friday}`;
  const field = await openCapture(page);

  await field.pressSequentially('Renew registration fri #errands !high');
  await expect(page.getByText(line)).toBeVisible();
  await page.getByRole('button', { name: 'Save task' }).click();

  await expect
    .poll(() => vault.read(DAILY_PATH))
    .toBe(`## Tasks\r\n- [ ] Old\r\n${line}\r\n\r\n## Log\r\n`);
});

test('check 9: a shared page is saved as its title with a link', async ({
  page,
  vault,
}) => {
  await completeSetup(page);
  await page.goto('/home-screen');

  await page.getByLabel('Page title or subject').fill('Friday news (#2)');
  await page.getByLabel('Page URL').fill('https://example.com/news');
  await page.getByRole('button', { name: 'Share to Checkline' }).click();
  await page.getByRole('button', { name: 'Save task' }).click();

  await expect
    .poll(() => vault.read(DAILY_PATH))
    .toBe(
      '## Tasks\n- [ ] [Friday news \\(\\#2\\)](https://example.com/news)\n',
    );
});

test('Return saves and keeps the field focused for the next task', async ({
  page,
  vault,
}) => {
  const field = await openCapture(page);

  for (const text of ['First', 'Second']) {
    await expect(field).toBeFocused();
    await page.keyboard.type(`${text}\n`);
    await expect(field).toHaveValue('');
  }

  expect(vault.read(DAILY_PATH)).toBe('## Tasks\n- [ ] First\n- [ ] Second\n');
});

test('Undo restores the note exactly', async ({ page, vault }) => {
  vault.write({ [DAILY_PATH]: 'No final newline' });
  const field = await openCapture(page);
  await field.fill('Buy milk');
  await field.press('Enter');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(field).toHaveValue('Buy milk');
  expect(vault.read(DAILY_PATH)).toBe('No final newline');
});

test('the draft survives a restart', async ({ page }) => {
  const field = await openCapture(page);
  await field.fill('Buy milk');

  await page.reload();
  await page.getByRole('tab', { name: 'Capture' }).click();

  await expect(field).toHaveValue('Buy milk');
});
