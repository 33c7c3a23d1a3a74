import { parseNote } from '../../../src/core/tasks/parseNote';
import { SETTINGS_PATH } from '../../../src/vault/settings/settingsSchema';
import { createTaskContext } from '../../../src/vault/settings/vaultConfig';
import { createTestVault, trackNoteReads } from '../../../test/createTestVault';
import { TODAY } from '../../../test/FakeClock';

const FILES = {
  'Home.md': '- [ ] Home task',
  'Work/Plan.md': '- [ ] Plan task',
  'Work/Old/Log.md': '- [ ] Log task',
};

async function createScannedVault(
  files: Record<string, string> = FILES,
  settings = {},
) {
  const testVault = createTestVault(files, settings);
  await testVault.scanVault();
  return testVault;
}

test('the index returns each task as parseNote does', async () => {
  const content = [
    '# Bills',
    '- [x] Pay [rent](https://example.com) #home 🆔 a1 ⛔ b2 ⏫ 🔁 every month ➕ 2027-01-01 🛫 2027-01-02 ⏳ 2027-01-03 📅 2027-01-04 ❌ 2027-01-05 ✅ 2027-01-06',
    '  - [/] Call [due:: 2027-02-30]',
  ].join('\n');
  const { readIndex, getConfig } = await createScannedVault({
    'Home.md': content,
  });
  const context = createTaskContext(await getConfig(), TODAY);
  expect((await readIndex())?.shards.flatMap(shard => shard.tasks)).toEqual(
    parseNote('Home.md', content, context),
  );
});

test('a scan of an unchanged vault reads no note and changes nothing', async () => {
  const { scanVault, vaultFs } = await createScannedVault();
  const getReadNotes = trackNoteReads(vaultFs);
  expect(await scanVault()).toEqual({ isComplete: true, hasChanged: false });
  expect(getReadNotes()).toEqual([]);
});

test('a scan reads only the note that changed', async () => {
  const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
  vaultFs.setContent('Home.md', '- [ ] Edit task');
  const getReadNotes = trackNoteReads(vaultFs);
  await scanVault();
  expect(getReadNotes()).toEqual(['Home.md']);
  expect(await readTaskTexts()).toEqual(['Edit task', 'Log task', 'Plan task']);
});

test('notices a second edit within one whole-second timestamp', async () => {
  const { scanVault, vaultFs, clock, readTaskTexts } = createTestVault({
    'Home.md': '- [ ] One',
  });
  jest
    .spyOn(vaultFs, 'listDirectory')
    .mockResolvedValue([
      { name: 'Home.md', kind: 'file', size: 9, modifiedAt: clock.getTime() },
    ]);
  await scanVault();
  vaultFs.setContent('Home.md', '- [ ] Two');
  await scanVault();
  expect(await readTaskTexts()).toEqual(['Two']);
});

test.each([
  '.trash/Home.md',
  'Work/.Draft.md',
  'Home.txt',
  'Home.sync-conflict-20270110-093000-ABCDEF1.md',
  "Home (Sam's conflicted copy 2027-01-10).md",
  'Home (Conflicted copy iPhone 202701100930).md',
  'Home (conflicted copy 2027-01-10 093000).md',
])('skips %s', async path => {
  const { readTaskTexts } = await createScannedVault({ [path]: '- [ ] Copy' });
  expect(await readTaskTexts()).toEqual([]);
});

test.each(['Conflicted copy editing.md', 'NOTES.MD'])(
  'indexes %s',
  async path => {
    const { readTaskTexts } = await createScannedVault({
      [path]: '- [ ] Task',
    });
    expect(await readTaskTexts()).toEqual(['Task']);
  },
);

describe('scope', () => {
  test('notes out of scope are never read', async () => {
    const { scanVault, vaultFs } = createTestVault(FILES, {
      includeFolders: ['Work'],
      excludeDirectories: ['Work/Old'],
    });
    const getReadNotes = trackNoteReads(vaultFs);
    await scanVault();
    expect(getReadNotes()).toEqual(['Work/Plan.md']);
  });

  test.each([
    ['Cafe\u0301', 'Café'],
    [' Private', ' Private'],
  ])('the directory %j matches the rule %j', async (directory, rule) => {
    const { readTaskTexts } = await createScannedVault(
      { [`${directory}/a.md`]: '- [ ] Secret' },
      { excludeDirectories: [rule] },
    );
    expect(await readTaskTexts()).toEqual([]);
  });

  test('a narrower scope removes tasks without reading a note', async () => {
    const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
    vaultFs.setContent(SETTINGS_PATH, '{"excludeDirectories": ["Work"]}');
    const getReadNotes = trackNoteReads(vaultFs);
    await scanVault();
    expect(await readTaskTexts()).toEqual(['Home task']);
    expect(getReadNotes()).toEqual([]);
  });
});

test('a new global filter invalidates the index', async () => {
  const { scanVault, vaultFs, readTaskTexts } = await createScannedVault({
    'Home.md': '- [ ] #task Pay\n- [ ] Milk',
  });
  vaultFs.setContent(SETTINGS_PATH, '{"globalFilter": "#task"}');
  expect(await readTaskTexts()).toBeUndefined();
  await scanVault();
  expect(await readTaskTexts()).toEqual(['Pay']);
});

describe('changed paths', () => {
  test('lists no unrelated directory and keeps its tasks', async () => {
    const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
    vaultFs.setContent('Home.md', '- [ ] Edit task');
    const listDirectory = jest.spyOn(vaultFs, 'listDirectory');
    await scanVault({ paths: ['Home.md'] });
    expect(listDirectory).not.toHaveBeenCalledWith('Work');
    expect(await readTaskTexts()).toEqual([
      'Edit task',
      'Log task',
      'Plan task',
    ]);
  });

  test('follows a renamed directory', async () => {
    const { scanVault, vaultFs, readIndex } = await createScannedVault({
      'Work/Old/Log.md': '- [ ] Log task',
    });
    vaultFs.removeFile('Work/Old/Log.md');
    vaultFs.setContent('Job/Old/Log.md', '- [ ] Log task');
    await scanVault({ paths: ['Work', 'Job'] });
    expect(
      (await readIndex())?.shards.flatMap(shard => shard.tasks),
    ).toMatchObject([{ path: 'Job/Old/Log.md' }]);
  });

  test('removes a deleted note', async () => {
    const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
    vaultFs.removeFile('Work/Plan.md');
    await scanVault({ paths: ['Work/Plan.md'] });
    expect(await readTaskTexts()).toEqual(['Home task', 'Log task']);
  });

  test('scans the whole vault after a change of scope', async () => {
    const { scanVault, vaultFs, readTaskTexts } = await createScannedVault(
      FILES,
      { excludeDirectories: ['Work'] },
    );
    vaultFs.setContent(SETTINGS_PATH, '{}');
    await scanVault({ paths: [SETTINGS_PATH] });
    expect(await readTaskTexts()).toHaveLength(3);
  });
});

describe('shouldStop', () => {
  test('a stop during the listing removes no task', async () => {
    const { scanVault, readTaskTexts } = await createScannedVault();
    const shouldStop = jest
      .fn()
      .mockReturnValueOnce(false)
      .mockReturnValueOnce(true)
      .mockReturnValue(false);
    expect(await scanVault({ shouldStop })).toMatchObject({
      isComplete: false,
    });
    expect(await readTaskTexts()).toHaveLength(3);
  });

  test('a stopped first scan exposes no partial index, and the next one resumes', async () => {
    const { scanVault, vaultFs, readTaskTexts } = createTestVault(FILES);
    const getReadNotes = trackNoteReads(vaultFs);
    await scanVault({ shouldStop: () => getReadNotes().length > 0 });
    expect(await readTaskTexts()).toBeUndefined();
    await scanVault();
    expect(getReadNotes()).toEqual(Object.keys(FILES).sort());
  });
});

test('reports progress up to the note count', async () => {
  const onProgress = jest.fn();
  await createTestVault(FILES).scanVault({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith({
    scannedCount: 3,
    totalCount: 3,
  });
});
