import * as z from 'zod/mini';

/** For a value that another layer produced and that is stored unchanged. */
export function createObjectSchema<T extends object>() {
  return z.custom<T>(value => typeof value === 'object' && value !== null);
}
