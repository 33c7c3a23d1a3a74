import type { AppGroupStore } from '../../vault/AppGroupStore';
import { parseJsonAs } from '../../vault/json';
import { readCacheEntry, updateEntry } from '../../vault/updateEntry';
import {
  isUndoOf,
  pendingActionSchema,
  type PendingAction,
  type UndoAction,
} from './PendingAction';

const QUEUE_DIRECTORY = 'widgets/actions';
const FILE_EXTENSION = '.json';

type ActionProgress = Pick<
  PendingAction,
  'path' | 'state' | 'claimedAt' | 'journal' | 'problem'
>;

function getActionKey(id: string): string {
  return `${QUEUE_DIRECTORY}/${id}${FILE_EXTENSION}`;
}

function parseAction(content: string | null): PendingAction | null {
  return parseJsonAs(pendingActionSchema, content);
}

/** The file of one action, as this process last read or wrote it. */
export class ActionRecord {
  private constructor(
    private readonly store: AppGroupStore,
    private content: string,
    public action: PendingAction,
  ) {}

  /** Deletes a corrupt record and resolves to `null`, as for a missing one. */
  static async read(
    store: AppGroupStore,
    id: string,
  ): Promise<ActionRecord | null> {
    const content = await readCacheEntry(store, getActionKey(id));
    if (content === null) return null;
    const action = parseAction(content);
    if (action?.id === id) return new ActionRecord(store, content, action);
    await store.deleteEntry(getActionKey(id));
    return null;
  }

  /** Resolves to `false`, and writes nothing, if another process changed the file. */
  async update(progress: Partial<ActionProgress>): Promise<boolean> {
    const action = { ...this.action, ...progress };
    const content = JSON.stringify(action);
    const key = getActionKey(action.id);
    const isReplaced = await this.store.replaceEntry(
      key,
      this.content,
      content,
    );
    if (isReplaced) {
      this.action = action;
      this.content = content;
    }
    return isReplaced;
  }
}

/** `null` if the target is deleted, or replaced by a later tap. */
export async function readUndoTarget(
  store: AppGroupStore,
  undo: UndoAction,
): Promise<ActionRecord | null> {
  const record = await ActionRecord.read(store, undo.payload.targetId);
  return record && isUndoOf(undo, record.action) ? record : null;
}

/** The records of every vault, oldest first. */
export async function readActionRecords(
  store: AppGroupStore,
): Promise<ActionRecord[]> {
  const names = await store.listEntries(QUEUE_DIRECTORY);
  const records = await Promise.all(
    names
      .filter(name => name.endsWith(FILE_EXTENSION))
      .map(name =>
        ActionRecord.read(store, name.slice(0, -FILE_EXTENSION.length)),
      ),
  );
  return records
    .filter(record => record !== null)
    .sort((left, right) => left.action.createdAt - right.action.createdAt);
}

/** The actions of one vault, oldest first. */
export async function readActions(
  store: AppGroupStore,
  vaultId: string,
): Promise<PendingAction[]> {
  const records = await readActionRecords(store);
  return records
    .map(record => record.action)
    .filter(action => action.vaultId === vaultId);
}

/** Stores `action` unless its id belongs to one that `isDuplicate` accepts. */
export async function insertAction(
  store: AppGroupStore,
  action: PendingAction,
  isDuplicate: (existingAction: PendingAction) => boolean,
): Promise<void> {
  await updateEntry(store, getActionKey(action.id), content => {
    const existingAction = parseAction(content);
    const shouldSkip = existingAction !== null && isDuplicate(existingAction);
    return { content: shouldSkip ? null : JSON.stringify(action) };
  });
}

export function deleteAction(store: AppGroupStore, id: string): Promise<void> {
  return store.deleteEntry(getActionKey(id));
}
