import { readDirectoryTree } from '../../../src/vault/scan/directoryTree';
import { createTestVault, trackNoteReads } from '../../../test/createTestVault';

const FILES = {
  'Inbox.md': '',
  'Year 10/a.md': '',
  'Year 2/a.md': '',
  'Year 2/photo.png': '',
  'Year 2/Spring/.b.md.icloud': '',
  '.trash/c.md': '',
};

test('lists visible directories in natural order with their note counts', async () => {
  expect(await readDirectoryTree(createTestVault(FILES).vaultFs)).toMatchObject(
    {
      noteCount: 4,
      children: [
        {
          name: 'Year 2',
          noteCount: 2,
          children: [{ path: 'Year 2/Spring', noteCount: 1 }],
        },
        { name: 'Year 10', noteCount: 1, children: [] },
      ],
    },
  );
});

test('reads no note', async () => {
  const { vaultFs } = createTestVault(FILES);
  const getReadNotes = trackNoteReads(vaultFs);
  await readDirectoryTree(vaultFs);
  expect(getReadNotes()).toEqual([]);
});
