import * as z from 'zod/mini';
import { parseJsonAs } from '../vault/json';
import { taskCommandSchema } from './queue/PendingAction';
import { rowReferenceSchema } from './rowReference';
import type { WidgetTap } from './WidgetModel';

const intentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('showView'), viewId: z.string() }),
  z.object({ kind: z.literal('openPanel'), reference: rowReferenceSchema }),
  z.object({ kind: z.literal('closePanel') }),
  z.object({
    kind: z.literal('changeTask'),
    reference: rowReferenceSchema,
    command: taskCommandSchema,
  }),
  z.object({ kind: z.literal('undo'), actionId: z.string() }),
  z.object({ kind: z.literal('refresh') }),
]);
export type Intent = z.infer<typeof intentSchema>;

const payloadSchema = z.object({
  vaultId: z.string(),
  paneKey: z.string(),
  intent: intentSchema,
});
export type TapPayload = z.infer<typeof payloadSchema>;
export type TapOrigin = Omit<TapPayload, 'intent'>;

export function needsVault({ kind }: Intent): boolean {
  return kind === 'changeTask' || kind === 'undo' || kind === 'refresh';
}

export function createIntentTap(
  { vaultId, paneKey }: TapOrigin,
  intent: Intent,
): WidgetTap {
  const payload: TapPayload = { vaultId, paneKey, intent };
  return {
    kind: 'intent',
    payload: JSON.stringify(payload),
    needsVault: needsVault(intent),
  };
}

/** `null` for a payload in another format, such as that of an earlier release. */
export function parseTapPayload(payload: string): TapPayload | null {
  return parseJsonAs(payloadSchema, payload);
}
