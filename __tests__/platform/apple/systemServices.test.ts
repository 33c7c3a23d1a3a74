import { readDir, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import NativeSystem from '../../../src/platform/specs/NativeSystemIOS';
import { createSystemServices } from '../../../src/platform/systemServices.ios';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readDir: jest.fn(),
  readFile: jest.fn(),
}));
jest.mock('react-native', () => {
  const nativeModule = {
    callHost: jest.fn(),
    pickVault: jest.fn(),
    takePendingLink: jest.fn(),
    setLoginItemEnabled: jest.fn(),
    onLinkRequested: jest.fn(),
    onExternalChange: jest.fn(),
  };
  return {
    Platform: { OS: 'ios', isMacCatalyst: false },
    TurboModuleRegistry: { getEnforcing: () => nativeModule },
  };
});

const nativeSystem = jest.mocked(NativeSystem);
const READY = { status: 'ready', id: 'v1', name: 'Notes', path: '/Notes' };

function resolveHostCall(result) {
  nativeSystem.callHost.mockResolvedValueOnce(JSON.stringify(result));
}

function getLastHostRequest() {
  return JSON.parse(nativeSystem.callHost.mock.lastCall[0]);
}

async function openVaultFs() {
  resolveHostCall(JSON.stringify(READY));
  return (await createSystemServices().vaultPicker.restoreVault()).vault.fs;
}

function createItem(name, type) {
  return {
    name,
    size: 64,
    mtime: new Date(1000),
    isFile: () => type === 'file',
    isDirectory: () => type === 'directory',
  };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('vaultPicker', () => {
  const { vaultPicker } = createSystemServices();

  test.each(['none', 'unreachable'])('restores the status %s', async status => {
    resolveHostCall(JSON.stringify({ status }));
    expect(await vaultPicker.restoreVault()).toEqual({ status });
  });

  test('a cancelled picker gives no vault', async () => {
    nativeSystem.pickVault.mockResolvedValue(false);
    expect(await vaultPicker.pickVault()).toBeNull();
  });

  test('a picked directory is opened from its bookmark', async () => {
    nativeSystem.pickVault.mockResolvedValue(true);
    resolveHostCall(JSON.stringify(READY));
    expect(await vaultPicker.pickVault()).toMatchObject({ name: 'Notes' });
  });

  test('a bookmark that does not resolve is an error', async () => {
    nativeSystem.pickVault.mockResolvedValue(true);
    resolveHostCall(JSON.stringify({ status: 'unreachable' }));
    await expect(vaultPicker.pickVault()).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('VaultFs', () => {
  test('lists files and directories but no symbolic links', async () => {
    const fs = await openVaultFs();
    readDir.mockResolvedValue([
      createItem('A.md', 'file'),
      createItem('Link', 'link'),
      createItem('Old', 'directory'),
    ]);
    expect(await fs.listDirectory('Work')).toEqual([
      { name: 'A.md', kind: 'file', size: 64, modifiedAt: 1000 },
      { name: 'Old', kind: 'directory', size: 0, modifiedAt: 1000 },
    ]);
    expect(readDir).toHaveBeenCalledWith('/Notes/Work');
  });

  test('reads a file with its byte order mark', async () => {
    const fs = await openVaultFs();
    readFile.mockResolvedValue('\uFEFFtext');
    expect(await fs.readFile('A.md')).toBe('\uFEFFtext');
  });

  test.each(['readFile', 'listDirectory'])(
    '%s does not report lost access as a missing item',
    async method => {
      const fs = await openVaultFs();
      readFile.mockRejectedValue({ code: 'ENOENT' });
      readDir.mockRejectedValue({ code: 'NSCocoaErrorDomain:260' });
      nativeSystem.callHost.mockRejectedValue({ code: 'permission_denied' });
      await expect(fs[method]('A')).rejects.toMatchObject({
        code: 'permission_denied',
        path: 'A',
      });
    },
  );

  test('invalid UTF-8 is an error, not replacement characters', async () => {
    const fs = await openVaultFs();
    readFile.mockResolvedValue('caf\uFFFD');
    nativeSystem.callHost.mockRejectedValue({ code: 'invalid_encoding' });
    await expect(fs.readFile('A.md')).rejects.toMatchObject({
      code: 'invalid_encoding',
    });
  });

  test('a note that really contains U+FFFD is readable', async () => {
    const fs = await openVaultFs();
    readFile.mockResolvedValue('\uFFFD');
    resolveHostCall('\uFFFD');
    expect(await fs.readFile('A.md')).toBe('\uFFFD');
  });

  test('a path outside the vault is not read', async () => {
    const fs = await openVaultFs();
    await expect(fs.readFile('../A.md')).rejects.toMatchObject({
      code: 'invalid_path',
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('a write names its vault and keeps a byte order mark', async () => {
    const fs = await openVaultFs();
    resolveHostCall(null);
    await fs.replaceFile('A.md', '\uFEFFold', '\uFEFFnew');
    expect(getLastHostRequest()).toEqual({
      method: 'replaceFile',
      arguments: ['A.md', '\uFEFFold', '\uFEFFnew'],
      vaultId: 'v1',
    });
  });
});

describe('appGroupStore', () => {
  const { appGroupStore } = createSystemServices();

  test('passes null for an entry that is expected to be absent', async () => {
    resolveHostCall(true);
    expect(await appGroupStore.replaceEntry('a', null, '1')).toBe(true);
    expect(getLastHostRequest().arguments).toEqual(['a', null, '1']);
  });

  test('lists entries', async () => {
    resolveHostCall('["a.json"]');
    expect(await appGroupStore.listEntries('queue')).toEqual(['a.json']);
  });
});

describe('incomingLinks', () => {
  const { incomingLinks } = createSystemServices();

  test('a launch without a link has no initial URL', async () => {
    expect(await incomingLinks.getInitialURL()).toBeNull();
  });

  test('delivers a link that was waiting, then each requested one', async () => {
    const listener = jest.fn();
    nativeSystem.takePendingLink
      .mockResolvedValueOnce('checkline://capture')
      .mockResolvedValueOnce('checkline://search');
    incomingLinks.subscribe(listener);
    const [emitLinkRequested] = nativeSystem.onLinkRequested.mock.lastCall;
    await emitLinkRequested();
    await emitLinkRequested();
    expect(listener.mock.calls).toEqual([
      ['checkline://capture'],
      ['checkline://search'],
    ]);
  });
});

test('unsubscribing from external changes removes the native listener', () => {
  const remove = jest.fn();
  nativeSystem.onExternalChange.mockReturnValue({ remove });
  createSystemServices().externalChanges.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('an iPhone has no login item', () => {
  expect(createSystemServices()).toMatchObject({
    platform: 'ios',
    loginItem: null,
  });
});

test('a Mac has a login item', async () => {
  jest.replaceProperty(Platform, 'isMacCatalyst', true);
  nativeSystem.setLoginItemEnabled.mockResolvedValue('requires_approval');
  const { platform, loginItem } = createSystemServices();
  expect(platform).toBe('mac');
  expect(await loginItem.setEnabled(true)).toBe('requires_approval');
});
