function findLastCheckboxIndex(content: string): number {
  let checkboxIndex = -1;
  for (
    let index = content.indexOf('[');
    index !== -1;
    index = content.indexOf('[', index + 1)
  ) {
    // An emoji as the status symbol takes two code units.
    if (content[index + 2] === ']' || content[index + 3] === ']')
      checkboxIndex = index;
  }
  return checkboxIndex;
}

/**
 * The start of `content` that decides which lines are checklist items. These
 * searches are far faster than a scan of the lines that they rule out.
 */
export function getChecklistText(content: string): string {
  const checkboxIndex = findLastCheckboxIndex(content);
  if (checkboxIndex === -1) return '';
  // Of the text below a blank line, only the end of front matter affects lines above.
  const blankLineIndex = content.indexOf('\n\n', checkboxIndex);
  const needsAllLines =
    blankLineIndex === -1 || content.includes('---', blankLineIndex);
  return needsAllLines ? content : content.slice(0, blankLineIndex);
}
