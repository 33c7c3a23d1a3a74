import { findQueryBlocks } from '../core/query/findQueryBlocks';
import { createNoteUrl } from '../vault/createNoteUrl';
import { collectFromNotes } from '../vault/scan/collectFromNotes';
import { VaultError } from '../vault/VaultError';
import { createAppThunk, createNotifyingThunk } from './createAppThunk';
import { requireEnvironment, requireSession } from './session';
import { resolveVault } from './vaultAccess';

/** Rejects with `no_notes_app` if no installed app handles `obsidian://`. */
export const openNote = createNotifyingThunk(
  'notes/openNote',
  async (note: { path: string; heading?: string | null }, api) => {
    const { extra } = api;
    // A widget's link can arrive before the launch has opened the vault.
    if (extra.runtime.vault === null) await resolveVault(api);
    const { vault } = requireEnvironment(extra);
    const url = createNoteUrl(vault.name, note.path, note.heading ?? null);
    if (!(await extra.linkOpener.openUrl(url))) {
      throw new VaultError('no_notes_app', note.path);
    }
  },
);

export const shareNotePath = createNotifyingThunk(
  'notes/shareNotePath',
  (path: string, { extra }) => extra.shareSheet.shareText(path),
);

/** Reads every note in scope for its `tasks` code blocks. */
export const loadQueryBlocks = createAppThunk(
  'notes/loadQueryBlocks',
  (_: void, { getState, extra }) => {
    const { environment, config } = requireSession(getState(), extra);
    return collectFromNotes(
      environment.vault.fs,
      config.settings,
      findQueryBlocks,
    );
  },
);
