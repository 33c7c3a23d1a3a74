import {
  expandTemplate,
  hasTemplaterScript,
} from '../../core/capture/noteTemplate';
import { getDateParts } from '../../core/dates/isoDate';
import type { IsoDate } from '../../core/dates/types';
import {
  getBaseName,
  hasNoteExtension,
  removeNoteExtension,
} from '../../core/paths';
import { readText } from '../readText';
import type { VaultFs } from '../VaultFs';
import { findStoredPath } from './findStoredPath';

/** Why a daily note was created without the vault's template. */
export type TemplateProblem = 'templater_script' | 'unreadable_template';

export interface NewNoteContent {
  content: string;
  templateProblem: TemplateProblem | null;
}

async function readTemplate(
  fs: VaultFs,
  templatePath: string,
): Promise<string> {
  const notePath = hasNoteExtension(templatePath)
    ? templatePath
    : `${templatePath}.md`;
  return readText(fs, (await findStoredPath(fs, notePath)).path);
}

export async function createDailyNoteContent(
  fs: VaultFs,
  templatePath: string,
  note: { path: string; date: IsoDate; time: number },
): Promise<NewNoteContent> {
  const template = await readTemplate(fs, templatePath).catch(() => null);
  if (template === null) {
    return { content: '', templateProblem: 'unreadable_template' };
  }
  if (hasTemplaterScript(template)) {
    return { content: '', templateProblem: 'templater_script' };
  }
  // A queued capture can be written on a later day than its note's.
  const { year, month, day } = getDateParts(note.date);
  const date = new Date(note.time);
  date.setFullYear(year, month - 1, day);
  const title = removeNoteExtension(getBaseName(note.path));
  return {
    content: expandTemplate(template, { title, date }),
    templateProblem: null,
  };
}
