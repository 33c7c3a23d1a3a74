import { TODAY } from '../FakeClock';
import type { MemoryVaultFs } from '../MemoryVaultFs';

// The oracle reads notes with these patterns alone, never with the app's parser.
const TOMORROW = '2027-01-13';
const NAME_PATTERN = /\b(?:Plain|Recurring|Deleted|Added|Prose)\d+\b/;
const LINE_PATTERN = new RegExp(
  `^(# \\w+|Prose\\d+|- \\[[ x-]\\] \\w+( edited)*( 🔁 every day when done| 🏁 delete)?( 📅 [\\d-]{10})?( [✅❌] ${TODAY})?|)$`,
  'u',
);

export const INBOX_PATH = 'Inbox.md';

// A recurring task's next occurrence is the same line, so the conflict check
// cannot prevent a second application.
export const INITIAL_FILES = {
  [INBOX_PATH]: [
    '# Inbox',
    `- [ ] Plain1 📅 ${TODAY}`,
    `- [ ] Deleted1 🏁 delete 📅 ${TODAY}`,
    `- [ ] Recurring1 🔁 every day when done 📅 ${TOMORROW}`,
    '',
  ].join('\n'),
  'Work/Plan.md': [
    '# Plan',
    `- [ ] Recurring2 🔁 every day when done 📅 ${TOMORROW}`,
    `- [ ] Plain2 📅 ${TODAY}`,
  ].join('\r\n'),
};

export type EditKind = 'add' | 'complete' | 'cancel' | 'reschedule' | 'rename';

export function getName(text: string): string {
  return NAME_PATTERN.exec(text)?.[0] ?? '';
}

export function getAllowedActions(name: string) {
  const completion = { kind: 'complete' } as const;
  if (/^(Recurring|Deleted)/.test(name)) return [completion];
  return [
    completion,
    { kind: 'cancel' },
    { kind: 'reschedule', target: 'tomorrow' },
  ] as const;
}

export function readLines(vaultFs: MemoryVaultFs): string[] {
  return Object.keys(INITIAL_FILES).flatMap(path =>
    (vaultFs.getContent(path) ?? '').split(path === INBOX_PATH ? '\n' : '\r\n'),
  );
}

export function findMalformedLines(lines: string[]): string[] {
  return lines.filter(line => !LINE_PATTERN.test(line));
}

/** How many edits of `kind` the lines of `name` show. */
export function countEdits(allLines: string[], name: string, kind: EditKind) {
  const lines = allLines.filter(line => getName(line) === name);
  const countText = (text: string) => lines.join('\n').split(text).length - 1;
  const isDeletedTask = name.startsWith('Deleted');
  switch (kind) {
    case 'add':
      if (isDeletedTask) return 1;
      return name.startsWith('Recurring') ? countText('[ ]') : lines.length;
    case 'complete':
      return isDeletedTask ? 1 - lines.length : countText('[x]');
    case 'cancel':
      return countText('[-]');
    case 'reschedule':
      return name.startsWith('Recurring') ? 0 : countText(TOMORROW);
    case 'rename':
      return countText(' edited');
  }
}
