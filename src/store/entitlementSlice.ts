import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../billing/Billing';
import { NO_ENTITLEMENT } from '../billing/entitlement';
import { parseJsonAs } from '../vault/json';
import {
  entitlementSchema,
  writeWidgetEntitlement,
} from '../widgets/widgetEntitlement';
import { createAppThunk, createNotifyingThunk } from './createAppThunk';
import type { RootState } from './createStore';

const STORAGE_KEY = 'entitlement';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export const entitlementReducer = entitlementSlice.reducer;
const { entitlementChanged } = entitlementSlice.actions;

export function selectEntitlement(state: RootState): Entitlement {
  return state.entitlement;
}

const saveEntitlement = createNotifyingThunk(
  'entitlement/save',
  async (entitlement: Entitlement, { dispatch, extra }) => {
    dispatch(entitlementChanged(entitlement));
    await Promise.all([
      extra.deviceStorage.setItem(STORAGE_KEY, JSON.stringify(entitlement)),
      writeWidgetEntitlement(extra.appGroupStore, entitlement),
    ]);
    await extra.widgetReloader.reloadWidgets();
  },
);

/** An unreachable store rejects this thunk silently and leaves the cached entitlement. */
export const refreshEntitlement = createAppThunk(
  'entitlement/refresh',
  async (_: void, { dispatch, getState, extra }) => {
    const previousEntitlement = selectEntitlement(getState());
    const entitlement = await extra.billing.currentEntitlement();
    // A purchase that completed during the request is newer than its answer.
    if (selectEntitlement(getState()) === previousEntitlement) {
      await dispatch(saveEntitlement(entitlement));
    }
  },
);

export const startBilling = createAppThunk(
  'entitlement/startBilling',
  async (_: void, { dispatch, extra }) => {
    const content = await extra.deviceStorage.getItem(STORAGE_KEY);
    const cachedEntitlement = parseJsonAs(entitlementSchema, content);
    if (cachedEntitlement) dispatch(entitlementChanged(cachedEntitlement));
    extra.billing.addListener('entitlementChanged', entitlement => {
      void dispatch(saveEntitlement(entitlement));
    });
    await dispatch(refreshEntitlement());
  },
);

export const purchaseSubscription = createAppThunk(
  'entitlement/purchase',
  async (_: void, { dispatch, extra }) => {
    const result = await extra.billing.purchase();
    if (result.status === 'purchased')
      await dispatch(saveEntitlement(result.entitlement));
    return result.status;
  },
);

export const restoreSubscription = createAppThunk(
  'entitlement/restore',
  async (_: void, { dispatch, extra }) => {
    const entitlement = await extra.billing.restore();
    await dispatch(saveEntitlement(entitlement));
    return entitlement.active ? 'restored' : 'nothingToRestore';
  },
);
