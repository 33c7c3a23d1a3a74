import { test as baseTest, expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeNotes } from '../dev/server/sampleVault';
import { startPreviewServer } from '../dev/server/startPreviewServer';
import type { Scenario } from '../dev/services/scenario';

export { expect };

export interface DiskVault {
  path: string;
  write(contentsByPath: Record<string, string>): void;
  /** `null` if the file does not exist. */
  read(path: string): string | null;
}

/** Each test gets an empty vault on disk and a browser context, which is a new device. */
export const test = baseTest.extend<
  { vault: DiskVault },
  { preview: { url: string; vaultPath: string } }
>({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const temporaryPath = fs.mkdtempSync(join(tmpdir(), 'checkline-'));
      const vaultPath = join(temporaryPath, 'My Vault');
      fs.mkdirSync(vaultPath);
      const server = await startPreviewServer(vaultPath, {
        cacheDir: join(temporaryPath, 'node_modules/.vite'),
        logLevel: 'error',
        server: { port: 0, hmr: false },
      });
      await provide({ url: server.resolvedUrls!.local[0]!, vaultPath });
      await server.close();
      fs.rmSync(temporaryPath, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ preview }, provide) => provide(preview.url),
  vault: [
    async ({ preview: { vaultPath } }, provide) => {
      fs.rmSync(vaultPath, { recursive: true, force: true });
      fs.mkdirSync(vaultPath);
      await provide({
        path: vaultPath,
        write: contentsByPath => writeNotes(vaultPath, contentsByPath),
        read(path) {
          const absolutePath = join(vaultPath, path);
          return fs.existsSync(absolutePath)
            ? fs.readFileSync(absolutePath, 'utf8')
            : null;
        },
      });
    },
    { auto: true },
  ],
  context: async ({ context }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** The ISO date `dayOffset` days from today. */
export function getDate(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Sets what the stand-ins simulate. The page must have loaded the preview. */
export async function setScenario(
  page: Page,
  scenario: Partial<Scenario>,
): Promise<void> {
  await page.evaluate(values => {
    for (const [key, value] of Object.entries(values)) {
      localStorage.setItem(`scenario.${key}`, value);
    }
  }, scenario);
}

/** Opens the app, chooses the vault and saves the default scope. */
export async function completeSetup(page: Page): Promise<void> {
  await page.goto('/app');
  await page.getByRole('button', { name: 'Choose vault folder' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Views' })).toBeVisible();
}
