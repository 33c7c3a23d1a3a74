import {
  createTestVault,
  failPath,
  interruptRead,
} from '../../../test/createTestVault';

const TASK_COUNT = 450;

function createLargeNote(text) {
  return `- [ ] ${text}\n`.repeat(TASK_COUNT);
}

async function createScannedVault() {
  const testVault = createTestVault({ 'Large.md': createLargeNote('Old') });
  await testVault.scanVault();
  return testVault;
}

function listBatchKeys({ appGroupStore }) {
  return [...appGroupStore.entries.keys()].filter(key =>
    key.includes('batches'),
  );
}

test('a large note has all of its tasks, in three entries', async () => {
  const testVault = await createScannedVault();
  expect(await testVault.readTaskTexts()).toHaveLength(TASK_COUNT);
  expect(listBatchKeys(testVault)).toHaveLength(3);
});

test('a note that shrinks leaves no entry', async () => {
  const testVault = await createScannedVault();
  testVault.vaultFs.setContent('Large.md', '- [ ] Last');
  await testVault.scanVault();
  expect(await testVault.readTaskTexts()).toEqual(['Last']);
  expect(listBatchKeys(testVault)).toEqual([]);
});

test('overlapping scans leave the newer tasks and no other entry', async () => {
  const testVault = await createScannedVault();
  const { vaultFs, scanVault } = testVault;
  vaultFs.setContent('Large.md', createLargeNote('First'));
  interruptRead(vaultFs, 'Large.md', () => {
    vaultFs.setContent('Large.md', createLargeNote('Second'));
    return scanVault();
  });
  await scanVault();
  expect(new Set(await testVault.readTaskTexts())).toEqual(new Set(['Second']));
  expect(listBatchKeys(testVault)).toHaveLength(3);
});

test('a large note that is unreadable for now keeps its tasks', async () => {
  const { vaultFs, scanVault, readTaskTexts } = await createScannedVault();
  vaultFs.setContent('Large.md', createLargeNote('New'));
  failPath(vaultFs, 'readFile', 'Large.md', 'io_error');
  await scanVault();
  expect(await readTaskTexts()).toHaveLength(TASK_COUNT);
});

test('a missing entry makes the next scan rebuild the shard', async () => {
  const testVault = await createScannedVault();
  testVault.appGroupStore.entries.delete(listBatchKeys(testVault)[1]);
  expect(await testVault.readTaskTexts()).toBeUndefined();
  await testVault.scanVault();
  expect(await testVault.readTaskTexts()).toHaveLength(TASK_COUNT);
  expect(listBatchKeys(testVault)).toHaveLength(3);
});
