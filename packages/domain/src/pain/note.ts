import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NOTE_LENGTH = 280;

/** Counts Unicode code points, as SQLite's `length()` does in the column's constraint. */
export function getNoteLength(note: string): number {
  return [...note].length;
}

/**
 * Returns `editedNote` within `MAX_NOTE_LENGTH`. It cuts the newly entered text rather than the
 * existing text after the cursor, and only between graphemes.
 */
export function limitNote(editedNote: string, previousNote = ''): string {
  if (getNoteLength(editedNote) <= MAX_NOTE_LENGTH) return editedNote;

  const graphemes = [...splitGraphemes(editedNote)];
  const previousGraphemes = [...splitGraphemes(previousNote)];
  let unchangedSuffix = '';
  while (previousGraphemes.length > 0 && previousGraphemes.pop() === graphemes.at(-1)) {
    unchangedSuffix = `${graphemes.pop()}${unchangedSuffix}`;
  }

  let prefix = '';
  for (const grapheme of graphemes) {
    if (getNoteLength(prefix + grapheme + unchangedSuffix) > MAX_NOTE_LENGTH) break;
    prefix += grapheme;
  }
  return prefix + unchangedSuffix;
}
