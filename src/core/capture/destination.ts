import { getStartOfDayTime } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { getParentPath, hasNoteExtension, normalizePath } from '../paths';
import { formatMomentPattern } from './momentPattern';
import type { CaptureDestination, CaptureSettings } from './types';

export type PathProblem =
  | 'missing_name'
  | 'outside_vault'
  | 'hidden_path'
  | 'invalid_character'
  | 'name_too_long';

/** A file with one of these in its name cannot sync to Android or Windows. */
const INVALID_CHARACTER_PATTERN = /[:*?"<>|\p{Cc}]/u;
/** File systems allow 255 bytes, of which a temporary name takes some. */
const MAX_NAME_LENGTH = 200;

/** Why `typedPath`, of a directory or a note, cannot hold captured tasks. */
export function findPathProblem(typedPath: string): PathProblem | null {
  const path = normalizePath(typedPath);
  if (path === null) return 'outside_vault';
  if (INVALID_CHARACTER_PATTERN.test(path)) return 'invalid_character';
  const names = path.split('/');
  if (names.some(name => name.startsWith('.'))) return 'hidden_path';
  return names.some(name => name.length > MAX_NAME_LENGTH)
    ? 'name_too_long'
    : null;
}

export type DestinationResult =
  | { destination: CaptureDestination; problem: null }
  | { destination: null; problem: PathProblem };

export function resolveDestination(
  settings: CaptureSettings,
  today: IsoDate,
): DestinationResult {
  const isDaily = settings.mode === 'daily';
  const typedName = isDaily
    ? formatMomentPattern(
        settings.dailyPattern.replace(/\.md\s*$/i, ''),
        new Date(getStartOfDayTime(today)),
      )
    : settings.inboxPath;
  if (/(^|[/\\])[\s.]*$/.test(typedName)) {
    return { destination: null, problem: 'missing_name' };
  }

  const typedPath = isDaily
    ? `${settings.dailyFolder}/${typedName}`
    : typedName;
  const problem = findPathProblem(typedPath);
  if (problem) return { destination: null, problem };
  const path = normalizePath(typedPath) ?? '';
  return {
    destination: {
      path: hasNoteExtension(path) ? path : `${path}.md`,
      directory: isDaily
        ? (normalizePath(settings.dailyFolder) ?? '')
        : getParentPath(path),
      heading: isDaily ? settings.heading : null,
      dailyDate: isDaily ? today : null,
    },
    problem: null,
  };
}
