import { completeSetup, expect, getDate, setScenario, test } from './fixtures';

const SETTINGS_PATH = '.taskwidgets/settings.json';

test.beforeEach(({ vault }) => {
  vault.write({
    'Home.md': `- [ ] #task Pay rent 📅 ${getDate(0)}\n- [ ] Buy milk 📅 ${getDate(0)}\n`,
    'Daily/Monday.md': '',
    'Projects/Archive/Old.md': `- [ ] #task Archived task 📅 ${getDate(0)}\n`,
    'Projects/Garden/Beds.md': '',
  });
});

test('acceptance 1: choosing a vault lists its subdirectories', async ({
  page,
}) => {
  await page.goto('/app');

  await page.getByRole('button', { name: 'Choose vault folder' }).click();

  await expect(page.getByRole('checkbox', { name: 'Daily' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Projects' })).toBeChecked();
});

test('a cancelled picker shows "No folder chosen"', async ({ page }) => {
  await page.goto('/app');
  await setScenario(page, { pickerResponse: 'cancel' });

  await page.getByRole('button', { name: 'Choose vault folder' }).click();

  await expect(page.getByText('No folder chosen')).toBeVisible();
});

test('acceptance 8: only lines in scope with the global filter appear', async ({
  page,
}) => {
  await page.goto('/app');
  await page.getByRole('button', { name: 'Choose vault folder' }).click();

  await page.getByRole('button', { name: 'Show folders in Projects' }).click();
  await page.getByRole('checkbox', { name: 'Archive' }).click();
  await page.getByRole('textbox').fill('#task');
  await page.getByRole('button', { name: 'Save' }).click();

  const tasks = page
    .getByRole('group', { name: 'Today' })
    .getByRole('checkbox');
  await expect(tasks).toHaveCount(1);
  await expect(tasks).toHaveAccessibleName('Pay rent');
});

test('a relaunch opens the Views list without setup', async ({ page }) => {
  await completeSetup(page);

  await page.reload();

  await expect(page.getByRole('group', { name: 'Today' })).toBeVisible();
});

test('acceptance 12: a corrupt settings file shows a banner and the last good views', async ({
  page,
  vault,
}) => {
  await completeSetup(page);
  vault.write({ [SETTINGS_PATH]: '{"views": [' });

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('last good views');
  await expect(page.getByRole('group', { name: 'This week' })).toBeVisible();
});
