const MULTIPLIER = 0x5bd1e995;

/**
 * A multiply-xorshift hash, as decimal digits. It is not cryptographic. Every
 * task line is hashed without a JIT, so one round takes four code units, as
 * digits in base 131: odd, and above every ASCII code.
 */
export function hashText(text: string): string {
  const { imul } = Math;
  const { length } = text;
  const getCode = text.charCodeAt.bind(text);
  let hash = length;
  let index = 0;
  for (; index < length % 4; index++) {
    hash = imul(hash ^ (hash >>> 15) ^ getCode(index), MULTIPLIER);
  }
  for (; index < length; index += 4) {
    const block =
      ((getCode(index) * 131 + getCode(index + 1)) * 131 + getCode(index + 2)) *
        131 +
      getCode(index + 3);
    hash = imul(hash ^ (hash >>> 15) ^ block, MULTIPLIER);
  }
  return String(hash >>> 1);
}
