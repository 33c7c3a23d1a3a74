import {
  MAX_DIRECTORY_DEPTH,
  MAX_LINE_LENGTH,
  MAX_NOTE_SIZE,
} from '../../../src/core/limits';
import { indexNote } from '../../../src/vault/index/indexNote';
import { getShardIndex, getShardKey } from '../../../src/vault/index/shard';
import { VaultError } from '../../../src/vault/VaultError';
import {
  createTestVault,
  failPath,
  interruptRead,
  trackNoteReads,
} from '../../../test/createTestVault';

const FILES = {
  'Home.md': '- [ ] Home task',
  'Work/Plan.md': '- [ ] Plan task',
};
const ALL_TEXTS = ['Home task', 'Plan task'];
const HOME_SHARD_KEY = getShardKey(getShardIndex('Home.md'));

async function createScannedVault() {
  const testVault = createTestVault(FILES);
  await testVault.scanVault();
  return testVault;
}

describe('one bad note', () => {
  test.each([
    ['invalid_encoding', Buffer.from('- [ ] Task', 'utf16le').toString()],
    ['note_too_large', 'a'.repeat(MAX_NOTE_SIZE + 1)],
    ['line_too_long', `- [ ] ${'a'.repeat(MAX_LINE_LENGTH)}`],
  ])('%s is reported by name and stops nothing else', async (code, content) => {
    const { scanVault, readTaskTexts, readProblems } = createTestVault({
      ...FILES,
      'Bad.md': content,
    });
    await scanVault();
    expect(await readProblems()).toEqual([{ code, path: 'Bad.md' }]);
    expect(await readTaskTexts()).toEqual(ALL_TEXTS);
  });

  test('a note over the size limit is not read', async () => {
    const { scanVault, vaultFs } = createTestVault({
      'Big.md': 'a'.repeat(MAX_NOTE_SIZE + 1),
    });
    const getReadNotes = trackNoteReads(vaultFs);
    await scanVault();
    expect(getReadNotes()).toEqual([]);
  });

  test('a note that is unreadable for now keeps its tasks and is read again', async () => {
    const { scanVault, vaultFs, readTaskTexts, readProblems } =
      await createScannedVault();
    vaultFs.setContent('Home.md', '- [ ] Edit task');
    const fault = failPath(vaultFs, 'readFile', 'Home.md', 'io_error');
    await scanVault();
    expect(await readTaskTexts()).toEqual(ALL_TEXTS);
    expect(await readProblems()).toEqual([
      { code: 'io_error', path: 'Home.md' },
    ]);

    fault.mockRestore();
    await scanVault();
    expect(await readTaskTexts()).toEqual(['Edit task', 'Plan task']);
    expect(await readProblems()).toEqual([]);
  });
});

describe('iCloud placeholders', () => {
  test('an evicted note keeps its tasks', async () => {
    const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
    vaultFs.removeFile('Home.md');
    vaultFs.setContent('.Home.md.icloud', '');
    await scanVault();
    expect(await readTaskTexts()).toEqual(ALL_TEXTS);
  });

  test('a note that was never downloaded is reported', async () => {
    const { scanVault, readProblems } = createTestVault({
      'Work/.Plan.md.icloud': '',
    });
    await scanVault();
    expect(await readProblems()).toEqual([
      { code: 'not_downloaded', path: 'Work/Plan.md' },
    ]);
  });
});

describe('directories', () => {
  test('an unlistable directory keeps its tasks and is reported', async () => {
    const { scanVault, vaultFs, readTaskTexts, readProblems } =
      await createScannedVault();
    failPath(vaultFs, 'listDirectory', 'Work', 'permission_denied');
    await scanVault();
    expect(await readTaskTexts()).toEqual(ALL_TEXTS);
    expect(await readProblems()).toEqual([
      { code: 'permission_denied', path: 'Work' },
    ]);
  });

  test('a directory past the depth limit is reported', async () => {
    const deepestPath = 'd/'.repeat(MAX_DIRECTORY_DEPTH);
    const { scanVault, readTaskTexts, readProblems } = createTestVault({
      [`${deepestPath}a.md`]: '- [ ] At the limit',
      [`${deepestPath}e/b.md`]: '- [ ] Past the limit',
    });
    await scanVault();
    expect(await readTaskTexts()).toEqual(['At the limit']);
    expect(await readProblems()).toEqual([
      { code: 'directory_too_deep', path: `${deepestPath}e` },
    ]);
  });

  test('an included directory that does not exist is reported', async () => {
    const { scanVault, readProblems } = createTestVault(FILES, {
      includeFolders: ['Work', 'Wrok'],
    });
    await scanVault();
    expect(await readProblems()).toEqual([
      { code: 'directory_not_found', path: 'Wrok' },
    ]);
  });

  test.each([
    ['fails', () => Promise.reject(new VaultError('io_error', ''))],
    ['is empty', () => Promise.resolve([])],
  ])(
    'the index stays if the listing of the root %s',
    async (_, listDirectory) => {
      const { scanVault, vaultFs, readTaskTexts } = await createScannedVault();
      jest.spyOn(vaultFs, 'listDirectory').mockImplementation(listDirectory);
      await expect(scanVault()).rejects.toMatchObject({
        code: 'vault_unreachable',
      });
      expect(await readTaskTexts()).toEqual(ALL_TEXTS);
    },
  );
});

describe('a corrupt cache', () => {
  const corruptions: [string, (content: string) => string][] = [
    ['empty', () => ''],
    ['truncated', content => content.slice(0, -5)],
    ['other JSON', () => '{"notes": 1}\n{}'],
  ];

  describe.each([HOME_SHARD_KEY, 'index/manifest.json'])('%s', key => {
    test.each(corruptions)('is rebuilt when %s', async (_, corruptContent) => {
      const { scanVault, appGroupStore, readTaskTexts } =
        await createScannedVault();
      await appGroupStore.writeEntry(
        key,
        corruptContent(appGroupStore.entries.get(key)!),
      );
      expect(await readTaskTexts()).toBeUndefined();
      await scanVault({ paths: [] });
      expect(await readTaskTexts()).toEqual(ALL_TEXTS);
    });
  });

  test('indexNote does not replace a corrupt shard with its one note', async () => {
    const { environment, appGroupStore, getConfig, readTaskTexts } =
      await createScannedVault();
    await appGroupStore.writeEntry(
      HOME_SHARD_KEY,
      appGroupStore.entries.get(HOME_SHARD_KEY)!.slice(0, -5),
    );
    expect(await indexNote(environment, await getConfig(), 'Home.md')).toBe(
      false,
    );
    expect(await readTaskTexts()).toBeUndefined();
  });

  test('the revision increases after a crash between the shard and the manifest', async () => {
    const { scanVault, vaultFs, appGroupStore } = await createScannedVault();
    const staleManifest = appGroupStore.entries.get('index/manifest.json')!;
    vaultFs.setContent('Home.md', '- [ ] Edit task');
    await scanVault();
    await appGroupStore.writeEntry('index/manifest.json', staleManifest);
    expect(await scanVault()).toMatchObject({ hasChanged: true });
  });
});

describe('a write by another process during a scan', () => {
  test('is not replaced with the older tasks', async () => {
    const { scanVault, vaultFs, environment, getConfig, readTaskTexts } =
      await createScannedVault();
    vaultFs.setContent('Home.md', '- [ ] Older');
    interruptRead(vaultFs, 'Home.md', async () => {
      vaultFs.setContent('Home.md', '- [ ] Newer');
      await indexNote(environment, await getConfig(), 'Home.md');
    });
    await scanVault();
    expect(await readTaskTexts()).toEqual(['Newer', 'Plan task']);
  });

  test('keeps a note that was created after the listing', async () => {
    const { scanVault, vaultFs, environment, getConfig, readTaskTexts } =
      await createScannedVault();
    const listDirectory = vaultFs.listDirectory.bind(vaultFs);
    const spy = jest
      .spyOn(vaultFs, 'listDirectory')
      .mockImplementation(async path => {
        if (path === 'Work') {
          spy.mockRestore();
          vaultFs.setContent('Inbox.md', '- [ ] Captured');
          await indexNote(environment, await getConfig(), 'Inbox.md');
        }
        return listDirectory(path);
      });
    await scanVault();
    expect(await readTaskTexts()).toEqual(['Captured', ...ALL_TEXTS]);
  });
});
