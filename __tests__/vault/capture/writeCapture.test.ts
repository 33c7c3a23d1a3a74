import { resolveDestination } from '../../../src/core/capture/destination';
import { writeCapture } from '../../../src/vault/capture/writeCapture';
import { undoNoteEdit } from '../../../src/vault/editNote';
import {
  DEFAULT_CAPTURE_SETTINGS,
  SETTINGS_PATH,
} from '../../../src/vault/settings/settingsSchema';
import { FakeClock, TODAY } from '../../../test/FakeClock';
import { MemoryVaultFs } from '../../../test/MemoryVaultFs';

const LINE = '- [ ] New';
const DAILY_PATH = '2027-01-12.md';
const PLAIN_NOTE = `## Tasks\n${LINE}\n`;

function createVault(files = {}) {
  return {
    id: 'vault',
    name: 'Vault',
    fs: new MemoryVaultFs({ [SETTINGS_PATH]: '{}', ...files }),
  };
}

function writeLine(
  vault,
  { dailyTemplatePath = null, beforeWrite, ...settings } = {},
) {
  const { destination } = resolveDestination(
    { ...DEFAULT_CAPTURE_SETTINGS, ...settings },
    TODAY,
  );
  const time = new FakeClock().getTime();
  return writeCapture(
    vault,
    { line: LINE, destination, dailyTemplatePath, time },
    { beforeWrite },
  );
}

test('creates a missing daily note with the heading', async () => {
  const vault = createVault();
  await writeLine(vault);
  expect(vault.fs.getContent(DAILY_PATH)).toBe(PLAIN_NOTE);
});

test('creates a missing inbox without the daily template', async () => {
  const vault = createVault({ 'Day.md': '# Day\n' });
  await writeLine(vault, { mode: 'inbox', dailyTemplatePath: 'Day' });
  expect(vault.fs.getContent('Inbox.md')).toBe(`${LINE}\n`);
});

test('creates a daily note from the template', async () => {
  const vault = createVault({
    'Templates/Day.md': '# {{title}} {{time}}\r\n## Tasks\r\n## Log\r\n',
  });
  await writeLine(vault, { dailyTemplatePath: 'Templates/Day' });
  expect(vault.fs.getContent(DAILY_PATH)).toBe(
    `# 2027-01-12 09:00\r\n## Tasks\r\n${LINE}\r\n## Log\r\n`,
  );
});

test.each([
  ['templater_script', { 'Day.md': '# <% tp.file.title %>' }],
  ['unreadable_template', {}],
])('creates a plain note and reports %s', async (templateProblem, files) => {
  const change = await writeLine(createVault(files), {
    dailyTemplatePath: 'Day',
  });
  expect(change).toMatchObject({ content: PLAIN_NOTE, templateProblem });
});

test('creates the directories of a daily pattern', async () => {
  const vault = createVault({ 'Daily/Old.md': '' });
  await writeLine(vault, { dailyFolder: 'Daily', dailyPattern: 'YYYY/MM/DD' });
  expect(vault.fs.getContent('Daily/2027/01/12.md')).toBe(PLAIN_NOTE);
});

test('refuses a missing configured directory and names it', async () => {
  await expect(
    writeLine(createVault(), { dailyFolder: 'Log/Daily' }),
  ).rejects.toMatchObject({
    code: 'directory_not_found',
    path: 'Log/Daily',
  });
});

test.each([
  ['normalization form', 'Cafe\u0301/Ide\u0301es.md'],
  ['letter case', 'CAF\u00C9/id\u00E9es.md'],
])('appends to a note whose path differs in %s', async (_name, storedPath) => {
  const vault = createVault({ [storedPath]: '' });
  await writeLine(vault, { mode: 'inbox', inboxPath: 'Caf\u00E9/Id\u00E9es' });
  expect(vault.fs.getPaths()).toEqual([SETTINGS_PATH, storedPath]);
  expect(vault.fs.getContent(storedPath)).toBe(`${LINE}\n`);
});

test('never creates a note over an iCloud placeholder', async () => {
  const vault = createVault({ '.Ide\u0301es.md.icloud': '' });
  await expect(
    writeLine(vault, { mode: 'inbox', inboxPath: 'Id\u00E9es' }),
  ).rejects.toMatchObject({
    code: 'not_downloaded',
  });
});

test('keeps a note that another app creates meanwhile', async () => {
  const vault = createVault();
  const beforeWrite = jest.fn().mockImplementationOnce(async () => {
    vault.fs.setContent(DAILY_PATH, '## Tasks\n- [ ] Theirs\n');
  });
  await writeLine(vault, { beforeWrite });
  expect(vault.fs.getContent(DAILY_PATH)).toBe(
    `## Tasks\n- [ ] Theirs\n${LINE}\n`,
  );
});

test('concurrent captures each add their line', async () => {
  const vault = createVault();
  await Promise.all([writeLine(vault), writeLine(vault)]);
  expect(vault.fs.getContent(DAILY_PATH)).toBe(`${PLAIN_NOTE}${LINE}\n`);
});

test.each(['Text', 'Text\r\n\r\n', '## Tasks\n- [ ] New'])(
  'undo restores %j exactly',
  async content => {
    const vault = createVault({ [DAILY_PATH]: content });
    await undoNoteEdit(vault, await writeLine(vault));
    expect(vault.fs.getContent(DAILY_PATH)).toBe(content);
  },
);

test('undo leaves a created note as its template', async () => {
  const vault = createVault({ 'Day.md': '# {{date}}\n' });
  await undoNoteEdit(
    vault,
    await writeLine(vault, { dailyTemplatePath: 'Day' }),
  );
  expect(vault.fs.getContent(DAILY_PATH)).toBe('# 2027-01-12\n');
});
