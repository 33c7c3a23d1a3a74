import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

const FILE_ERROR_CODES_BY_ERRNO = {
  ENOENT: 'not_found',
  ENOTDIR: 'not_found',
  EEXIST: 'already_exists',
  EACCES: 'permission_denied',
  ENOSPC: 'disk_full',
};

function runFileOperation(operation) {
  try {
    return operation();
  } catch (error) {
    error.code = FILE_ERROR_CODES_BY_ERRNO[error.code] ?? 'io_error';
    throw error;
  }
}

function readText(path) {
  return runFileOperation(() => fs.readFileSync(path, 'utf8'));
}

function writeText(path, content, flag) {
  runFileOperation(() => fs.writeFileSync(path, content, { flag }));
}

function listDirectory(path) {
  return runFileOperation(() => fs.readdirSync(path)).map(name => {
    const stats = fs.statSync(join(path, name));
    return stats.isDirectory()
      ? { name, kind: 'directory', size: 0, modifiedAt: 0 }
      : { name, kind: 'file', size: stats.size, modifiedAt: stats.mtimeMs };
  });
}

/**
 * An `EngineHost` over two directories, for checks and benchmarks. It serves
 * one engine at a time, so it takes no locks.
 */
export function createFileHost({ vaultDirectory, appGroupDirectory, getTime }) {
  const resolveFile = path => join(vaultDirectory, path);
  const resolveEntry = key => join(appGroupDirectory, key);

  function readEntry(key) {
    const path = resolveEntry(key);
    return fs.existsSync(path) ? readText(path) : null;
  }

  function writeEntry(key, content) {
    fs.mkdirSync(dirname(resolveEntry(key)), { recursive: true });
    writeText(resolveEntry(key), content, 'w');
  }

  return {
    getTime,
    getVaultAccess: () =>
      JSON.stringify({
        status: 'ready',
        id: 'vault',
        name: basename(vaultDirectory),
      }),
    listDirectory: path => JSON.stringify(listDirectory(resolveFile(path))),
    readFile: path => readText(resolveFile(path)),
    replaceFile(path, expectedContent, newContent) {
      if (readText(resolveFile(path)) !== expectedContent) {
        const error = new Error(`"${path}" differs from expectedContent`);
        throw Object.assign(error, { code: 'conflict' });
      }
      writeText(resolveFile(path), newContent, 'w');
    },
    createFile: (path, content) => writeText(resolveFile(path), content, 'wx'),
    createDirectory(path) {
      fs.mkdirSync(resolveFile(path), { recursive: true });
    },
    readEntry,
    writeEntry,
    replaceEntry(key, expectedContent, newContent) {
      if (readEntry(key) !== expectedContent) return false;
      writeEntry(key, newContent);
      return true;
    },
    deleteEntry: key => fs.rmSync(resolveEntry(key), { force: true }),
    listEntries(directory) {
      const path = resolveEntry(directory);
      const entries = fs.existsSync(path)
        ? fs.readdirSync(path, { withFileTypes: true })
        : [];
      return JSON.stringify(
        entries.filter(entry => entry.isFile()).map(entry => entry.name),
      );
    },
  };
}
