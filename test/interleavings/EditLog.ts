import type { PendingAction } from '../../src/widgets/queue/PendingAction';
import { countEdits, getName, type EditKind } from './noteModel';

const EDIT_KINDS: EditKind[] = [
  'add',
  'complete',
  'cancel',
  'reschedule',
  'rename',
];

export interface Edit {
  name: string;
  kind: EditKind;
}

interface Outcome extends Edit {
  /** An undo is -1. */
  count: 1 | -1;
  /** `false` if a process stopped during the write, so that nobody can know. */
  isCertain: boolean;
}

export function toEdit({ kind, payload }: PendingAction): Edit {
  const text =
    'line' in payload ? payload.line : 'task' in payload && payload.task?.text;
  return {
    name: getName(text || ''),
    kind: kind === 'capture' ? 'add' : (kind as EditKind),
  };
}

/** What the user was told, which the notes must show exactly once. */
export class EditLog {
  private readonly outcomes: Outcome[] = [];

  addOutcome(edit: Edit, count: 1 | -1 = 1, isCertain = true): void {
    this.outcomes.push({ ...edit, count, isCertain });
  }

  hasUndo({ name, kind }: Edit): boolean {
    return this.outcomes.some(
      outcome =>
        outcome.name === name &&
        outcome.kind === kind &&
        outcome.isCertain &&
        outcome.count < 0,
    );
  }

  /** Describes each edit that `lines` lack, or show more often than it was made. */
  findMismatches(lines: string[]): string[] {
    const names = new Set([
      ...this.outcomes.map(({ name }) => name),
      ...lines.map(getName).filter(Boolean),
    ]);
    return [...names].flatMap(name =>
      EDIT_KINDS.flatMap(kind => {
        const { minimum, maximum } = this.getExpectedRange({ name, kind });
        const count = countEdits(lines, name, kind);
        return count < minimum || count > maximum
          ? `${kind} ${name}: count ${count}, expected ${minimum} to ${maximum}`
          : [];
      }),
    );
  }

  private getExpectedRange(edit: Edit) {
    let minimum = 0;
    let maximum = 0;
    for (const { name, kind, count, isCertain } of this.outcomes) {
      if (name !== edit.name || kind !== edit.kind) continue;
      if (isCertain || count < 0) minimum += count;
      if (isCertain || count > 0) maximum += count;
    }
    return { minimum, maximum };
  }
}
