import { restoreCaptureDraft } from './captureDraftThunks';
import { createAppThunk, createNotifyingThunk } from './createAppThunk';
import { restoreDevicePrefs } from './devicePrefsSlice';
import { refreshEntitlement, startBilling } from './entitlementSlice';
import { loadToday } from './loadState';
import { refreshVault } from './refreshVault';
import { selectPhase } from './sessionSlice';
import { closeVault, startSetup } from './vaultAccess';

/** The phase leaves `loading` from the cache; this resolves after the scan. */
export const startApp = createAppThunk(
  'session/startApp',
  async (_: void, { dispatch }) => {
    void dispatch(startBilling());
    await Promise.all([
      dispatch(refreshVault()),
      dispatch(restoreDevicePrefs()),
      dispatch(restoreCaptureDraft()),
    ]);
  },
);

export const enterForeground = createAppThunk(
  'session/enterForeground',
  async (_: void, { dispatch }) => {
    void dispatch(refreshEntitlement());
    await dispatch(refreshVault());
  },
);

/** Refreshes if midnight has passed or the time zone has changed. */
export const checkDate = createAppThunk(
  'session/checkDate',
  async (_: void, api) => {
    if (loadToday(api)) await api.dispatch(refreshVault());
  },
);

/** Opens the system picker. Cancelling it keeps an open vault open. */
export const chooseVault = createNotifyingThunk(
  'session/chooseVault',
  (_: void, api) =>
    api.extra.runtime.enqueueAccess(async () => {
      loadToday(api);
      const vault = await api.extra.vaultPicker.pickVault();
      if (vault !== null) startSetup(api, vault);
      else if (selectPhase(api.getState()) === 'welcome') {
        closeVault(api, 'no_directory_chosen');
      }
    }),
);

/** Returns from the Scope form of the setup to Welcome. */
export const cancelSetup = createAppThunk(
  'session/cancelSetup',
  (_: void, api) => closeVault(api, null),
);
