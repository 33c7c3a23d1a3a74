import { insertTaskLine } from '../../core/capture/insertTaskLine';
import type { CaptureDestination } from '../../core/capture/types';
import { assertNoteSize } from '../../core/limits';
import { getParentPath } from '../../core/paths';
import { createNoteEdit, type NoteEdit } from '../../core/tasks/noteEdit';
import { assertVaultReachable } from '../readText';
import { updateFile, type WriteHooks } from '../updateFile';
import { VaultError } from '../VaultError';
import type { Vault } from '../VaultFs';
import {
  createDailyNoteContent,
  type NewNoteContent,
  type TemplateProblem,
} from './createDailyNoteContent';
import { findStoredPath } from './findStoredPath';

export interface CaptureRequest {
  /** `line` and `destination` are those of `previewCapture`. */
  line: string;
  destination: CaptureDestination;
  dailyTemplatePath: string | null;
  /** For a template's `{{time}}`, in epoch milliseconds. */
  time: number;
}

export interface CaptureChange {
  /** The destination's path as the file system spells it. */
  path: string;
  content: string;
  /** Reverting it keeps a note that the capture created. */
  edit: NoteEdit;
  templateProblem: TemplateProblem | null;
}

/** The stored path of the destination, and whether its parent must be created. */
async function locateDestination(
  { fs }: Vault,
  destination: CaptureDestination,
) {
  const { path, existingNameCount } = await findStoredPath(
    fs,
    destination.path,
  );
  if (existingNameCount === 0) await assertVaultReachable(fs);
  const names = path.split('/');
  const directoryDepth = destination.directory
    .split('/')
    .filter(Boolean).length;
  if (existingNameCount < directoryDepth) {
    const directory = names.slice(0, directoryDepth).join('/');
    throw new VaultError('directory_not_found', directory);
  }
  return { path, isParentMissing: existingNameCount < names.length - 1 };
}

/**
 * Adds the line to its note, which is created if it is missing. Rejects with
 * `directory_not_found` if the configured directory is missing, since it may
 * have been renamed; the directories of a daily pattern are created.
 */
export async function writeCapture(
  vault: Vault,
  { line, destination, dailyTemplatePath, time }: CaptureRequest,
  hooks?: WriteHooks<CaptureChange>,
): Promise<CaptureChange> {
  const { path, isParentMissing } = await locateDestination(vault, destination);
  const { heading, dailyDate: date } = destination;

  async function getBaseContent(
    content: string | null,
  ): Promise<NewNoteContent> {
    return content === null && date !== null && dailyTemplatePath !== null
      ? createDailyNoteContent(vault.fs, dailyTemplatePath, {
          path,
          date,
          time,
        })
      : { content: content ?? '', templateProblem: null };
  }

  if (isParentMissing) await vault.fs.createDirectory(getParentPath(path));
  return updateFile<CaptureChange>(vault, path, {
    async computeChange(storedContent) {
      const base = await getBaseContent(storedContent);
      const content = insertTaskLine(base.content, line, heading);
      assertNoteSize(path, content);
      const edit = createNoteEdit(base.content, content);
      return { path, content, edit, templateProblem: base.templateProblem };
    },
    ...hooks,
  });
}
