import { getLesson } from './catalog';
import type { Lesson, LessonBlock, LessonVariant } from './lesson';
import { countWords, getReadingMinutes } from './readingTime';

function buildParagraph(wordCount: number, variant?: LessonVariant): LessonBlock {
  return { type: 'paragraph', variant, text: 'word '.repeat(wordCount).trim() };
}

function buildLesson(...blocks: LessonBlock[]): Lesson {
  return { ...getLesson('breathing'), blocks };
}

it.each([
  { wordCount: 10, expectedMinutes: 1 },
  { wordCount: 399, expectedMinutes: 2 },
  { wordCount: 400, expectedMinutes: 3 },
])('estimates $expectedMinutes min for $wordCount words', ({ wordCount, expectedMinutes }) => {
  expect(getReadingMinutes(buildLesson(buildParagraph(wordCount)))).toBe(expectedMinutes);
});

it('does not add the two variants together', () => {
  const lesson = buildLesson(buildParagraph(320, 'standard'), buildParagraph(320, 'noSqueeze'));

  expect(getReadingMinutes(lesson)).toBe(2);
});

it('counts the question, labels and advice of a self-check', () => {
  const block: LessonBlock = {
    type: 'selfCheck',
    question: 'What moved?',
    options: [{ label: 'Nothing', outcome: 'adjust', advice: 'Use a mirror.' }],
  };

  expect(countWords([block])).toBe(6);
});
