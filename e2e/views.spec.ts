import type { Page } from '@playwright/test';
import {
  completeSetup,
  expect,
  getDate,
  test,
  type DiskVault,
} from './fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function readViewNames(vault: DiskVault): string[] {
  const { views } = JSON.parse(vault.read('.taskwidgets/settings.json')!);
  return views.map((view: { name: string }) => view.name);
}

test.beforeEach(async ({ page, vault }) => {
  vault.write({
    'Home.md': [
      `- [ ] Book the dentist 📅 ${getDate(1)}`,
      `- [ ] Learn the cello #someday 📅 ${getDate(1)}`,
      `- [ ] Renew the passport 📅 ${getDate(30)}`,
    ].join('\n'),
  });
  await completeSetup(page);
});

test('acceptance check 7: the preview excludes a #someday task due tomorrow', async ({
  page,
}) => {
  const getTask = (name: string) => page.getByRole('checkbox', { name });
  await pressButton(page, 'New view');
  await pressButton(page, 'Add condition');
  await selectOption(page, 'Due');
  await pressButton(page, 'Condition 1 operator: is');
  await selectOption(page, 'between');
  await expect(page.getByText('Preview · 2 tasks')).toBeVisible();

  await pressButton(page, 'Add condition');
  await selectOption(page, 'Tags');
  await selectOption(page, '#someday');
  await pressButton(page, 'Condition 2 operator: include');
  await selectOption(page, 'exclude');

  await expect(getTask('Book the dentist')).toBeVisible();
  await expect(getTask('Learn the cello')).toBeHidden();
  await expect(getTask('Renew the passport')).toBeHidden();
});

test('a new view appears in the list and in the settings file', async ({
  page,
  vault,
}) => {
  await pressButton(page, 'New view');
  await page.getByRole('textbox', { name: 'Name' }).fill('Someday');
  await selectOption(page, 'Query');
  await page
    .getByRole('textbox', { name: 'Tasks query' })
    .fill('tags include #someday');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^Someday, 1 task,/ }),
  ).toBeVisible();
  expect(readViewNames(vault)).toEqual(['Today', 'This week', 'Someday']);
});

test('dragging a view saves the new order', async ({ page, vault }) => {
  const handles = page.getByTestId('drag-handle');
  await handles.last().hover();
  await page.mouse.down();
  const target = (await handles.first().boundingBox())!;
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await expect
    .poll(async () => (await handles.first().boundingBox())!.y)
    .toBeGreaterThan(target.y);
  await page.mouse.up();

  await expect.poll(() => readViewNames(vault)).toEqual(['This week', 'Today']);
});

test('deleting a view removes it from the list and the settings file', async ({
  page,
  vault,
}) => {
  await pressButton(page, /^Today,/);
  await pressButton(page, 'Delete view');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Views' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Today,/ })).toBeHidden();
  expect(readViewNames(vault)).toEqual(['This week']);
});
