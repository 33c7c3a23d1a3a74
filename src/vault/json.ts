import type * as z from 'zod/mini';

/** Parses JSON that may start with a byte order mark; `undefined` if invalid. */
export function parseJson(text: string | null): unknown {
  if (text === null) return undefined;
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** `null` if `text` is missing, is not JSON or does not match `schema`. */
export function parseJsonAs<Value>(
  schema: z.ZodMiniType<Value>,
  text: string | null,
): Value | null {
  return schema.safeParse(parseJson(text)).data ?? null;
}
