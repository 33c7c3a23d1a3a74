const FNV_OFFSET_BASIS = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units, in base 36. It is not cryptographic. */
export function hashText(text: string): string {
  const { imul } = Math;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0, { length } = text; index < length; index++) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}
