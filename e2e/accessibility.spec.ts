import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createSampleNotes } from '../dev/server/sampleVault';
import { completeSetup, expect, setScenario, test } from './fixtures';

const SETTINGS_PATH = '.taskwidgets/settings.json';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // The default mode opens a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

/** Runs axe once `text` is visible. */
async function auditScreen(page: Page, text: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  expect.soft(await findViolations(page), text).toEqual([]);
}

/** Opens a sheet with the button `buttonName`, audits it and closes it. */
async function auditSheet(
  page: Page,
  buttonName: string | RegExp,
  title: string,
) {
  await pressButton(page, buttonName);
  const sheet = page.getByRole('dialog', { name: title });
  // A trial click waits for the opening animation to end.
  await sheet.getByRole('button', { name: 'Close' }).click({ trial: true });
  await auditScreen(page, title);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
}

test.beforeEach(({ vault }) => vault.write(createSampleNotes(new Date())));

test('Welcome and Scope', async ({ page }) => {
  await page.goto('/app');
  await auditScreen(page, 'Choose vault folder');

  await pressButton(page, 'Choose vault folder');
  await auditScreen(page, 'Whole vault');
});

test('Views, Import and Search', async ({ page }) => {
  await completeSetup(page);
  await auditScreen(page, 'Pay rent');
  await auditSheet(page, 'Options for Today', 'Today');

  await pressButton(page, /^Import/);
  await auditScreen(page, 'Errands');

  await pressButton(page, 'Back');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('water');
  await auditScreen(page, 'Pay the water bill');
});

test('Views without views and with an invalid settings file', async ({
  page,
  vault,
}) => {
  await completeSetup(page);
  vault.write({ [SETTINGS_PATH]: JSON.stringify({ version: 1, views: [] }) });
  await page.reload();
  await auditScreen(page, 'No views yet');

  vault.write({ [SETTINGS_PATH]: '{' });
  await page.reload();
  await auditScreen(page, 'last good views');
  await auditSheet(page, 'Fix', 'Restore your last good settings?');
});

test('Task list, its action sheet and the Undo bar', async ({ page }) => {
  await completeSetup(page);
  await pressButton(page, /^Show all \d+ in Today/);
  await auditSheet(page, /^Pay rent/, 'Pay rent');

  await pressButton(page, /^Pay rent/);
  await auditSheet(page, 'Pick a date', 'Pick a date');

  await page.getByRole('checkbox', { name: 'Pay rent' }).click();
  await auditScreen(page, 'Completed “Pay rent”');
});

test('View editor and its sheets', async ({ page }) => {
  await completeSetup(page);
  await pressButton(page, /^Today,/);
  await auditScreen(page, 'Add condition');
  await auditSheet(page, 'Add condition', 'Filter by');
  await auditSheet(page, /^Condition 1 value/, 'Date before…');
  await auditSheet(page, /^Sort/, 'Sort');
  await auditSheet(page, /^Group/, 'Group by');
  await auditSheet(page, 'Delete view', 'Delete “Today”?');

  await page.getByRole('radio', { name: 'Query' }).click();
  await page.getByRole('textbox', { name: 'Tasks query' }).fill('due befor');
  await auditScreen(page, 'Fix line 1');
  await auditSheet(page, 'Cancel', 'Discard your changes?');
});

test('Capture, its sheets and its destination', async ({ page }) => {
  await completeSetup(page);
  await page.getByRole('tab', { name: 'Capture' }).click();
  await page.getByRole('textbox').fill('Call Sam fri #work !high every week');
  await auditScreen(page, '- [ ] Call Sam');
  for (const title of ['Date', 'Tag', 'Priority', 'Repeat']) {
    await auditSheet(page, new RegExp(`^${title}:`), title);
  }

  await pressButton(page, /^Change where/);
  await auditScreen(page, 'File name');
  await auditSheet(page, /^Folder/, 'Folder');
});

test('Settings, Privacy and About', async ({ page }) => {
  await completeSetup(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await auditScreen(page, 'This device only');
  await auditSheet(page, /^Copy to another/, 'Copy to another device');

  await pressButton(page, /^Privacy/);
  await auditScreen(page, 'Your notes stay yours');

  await pressButton(page, 'Back');
  await pressButton(page, 'About');
  await auditScreen(page, 'Credits');
});

test('Add a widget and Paywall', async ({ page }) => {
  await page.goto('/app');
  await setScenario(page, { subscription: 'none' });
  await completeSetup(page);
  await pressButton(page, 'Add a widget');
  await auditScreen(page, 'How to add it');
  await page.getByRole('radio', { name: 'Lock Screen' }).click();
  await auditScreen(page, 'without unlocking');

  await pressButton(page, 'Subscribe to use widgets');
  await auditScreen(page, 'First week free');

  await pressButton(page, 'Start free week');
  await auditScreen(page, 'Your widgets are ready');
});
