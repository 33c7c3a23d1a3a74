import { createSerialQueue } from './concurrency';
import { assertVaultReachable, readTextIfExists } from './readText';
import { hasErrorCode, VaultError } from './VaultError';
import type { Vault } from './VaultFs';

const MAX_ATTEMPT_COUNT = 4;

type SerialQueue = ReturnType<typeof createSerialQueue>;
const queuesByFs = new WeakMap<Vault['fs'], Map<string, SerialQueue>>();

/** Both run in each attempt, and prevent its write by throwing. */
export interface WriteHooks<Change> {
  afterRead?(path: string, content: string | null): void;
  beforeWrite?(change: Change, previousContent: string | null): Promise<void>;
}

interface FileUpdate<Change> extends WriteHooks<Change> {
  /** `content` is `null` if the file is missing. Throw to refuse the update. */
  computeChange(content: string | null): Change | Promise<Change>;
}

/**
 * Performs every write to the vault: read, compute, then replace or create.
 * If another writer changes the file meanwhile, it starts again from the read.
 * Updates of one path run in the order of the calls.
 */
export async function updateFile<Change extends { content: string }>(
  vault: Vault,
  path: string,
  update: FileUpdate<Change>,
): Promise<Change> {
  assertVaultPath(path);
  const queuesByPath =
    queuesByFs.get(vault.fs) ?? new Map<string, SerialQueue>();
  const enqueueUpdate = queuesByPath.get(path) ?? createSerialQueue();
  queuesByFs.set(vault.fs, queuesByPath.set(path, enqueueUpdate));
  return enqueueUpdate(() => writeWithRetries(vault, path, update));
}

async function writeWithRetries<Change extends { content: string }>(
  { fs }: Vault,
  path: string,
  update: FileUpdate<Change>,
): Promise<Change> {
  for (let attempt = 1; ; attempt++) {
    const content = await readTextIfExists(fs, path);
    if (content === null) await assertVaultReachable(fs);
    update.afterRead?.(path, content);
    const change = await update.computeChange(content);
    if (change.content === content) return change;
    await update.beforeWrite?.(change, content);
    try {
      await (content === null
        ? fs.createFile(path, change.content)
        : fs.replaceFile(path, content, change.content));
      return change;
    } catch (error) {
      const isRace =
        hasErrorCode(error, 'conflict') ||
        hasErrorCode(error, content === null ? 'already_exists' : 'not_found');
      if (!isRace || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Throws `invalid_path` unless `path` names an entry inside the vault. */
function assertVaultPath(path: string): void {
  const hasInvalidSegment = path
    .split('/')
    .some(segment => ['', '.', '..'].includes(segment));
  if (hasInvalidSegment || path.includes('\0')) {
    throw new VaultError('invalid_path', path);
  }
}
