import * as z from 'zod/mini';
import type { Entitlement } from '../billing/Billing';
import { getAccessEndTime, NO_ENTITLEMENT } from '../billing/entitlement';
import type { AppGroupStore } from '../vault/AppGroupStore';
import { readJsonEntry } from './jsonEntry';

const ENTITLEMENT_KEY = 'widgets/entitlement.json';

export const entitlementSchema = z.object({
  active: z.boolean(),
  expiresAt: z.nullable(z.string()),
  inTrial: z.boolean(),
  willAutoRenew: z.boolean(),
});

export async function readWidgetEntitlement(
  store: AppGroupStore,
): Promise<Entitlement> {
  const stored = await readJsonEntry(store, ENTITLEMENT_KEY, entitlementSchema);
  return stored ?? NO_ENTITLEMENT;
}

export function writeWidgetEntitlement(
  store: AppGroupStore,
  entitlement: Entitlement,
): Promise<void> {
  return store.writeEntry(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

/** Resolves to whether the end of access changed, which timelines contain. */
export async function updateWidgetEntitlement(
  store: AppGroupStore,
  entitlement: Entitlement,
): Promise<boolean> {
  const previousEntitlement = await readWidgetEntitlement(store);
  await writeWidgetEntitlement(store, entitlement);
  return (
    getAccessEndTime(previousEntitlement) !== getAccessEndTime(entitlement)
  );
}
