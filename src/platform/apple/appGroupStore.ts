import type { AppGroupStore } from '../../vault/AppGroupStore';
import { callHost, callJsonHost } from './callHost';

export const appGroupStore: AppGroupStore = {
  readEntry: (...args) => callHost({ method: 'readEntry', arguments: args }),
  writeEntry: (...args) => callHost({ method: 'writeEntry', arguments: args }),
  replaceEntry: (...args) =>
    callHost({ method: 'replaceEntry', arguments: args }),
  deleteEntry: (...args) =>
    callHost({ method: 'deleteEntry', arguments: args }),
  listEntries: (...args) =>
    callJsonHost({ method: 'listEntries', arguments: args }),
};
