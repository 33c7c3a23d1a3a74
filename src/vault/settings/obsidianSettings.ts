import * as z from 'zod/mini';
import {
  STATUS_TYPES,
  type TaskFormat,
  type TasksPluginOptions,
} from '../../core/tasks/types';
import { parseJson } from '../json';
import { normalizePath } from '../../core/paths';
import { readTextIfExists } from '../readText';
import type { VaultFs } from '../VaultFs';

const TASKS_PLUGIN_PATH = '.obsidian/plugins/obsidian-tasks-plugin/data.json';
const DAILY_NOTES_PATH = '.obsidian/daily-notes.json';
const TEMPLATES_PATH = '.obsidian/templates.json';
const TEMPLATER_PATH = '.obsidian/plugins/templater-obsidian/data.json';

interface TasksPluginSettings {
  globalFilter: string | null;
  format: TaskFormat;
  options: TasksPluginOptions;
}

interface DailyNoteSettings {
  directory: string | null;
  pattern: string | null;
  /** As Obsidian stores it, which is usually without `.md`. */
  templatePath: string | null;
}

/** These files belong to other programs, so one unusable value fails only itself. */
function ignoreInvalid<Schema extends z.ZodMiniType>(schema: Schema) {
  return z.catch(z.optional(schema), undefined);
}

const flag = ignoreInvalid(z.boolean());
const text = ignoreInvalid(z.string().check(z.trim()));
const statusList = ignoreInvalid(
  z.array(
    ignoreInvalid(
      z.object({
        symbol: z.string().check(z.regex(/^.$/u)),
        name: z.string(),
        type: z.catch(z.enum(STATUS_TYPES), 'TODO'),
      }),
    ),
  ),
);

const tasksPluginSchema = z.object({
  globalFilter: text,
  globalQuery: text,
  taskFormat: text,
  setCreatedDate: flag,
  setDoneDate: flag,
  setCancelledDate: flag,
  recurrenceOnNextLine: flag,
  removeScheduledDateOnRecurrence: flag,
  useFilenameAsScheduledDate: flag,
  filenameAsScheduledDateFormat: text,
  filenameAsDateFolders: ignoreInvalid(z.array(z.string())),
  statusSettings: ignoreInvalid(
    z.object({ coreStatuses: statusList, customStatuses: statusList }),
  ),
});
const dailyNotesSchema = z.object({
  folder: text,
  format: text,
  template: text,
});
const templatesSchema = z.object({ folder: text, templates_folder: text });

/** A missing file has the defaults. Rejects if the file is unreadable or invalid. */
async function readJsonFile<Schema extends z.ZodMiniType>(
  fs: VaultFs,
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  return z.parse(schema, parseJson((await readTextIfExists(fs, path)) ?? '{}'));
}

function toOptionalPath(typedPath: string | undefined): string | null {
  return normalizePath(typedPath ?? '') || null;
}

export async function readTasksPluginSettings(
  fs: VaultFs,
): Promise<TasksPluginSettings> {
  const {
    globalFilter,
    taskFormat,
    statusSettings,
    useFilenameAsScheduledDate,
    filenameAsScheduledDateFormat,
    filenameAsDateFolders = [],
    ...plainOptions
  } = await readJsonFile(fs, TASKS_PLUGIN_PATH, tasksPluginSchema);
  const options: TasksPluginOptions = plainOptions;
  if (statusSettings) {
    const { coreStatuses = [], customStatuses = [] } = statusSettings;
    options.customStatuses = [...coreStatuses, ...customStatuses].filter(
      status => status !== undefined,
    );
  }
  if (useFilenameAsScheduledDate) {
    options.filenameDate = {
      directories: filenameAsDateFolders.flatMap(
        path => toOptionalPath(path) ?? [],
      ),
      pattern: filenameAsScheduledDateFormat || null,
    };
  }
  return {
    globalFilter: globalFilter || null,
    format: taskFormat === 'dataview' ? 'dataview' : 'emoji',
    options,
  };
}

export async function readDailyNoteSettings(
  fs: VaultFs,
): Promise<DailyNoteSettings> {
  const settings = await readJsonFile(fs, DAILY_NOTES_PATH, dailyNotesSchema);
  return {
    directory: toOptionalPath(settings.folder),
    pattern: toOptionalPath(settings.format) && (settings.format ?? null),
    templatePath: toOptionalPath(settings.template),
  };
}

/** The directories of the core Templates plugin and of Templater. */
export async function readTemplateDirectories(fs: VaultFs): Promise<string[]> {
  const directories = new Set<string>();
  for (const path of [TEMPLATES_PATH, TEMPLATER_PATH]) {
    const settings = await readJsonFile(fs, path, templatesSchema).catch(
      () => null,
    );
    const directory = toOptionalPath(
      settings?.folder ?? settings?.templates_folder,
    );
    if (directory) directories.add(directory);
  }
  return [...directories];
}
