import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => [
      join(directory, 'chromium'),
      join(directory, 'chromium-browser'),
    ]);
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  // Chromium can drop the event of a colour scheme change that coincides with a render.
  projects: [
    { name: 'light' },
    {
      name: 'dark',
      testMatch: 'accessibility.spec.ts',
      use: { colorScheme: 'dark' },
    },
  ],
  use: {
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
});
