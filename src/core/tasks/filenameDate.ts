import { parseMomentPattern } from '../capture/momentPattern';
import { isValidIsoDate } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { getBaseName, isWithinDirectory, removeNoteExtension } from '../paths';
import type { TasksPluginOptions } from './types';

function findNumericDate(name: string): IsoDate | null {
  const match =
    /(\d{4})-(\d\d)-(\d\d)/.exec(name) ?? /(\d{4})(\d\d)(\d\d)/.exec(name);
  const date = match?.slice(1).join('-') ?? '';
  return isValidIsoDate(date) ? date : null;
}

/** The default scheduled date of the tasks in the note at `path`. */
export function getFilenameDate(
  path: string,
  options: TasksPluginOptions['filenameDate'],
): IsoDate | null {
  if (!options) return null;
  const { directories, pattern } = options;
  const isIncluded =
    directories.length === 0 ||
    directories.some(directory => isWithinDirectory(path, directory));
  if (!isIncluded) return null;
  const name = removeNoteExtension(getBaseName(path));
  return (
    (pattern ? parseMomentPattern(pattern, name) : null) ??
    findNumericDate(name)
  );
}
