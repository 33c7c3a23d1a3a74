/**
 * Text files shared by the app and its extensions. A key is a relative path of
 * ASCII letters, digits, `.`, `_`, `-` and `/`. Each call is atomic across
 * processes.
 */
export interface AppGroupStore {
  readEntry(key: string): Promise<string | null>;
  writeEntry(key: string, content: string): Promise<void>;
  /**
   * Writes only if the entry equals `expectedContent`, where `null` means
   * absent. Resolves to whether it wrote.
   */
  replaceEntry(
    key: string,
    expectedContent: string | null,
    newContent: string,
  ): Promise<boolean>;
  /** A missing entry is not an error. */
  deleteEntry(key: string): Promise<void>;
  /** Names of the entries directly in `directory`; empty if it is missing. */
  listEntries(directory: string): Promise<string[]>;
}
