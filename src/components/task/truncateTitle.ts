const MAX_TITLE_LENGTH = 48;

/** Shortens a title that a message quotes. */
export function truncateTitle(title: string): string {
  const characters = [...title];
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
    : title;
}
