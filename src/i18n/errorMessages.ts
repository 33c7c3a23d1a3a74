import { t } from '.';
import {
  MAX_DIRECTORY_DEPTH,
  MAX_LINE_LENGTH,
  MAX_NOTE_SIZE,
} from '../core/limits';
import { errors } from './en/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const ACCESS_ERROR_CODES = ['not_found', 'permission_denied', 'io_error'];

interface CodedError {
  code: keyof typeof errors;
  path?: string;
  key?: string;
}

function isCodedError(error: unknown): error is CodedError {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Accepts a `VaultError`, a `VaultProblem` or any other thrown value. */
export function formatErrorMessage(error: unknown): string {
  if (!isCodedError(error)) return t('errors.unknown');
  const { code, path = '', key = '' } = error;
  if (code === 'settings_invalid' && key) {
    return t('errors.invalidSettingsKey', { key });
  }
  if (path === '' && ACCESS_ERROR_CODES.includes(code)) {
    return t('errors.vault_unreachable');
  }
  return t(`errors.${code}`, {
    path,
    key,
    maxNoteSize: Math.round(MAX_NOTE_SIZE / BYTES_PER_MEGABYTE),
    maxLineLength: MAX_LINE_LENGTH,
    maxDirectoryDepth: MAX_DIRECTORY_DEPTH,
  });
}
