/** Parses JSON that may start with a byte order mark; `undefined` if invalid. */
export function parseJson(text: string | null): unknown {
  if (text === null) return undefined;
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
