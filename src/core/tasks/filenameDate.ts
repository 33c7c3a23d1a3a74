import { isValidIsoDate } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import type { TasksPluginOptions } from './types';

export function getFilenameDate(
  path: string,
  options: TasksPluginOptions['filenameDate'],
): IsoDate | null {
  if (!options) return null;
  const { directories } = options;
  if (
    directories.length > 0 &&
    !directories.some(directory => path.startsWith(`${directory}/`))
  )
    return null;
  const name = path.slice(path.lastIndexOf('/') + 1).replace(/\.md$/i, '');
  const match =
    /(\d{4})-(\d\d)-(\d\d)/.exec(name) ?? /(\d{4})(\d\d)(\d\d)/.exec(name);
  const date = match?.slice(1).join('-') ?? '';
  return isValidIsoDate(date) ? date : null;
}
