import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DiskVaultFs } from '../../dev/server/DiskVaultFs';

let parentPath;
let vaultPath;
let notePath;
let vaultFs;

beforeEach(() => {
  parentPath = fs.mkdtempSync(join(tmpdir(), 'checkline-'));
  vaultPath = join(parentPath, 'vault');
  notePath = join(vaultPath, 'Note.md');
  fs.mkdirSync(vaultPath);
  fs.writeFileSync(notePath, 'old');
  fs.writeFileSync(join(parentPath, 'vault-sibling.md'), 'outside');
  vaultFs = new DiskVaultFs(vaultPath);
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(parentPath, { recursive: true });
});

test('keeps a byte order mark', async () => {
  fs.writeFileSync(notePath, '\uFEFFtext');

  expect(await vaultFs.readFile('Note.md')).toBe('\uFEFFtext');
});

test('keeps the permissions of a replaced note', async () => {
  fs.chmodSync(notePath, 0o600);

  await vaultFs.replaceFile('Note.md', 'old', 'new');

  expect(fs.readFileSync(notePath, 'utf8')).toBe('new');
  expect(fs.statSync(notePath).mode & 0o777).toBe(0o600);
});

test('refuses to replace a note that changed', async () => {
  await expect(
    vaultFs.replaceFile('Note.md', 'stale', 'new'),
  ).rejects.toMatchObject({ code: 'conflict' });
  expect(fs.readFileSync(notePath, 'utf8')).toBe('old');
});

test('refuses to replace a note that is not UTF-8', async () => {
  fs.writeFileSync(notePath, Buffer.from('café', 'latin1'));

  await expect(
    vaultFs.replaceFile('Note.md', 'caf\uFFFD', 'new'),
  ).rejects.toMatchObject({ code: 'invalid_encoding' });
});

test.each(['writeFileSync', 'chmodSync', 'renameSync'])(
  'leaves only the old note when %s fails',
  async stepName => {
    jest.spyOn(fs, stepName).mockImplementation(() => {
      throw Object.assign(new Error('Injected failure'), { code: 'ENOSPC' });
    });

    await expect(
      vaultFs.replaceFile('Note.md', 'old', 'new'),
    ).rejects.toMatchObject({ code: 'disk_full' });
    expect(fs.readdirSync(vaultPath)).toEqual(['Note.md']);
    expect(fs.readFileSync(notePath, 'utf8')).toBe('old');
  },
);

test('refuses to create a note that exists', async () => {
  await expect(vaultFs.createFile('Note.md', 'new')).rejects.toMatchObject({
    code: 'already_exists',
  });
});

test('refuses to create a note over its iCloud placeholder', async () => {
  fs.writeFileSync(join(vaultPath, '.Inbox.md.icloud'), '');

  await expect(vaultFs.createFile('Inbox.md', 'new')).rejects.toMatchObject({
    code: 'not_downloaded',
  });
});

test('refuses a path outside the vault', async () => {
  await expect(vaultFs.readFile('../vault-sibling.md')).rejects.toMatchObject({
    code: 'invalid_path',
  });
});

test('refuses to write through a symbolic link that leaves the vault', async () => {
  fs.symlinkSync(parentPath, join(vaultPath, 'Link'));

  await expect(vaultFs.createFile('Link/New.md', '')).rejects.toMatchObject({
    code: 'invalid_path',
  });
});

test('omits symbolic links from a listing', async () => {
  fs.symlinkSync(parentPath, join(vaultPath, 'Link'));

  expect(await vaultFs.listDirectory('')).toEqual([
    expect.objectContaining({ name: 'Note.md' }),
  ]);
});
