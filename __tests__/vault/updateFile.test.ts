import { updateFile } from '../../src/vault/updateFile';
import {
  createTestVault,
  failPath,
  interruptRead,
} from '../../test/createTestVault';

function appendText(text: string) {
  return {
    computeChange: (content: string | null) => ({
      content: (content ?? '') + text,
    }),
  };
}

test('creates a missing file', async () => {
  const { vault, vaultFs } = createTestVault({});
  await updateFile(vault, 'New.md', appendText('a'));
  expect(vaultFs.getContent('New.md')).toBe('a');
});

test('keeps an edit that arrives between the read and the write', async () => {
  const { vault, vaultFs } = createTestVault({ 'Note.md': 'a' });
  interruptRead(vaultFs, 'Note.md', () => vaultFs.setContent('Note.md', 'ab'));
  await updateFile(vault, 'Note.md', appendText('c'));
  expect(vaultFs.getContent('Note.md')).toBe('abc');
});

test('keeps a file that is created between the read and the write', async () => {
  const { vault, vaultFs } = createTestVault({});
  const beforeWrite = jest
    .fn()
    .mockImplementationOnce(() => vaultFs.setContent('New.md', 'a'));
  await updateFile(vault, 'New.md', { ...appendText('b'), beforeWrite });
  expect(vaultFs.getContent('New.md')).toBe('ab');
});

test('rejects when the file keeps changing', async () => {
  const { vault, vaultFs } = createTestVault({ 'Note.md': 'a' });
  failPath(vaultFs, 'replaceFile', 'Note.md', 'conflict');
  await expect(
    updateFile(vault, 'Note.md', appendText('b')),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('applies concurrent updates of one path in order', async () => {
  const { vault, vaultFs } = createTestVault({ 'Note.md': '' });
  await Promise.all(
    [...'0123456789'].map(digit =>
      updateFile(vault, 'Note.md', appendText(digit)),
    ),
  );
  expect(vaultFs.getContent('Note.md')).toBe('0123456789');
});

test('a rejection of beforeWrite prevents the write', async () => {
  const { vault, vaultFs } = createTestVault({ 'Note.md': 'a' });
  const beforeWrite = () => Promise.reject(new Error('journal failed'));
  await expect(
    updateFile(vault, 'Note.md', { ...appendText('b'), beforeWrite }),
  ).rejects.toThrow('journal failed');
  expect(vaultFs.getContent('Note.md')).toBe('a');
});

test('unchanged content is not written', async () => {
  const { vault, vaultFs } = createTestVault({ 'Note.md': 'a' });
  const replaceFile = jest.spyOn(vaultFs, 'replaceFile');
  await updateFile(vault, 'Note.md', appendText(''));
  expect(replaceFile).not.toHaveBeenCalled();
});

test('does not create a file over its iCloud placeholder', async () => {
  const { vault, vaultFs } = createTestVault({ '.Note.md.icloud': '' });
  await expect(
    updateFile(vault, 'Note.md', appendText('a')),
  ).rejects.toMatchObject({ code: 'not_downloaded' });
  expect(vaultFs.getContent('Note.md')).toBeUndefined();
});

test('does not rewrite UTF-16 without a byte order mark', async () => {
  const content = Buffer.from('- [ ] Pay rent', 'utf16le').toString();
  const { vault } = createTestVault({ 'Note.md': content });
  await expect(
    updateFile(vault, 'Note.md', appendText('a')),
  ).rejects.toMatchObject({ code: 'invalid_encoding' });
});

test.each(['../Other.md', '/Note.md', 'a/../../b.md', 'a\0.md', ''])(
  'rejects the path %j',
  async path => {
    const { vault } = createTestVault({});
    await expect(
      updateFile(vault, path, appendText('a')),
    ).rejects.toMatchObject({ code: 'invalid_path' });
  },
);
