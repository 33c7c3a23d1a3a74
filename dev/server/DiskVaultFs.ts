import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join, resolve, sep } from 'node:path';
import { VaultError, type VaultErrorCode } from '../../src/vault/VaultError';
import type { DirectoryEntry, VaultFs } from '../../src/vault/VaultFs';

const CODES_BY_ERRNO: Record<string, VaultErrorCode> = {
  EACCES: 'permission_denied',
  EDQUOT: 'disk_full',
  EEXIST: 'already_exists',
  ENOENT: 'not_found',
  ENOSPC: 'disk_full',
  ENOTDIR: 'not_found',
  EPERM: 'permission_denied',
  EROFS: 'permission_denied',
};

/** Resolves symbolic links in the part of `absolutePath` that exists. */
function resolveLinks(absolutePath: string): string {
  return fs.existsSync(absolutePath)
    ? fs.realpathSync(absolutePath)
    : join(resolveLinks(dirname(absolutePath)), basename(absolutePath));
}

function readText(absolutePath: string, path: string): string {
  const bytes = fs.readFileSync(absolutePath);
  if (!isUtf8(bytes)) throw new VaultError('invalid_encoding', path);
  return bytes.toString('utf8');
}

/** Writes `content` beside `targetPath`, then lets `publish` put it in place. */
function writeThroughTemporaryFile(
  targetPath: string,
  content: string,
  publish: (temporaryPath: string) => void,
): void {
  const temporaryPath = join(dirname(targetPath), `.${randomUUID()}.tmp`);
  try {
    fs.writeFileSync(temporaryPath, content, { flag: 'wx', flush: true });
    publish(temporaryPath);
  } finally {
    fs.rmSync(temporaryPath, { force: true });
  }
}

/**
 * A vault on this computer's disk. Each operation is synchronous inside, so no
 * other request runs between its comparison and its write.
 */
export class DiskVaultFs implements VaultFs {
  private readonly rootPath: string;

  constructor(rootPath: string) {
    this.rootPath = fs.realpathSync(rootPath);
  }

  listDirectory(path: string): Promise<DirectoryEntry[]> {
    return this.runOperation(path, absolutePath =>
      fs.readdirSync(absolutePath).flatMap(name => {
        const stats = fs.lstatSync(join(absolutePath, name), {
          throwIfNoEntry: false,
        });
        if (!stats?.isFile() && !stats?.isDirectory()) return [];
        const entry: DirectoryEntry = stats.isFile()
          ? { name, kind: 'file', size: stats.size, modifiedAt: stats.mtimeMs }
          : { name, kind: 'directory', size: 0, modifiedAt: stats.mtimeMs };
        return [entry];
      }),
    );
  }

  readFile(path: string): Promise<string> {
    return this.runOperation(path, absolutePath =>
      readText(absolutePath, path),
    );
  }

  replaceFile(
    path: string,
    expectedContent: string,
    newContent: string,
  ): Promise<void> {
    return this.runOperation(path, absolutePath => {
      // A rename would otherwise replace a read-only note.
      fs.accessSync(absolutePath, fs.constants.W_OK);
      writeThroughTemporaryFile(absolutePath, newContent, temporaryPath => {
        fs.chmodSync(temporaryPath, fs.statSync(absolutePath).mode);
        if (readText(absolutePath, path) !== expectedContent) {
          throw new VaultError('conflict', path);
        }
        fs.renameSync(temporaryPath, absolutePath);
      });
    });
  }

  createFile(path: string, content: string): Promise<void> {
    return this.runOperation(path, absolutePath => {
      const placeholderName = `.${basename(absolutePath)}.icloud`;
      if (fs.existsSync(join(dirname(absolutePath), placeholderName))) {
        throw new VaultError('not_downloaded', path);
      }
      // Unlike a rename, a link fails if the target exists.
      writeThroughTemporaryFile(absolutePath, content, temporaryPath =>
        fs.linkSync(temporaryPath, absolutePath),
      );
    });
  }

  createDirectory(path: string): Promise<void> {
    return this.runOperation(path, absolutePath => {
      // A recursive call would also recreate a vault that has been removed.
      fs.accessSync(this.rootPath);
      fs.mkdirSync(absolutePath, { recursive: true });
    });
  }

  // eslint-disable-next-line @typescript-eslint/require-await -- `async` turns a throw into a rejection.
  private async runOperation<Result>(
    path: string,
    operation: (absolutePath: string) => Result,
  ): Promise<Result> {
    try {
      const absolutePath = resolveLinks(resolve(this.rootPath, path));
      if (!(absolutePath + sep).startsWith(this.rootPath + sep)) {
        throw new VaultError('invalid_path', path);
      }
      return operation(absolutePath);
    } catch (error) {
      if (error instanceof VaultError) throw error;
      const errno = (error as NodeJS.ErrnoException).code ?? '';
      throw new VaultError(CODES_BY_ERRNO[errno] ?? 'io_error', path, {
        cause: error,
      });
    }
  }
}
