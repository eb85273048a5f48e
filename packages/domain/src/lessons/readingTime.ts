import { URGENT_SIGNS } from '../pain';
import { getVariantBlocks, type Lesson, type LessonBlock } from './lesson';

/** Below the usual 200 or more, because the reader stops to follow steps. */
const WORDS_PER_MINUTE = 160;

/** Returns every string of `block` that a reader can see, including the advice for each option. */
export function getBlockTexts(block: LessonBlock): readonly string[] {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
    case 'practice':
      return [block.text];
    case 'steps':
    case 'list':
    case 'recap':
      return block.items;
    case 'dosAndDonts':
      return [...block.dos, ...block.donts];
    case 'caution':
      return [block.title, block.text];
    case 'urgentSigns':
      return URGENT_SIGNS;
    case 'diagram':
      return [block.description];
    case 'selfCheck':
      return [block.question, ...block.options.flatMap(({ label, advice }) => [label, advice])];
  }
}

export function countWords(blocks: LessonBlock[]): number {
  return blocks.flatMap(getBlockTexts).flatMap((text) => text.split(' ')).length;
}

export function getReadingMinutes(lesson: Lesson): number {
  const wordCount = countWords(getVariantBlocks(lesson, 'standard'));
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
