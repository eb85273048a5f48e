import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { getNoteLength, limitNote } from './note';

it('keeps a note of 280 characters', () => {
  expect(limitNote('a'.repeat(280))).toHaveLength(280);
});

it('cuts a note of 281 characters to 280', () => {
  expect(limitNote('a'.repeat(281))).toHaveLength(280);
});

it('counts a surrogate pair as one character', () => {
  const note = `${'a'.repeat(279)}😀`;

  expect(limitNote(note)).toBe(note);
});

it.each(['👍🏽', '🇬🇧', '👨‍👩‍👧'])('drops all of %s when only part of it fits', (emoji) => {
  expect(limitNote('a'.repeat(279) + emoji)).toBe('a'.repeat(279));
});

it('keeps the end of the note when too much is inserted before it', () => {
  const previousNote = `${'a'.repeat(275)}end`;

  expect(limitNote(`12345${previousNote}`, previousNote)).toBe(`12${previousNote}`);
});

it('never returns more than 280 characters', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 320, size: 'max' });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (insertedText, existingText) => {
      const previousNote = limitNote(existingText);

      expect(
        getNoteLength(limitNote(insertedText + previousNote, previousNote)),
      ).toBeLessThanOrEqual(280);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});
