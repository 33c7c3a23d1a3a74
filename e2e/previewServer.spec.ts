import { expect, test } from './fixtures';

const READ_URL = '/api/vault/readFile';

test.beforeEach(({ vault }) => vault.write({ 'Note.md': 'text' }));

test('serves a note to its own origin', async ({ request, baseURL }) => {
  const headers = { origin: new URL(baseURL!).origin };

  const response = await request.post(READ_URL, { data: ['Note.md'], headers });

  expect(await response.json()).toEqual({ result: 'text' });
});

test('refuses a request from another origin', async ({ request }) => {
  const headers = { origin: 'https://example.com' };

  const response = await request.post(READ_URL, { data: ['Note.md'], headers });

  expect(response.status()).toBe(403);
});
