import { truncateText } from '../../core/truncateText';

const MAX_TITLE_LENGTH = 48;

/** Shortens a title that a message quotes. */
export function truncateTitle(title: string): string {
  return truncateText(title, MAX_TITLE_LENGTH);
}
