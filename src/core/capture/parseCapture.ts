import type { IsoDate } from '../dates/types';
import type { Priority } from '../tasks/types';
import { findTokens } from './findTokens';
import type { CaptureToken, TextRange, TokenKind } from './types';
import { removeRanges } from './words';

export interface ParsedCapture {
  /** The input without its tokens. */
  text: string;
  due: IsoDate | null;
  priority: Priority;
  tags: string[];
  recurrence: string | null;
  tokens: CaptureToken[];
}

function findToken<Kind extends TokenKind>(
  tokens: readonly CaptureToken[],
  kind: Kind,
) {
  return tokens.find(
    (token): token is Extract<CaptureToken, { kind: Kind }> =>
      token.kind === kind,
  );
}

export function parseCapture(
  input: string,
  today: IsoDate,
  literalRanges: readonly TextRange[] = [],
): ParsedCapture {
  const tokens = findTokens(input, today, literalRanges);
  const tags = tokens.flatMap(token =>
    token.kind === 'tag' ? token.value : [],
  );
  return {
    text: removeRanges(input, tokens),
    due: findToken(tokens, 'date')?.value ?? null,
    priority: findToken(tokens, 'priority')?.value ?? 'none',
    tags: [...new Set(tags)],
    recurrence: findToken(tokens, 'repeat')?.value ?? null,
    tokens,
  };
}
