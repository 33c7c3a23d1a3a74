import type { AppServices } from '../services/AppServices';
import { createCoalescingQueue, createSerialQueue } from '../vault/concurrency';
import type { Vault } from '../vault/VaultFs';
import type { LastChange } from './feedbackSlice';

/** The state of one store that is not serializable. */
export function createRuntime() {
  return {
    vault: null as Vault | null,
    timeZoneOffset: null as number | null,
    pendingTaskActions: new Map<string, Promise<LastChange>>(),
    /** Choosing and resolving the vault. */
    enqueueAccess: createSerialQueue(),
    enqueueConfigUpdate: createSerialQueue(),
    enqueueIndexLoad: createSerialQueue(),
    enqueuePrefsWrite: createSerialQueue(),
    requestRefresh: createCoalescingQueue(),
    requestWidgetSync: createCoalescingQueue(),
  };
}

export interface ThunkExtra extends AppServices {
  runtime: ReturnType<typeof createRuntime>;
}
