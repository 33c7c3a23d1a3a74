import * as z from 'zod/mini';
import type { CaptureSettings } from '../../core/capture/types';
import type { TaskFormat } from '../../core/tasks/types';
import { CONDITION_SORT_KEYS } from '../../core/views/conditionOrder';
import {
  CONDITION_FIELDS,
  CONDITION_OPERATORS,
  type View,
} from '../../core/views/types';
import { parseJson } from '../json';
import { normalizePath } from '../../core/paths';
import type { Scope } from '../scope';
import { VaultError } from '../VaultError';

export const SETTINGS_DIRECTORY = '.taskwidgets';
export const SETTINGS_PATH = `${SETTINGS_DIRECTORY}/settings.json`;
const SETTINGS_VERSION = 1;

/** At run time, each object also holds the keys that this release does not know. */
export interface VaultSettings extends Scope {
  version: number;
  globalFilter: string | null;
  defaultFormat: TaskFormat;
  capture: CaptureSettings;
  views: View[];
}

export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = {
  mode: 'daily',
  dailyFolder: '',
  dailyPattern: 'YYYY-MM-DD',
  heading: 'Tasks',
  inboxPath: 'Inbox.md',
};

function convert<Input extends z.ZodMiniType, Output>(
  schema: Input,
  convertValue: (value: z.output<Input>) => Output,
) {
  return z.pipe(schema, z.transform(convertValue));
}

/** A missing key or `null` selects `fallback`. */
function withDefault<Schema extends z.ZodMiniType>(
  schema: Schema,
  fallback: NonNullable<z.output<Schema>>,
) {
  return convert(z.nullish(schema), value => value ?? fallback);
}

function createKeywordSchema<const Keyword extends string>(
  keywords: readonly Keyword[],
) {
  return z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.enum(keywords));
}

/** Accepts any letter case and the plural. Other text may be a newer release's name. */
function normalizeName(names: readonly string[], text: string): string {
  const lowerCaseText = text.toLowerCase();
  return names.find(name => [name, `${name}s`].includes(lowerCaseText)) ?? text;
}

const textOrNumber = convert(z.union([z.string(), z.number()]), String);
const trimmedText = z.pipe(textOrNumber, z.string().check(z.trim()));
const optionalText = convert(z.nullish(trimmedText), text => text || null);
const vaultPathText = trimmedText.check(
  z.refine(text => normalizePath(text) !== null),
);
const vaultPath = convert(vaultPathText, text => normalizePath(text) ?? '');

const conditionSchema = z.looseObject({
  field: convert(trimmedText, text => normalizeName(CONDITION_FIELDS, text)),
  operator: createKeywordSchema(CONDITION_OPERATORS),
  value: withDefault(
    z.union([textOrNumber, z.tuple([z.string(), z.string()])]),
    '',
  ),
});

const sortRuleSchema = z.looseObject({
  key: convert(trimmedText, text => normalizeName(CONDITION_SORT_KEYS, text)),
  dir: withDefault(createKeywordSchema(['asc', 'desc']), 'asc'),
});

const viewSchema = z.pipe(
  z.looseObject({
    id: withDefault(trimmedText, ''),
    name: trimmedText,
    mode: z.nullish(createKeywordSchema(['conditions', 'query'])),
    combinator: withDefault(createKeywordSchema(['all', 'any', 'none']), 'all'),
    conditions: withDefault(z.array(conditionSchema), []),
    query: z._default(z.nullable(z.string()), null),
    sort: withDefault(z.array(sortRuleSchema), []),
    groupBy: convert(
      optionalText,
      text => text && normalizeName(CONDITION_SORT_KEYS, text),
    ),
  }),
  z.transform((view): View => ({
    ...view,
    mode: view.mode ?? (view.query ? 'query' : 'conditions'),
  })),
);

/** A view copied by hand can lack an id or repeat one. */
function assignUniqueIds(views: View[]): View[] {
  const usedIds = new Set<string>();
  return views.map(view => {
    const baseId = view.id || view.name || 'view';
    let id = baseId;
    for (let suffix = 2; usedIds.has(id); suffix++) id = `${baseId}-${suffix}`;
    usedIds.add(id);
    return { ...view, id };
  });
}

const captureSchema = z.looseObject({
  mode: withDefault(
    createKeywordSchema(['daily', 'inbox']),
    DEFAULT_CAPTURE_SETTINGS.mode,
  ),
  dailyFolder: withDefault(vaultPath, DEFAULT_CAPTURE_SETTINGS.dailyFolder),
  dailyPattern: convert(
    z.nullish(vaultPathText),
    pattern => pattern || DEFAULT_CAPTURE_SETTINGS.dailyPattern,
  ),
  heading: z.prefault(optionalText, DEFAULT_CAPTURE_SETTINGS.heading),
  inboxPath: convert(
    z.nullish(vaultPath),
    path => path || DEFAULT_CAPTURE_SETTINGS.inboxPath,
  ),
});

const versionSchema = z.looseObject({ version: z.int().check(z.positive()) });

const settingsSchema = z.looseObject({
  version: withDefault(versionSchema.shape.version, SETTINGS_VERSION),
  includeFolders: withDefault(z.array(vaultPath), []),
  excludeDirectories: withDefault(z.array(vaultPath), []),
  globalFilter: optionalText,
  defaultFormat: withDefault(
    createKeywordSchema(['emoji', 'dataview']),
    'emoji',
  ),
  capture: withDefault(captureSchema, { ...DEFAULT_CAPTURE_SETTINGS }),
  views: convert(withDefault(z.array(viewSchema), []), assignUniqueIds),
});

/** Validates and normalizes `value`, or throws a `VaultError` that names the key. */
export function validateSettings(value: unknown): VaultSettings {
  const result = settingsSchema.safeParse(value);
  if (result.success) return result.data;

  const version = versionSchema.safeParse(value).data?.version ?? 0;
  if (version > SETTINGS_VERSION) {
    throw new VaultError('settings_too_new', SETTINGS_PATH);
  }
  const [issue] = result.error.issues;
  throw new VaultError(
    issue?.code === 'custom' ? 'settings_path_invalid' : 'settings_invalid',
    SETTINGS_PATH,
    { cause: result.error, key: issue?.path.join('.') || undefined },
  );
}

export function parseSettings(content: string): VaultSettings {
  return validateSettings(parseJson(content));
}

export function serializeSettings(settings: VaultSettings): string {
  return `${JSON.stringify(settings, null, 2)}\n`;
}
