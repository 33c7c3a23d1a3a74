import { resolveDestination } from '../../../src/core/capture/destination';
import { DEFAULT_CAPTURE_SETTINGS } from '../../../src/vault/settings/settingsSchema';
import { TODAY } from '../../../test/FakeClock';

function resolveWith(settings) {
  return resolveDestination(
    { ...DEFAULT_CAPTURE_SETTINGS, ...settings },
    TODAY,
  );
}

test.each([
  [{ dailyFolder: '' }, '2027-01-12.md'],
  [
    { dailyFolder: ' Daily/ ', dailyPattern: 'YYYY/MM/DD' },
    'Daily/2027/01/12.md',
  ],
  [{ dailyPattern: 'YYYY-MM-DD.md' }, '2027-01-12.md'],
  [{ mode: 'inbox', inboxPath: '/Work/Inbox' }, 'Work/Inbox.md'],
  [{ mode: 'inbox', inboxPath: 'Inbox.MD' }, 'Inbox.MD'],
])('%j resolves to %s', (settings, path) => {
  expect(resolveWith(settings).destination?.path).toBe(path);
});

test('the inbox has no heading', () => {
  expect(resolveWith({ mode: 'inbox' }).destination?.heading).toBeNull();
});

test.each([
  [{ dailyPattern: ' ' }, 'missing_name'],
  [{ mode: 'inbox', inboxPath: 'Work/' }, 'missing_name'],
  [{ mode: 'inbox', inboxPath: '../Inbox' }, 'outside_vault'],
  [{ dailyPattern: '[..]/DD' }, 'outside_vault'],
  [{ dailyFolder: '.obsidian' }, 'hidden_path'],
  [{ dailyPattern: 'HH:mm' }, 'invalid_character'],
  [{ mode: 'inbox', inboxPath: 'a'.repeat(300) }, 'name_too_long'],
])('%j has the problem %s', (settings, problem) => {
  expect(resolveWith(settings)).toEqual({ destination: null, problem });
});
