/** Keeps at most `maxLength` UTF-16 code units, and adds an ellipsis if any go. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Foundation's JSON parser and `encodeURIComponent` reject half a surrogate pair.
  const keptText = text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
  return `${keptText.trimEnd()}…`;
}
