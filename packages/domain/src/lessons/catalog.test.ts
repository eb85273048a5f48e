import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { lessonSchema } from '../../test/lessonSchema';
import sources from '../content/lessons/sources.json';
import { expandPhases, getTemplateSeconds, INITIAL_HOLD_SECONDS, isSqueezeKind } from '../program';
import { getLesson, getLessonSources, LESSONS } from './catalog';
import { DIAGRAM_IDS, getVariantBlocks, LESSON_VARIANTS, type LessonBlock } from './lesson';
import { countWords, getBlockTexts } from './readingTime';

const ALL_BLOCKS = LESSONS.flatMap(({ blocks }) => blocks);

const VARIANT_CASES = LESSONS.flatMap((lesson) =>
  LESSON_VARIANTS.map((variant) => ({
    id: lesson.id,
    variant,
    blocks: getVariantBlocks(lesson, variant),
  })),
);

function getSentences(blocks: LessonBlock[]): string[] {
  return blocks.flatMap(getBlockTexts).flatMap((text) => text.split(/(?<=[a-z”][.?]) /));
}

/** Estimates from vowel groups, ignoring a silent final "e". */
function countSyllables(word: string): number {
  const letters = word.toLowerCase().replace(/[^a-z]/g, '');
  return letters.replace(/([^l])e$/, '$1').match(/[aeiouy]+/g)?.length ?? 1;
}

function getFleschKincaidGrade(blocks: LessonBlock[]): number {
  const sentences = getSentences(blocks);
  const words = sentences.flatMap((sentence) => sentence.split(' '));
  const syllableCount = words.reduce((sum, word) => sum + countSyllables(word), 0);
  return 0.39 * (words.length / sentences.length) + 11.8 * (syllableCount / words.length) - 15.59;
}

/** Returns the sentences that mention squeeze work without ruling it out. */
function findSqueezePrompts(blocks: LessonBlock[]): string[] {
  return getSentences(blocks).filter(
    (sentence) =>
      /squeez|kegel|strengthen|tighten/i.test(sentence) && !/^(Leave|Don’t|Never) /.test(sentence),
  );
}

describe('the catalog', () => {
  it('holds one lesson for each file, with the file name as its id', () => {
    const fileNames = readdirSync(path.join(__dirname, '../content/lessons'));

    const expectedNames = [...LESSONS.map(({ id }) => `${id}.json`), 'sources.json'];

    expect(fileNames.sort()).toEqual(expectedNames.sort());
  });

  it('uses every diagram', () => {
    const diagrams = ALL_BLOCKS.filter((block) => block.type === 'diagram');

    expect(new Set(diagrams.map(({ diagramId }) => diagramId))).toEqual(new Set(DIAGRAM_IDS));
  });

  it('cites every source', () => {
    expect(new Set(LESSONS.flatMap(getLessonSources))).toEqual(new Set(sources));
  });

  it('has a link in docs/content.md for every source', () => {
    const manual = readFileSync(path.join(__dirname, '../../../../docs/content.md'), 'utf8');

    expect(sources.filter(({ id }) => !manual.includes(`[${id}]: http`))).toEqual([]);
  });

  it('rejects an unknown lessonId', () => {
    expect(() => getLesson('missing')).toThrow(
      'lessonId must name a bundled lesson, received "missing"',
    );
  });
});

describe.each(LESSONS)('lesson $id', (lesson) => {
  const noSqueezeBlocks = getVariantBlocks(lesson, 'noSqueeze');

  it('matches the schema', () => {
    expect(lessonSchema.safeParse(lesson).error).toBeUndefined();
  });

  it('cites only listed sources', () => {
    expect(getLessonSources(lesson)).toHaveLength(lesson.sourceIds.length);
  });

  it('has no squeeze practice in its noSqueeze variant', () => {
    const practices = noSqueezeBlocks.filter((block) => block.type === 'practice');

    expect(practices.filter(({ template }) => isSqueezeKind(template.kind))).toEqual([]);
  });

  it('urges no squeeze in its noSqueeze variant', () => {
    // A squeeze lesson still explains squeezes, below its caution.
    const checkedBlocks =
      lesson.kind === 'squeeze'
        ? noSqueezeBlocks.filter(({ type }) => type === 'selfCheck' || type === 'recap')
        : noSqueezeBlocks;

    expect(findSqueezePrompts(checkedBlocks)).toEqual([]);
  });
});

describe.each(VARIANT_CASES)('lesson $id, variant $variant', ({ blocks }) => {
  const types = blocks.map(({ type }) => type);

  it('has 250 to 500 words', () => {
    expect(countWords(blocks)).toBeGreaterThanOrEqual(250);
    expect(countWords(blocks)).toBeLessThanOrEqual(500);
  });

  it('reads at grade 8 or lower, not counting its headings', () => {
    expect(
      getFleschKincaidGrade(blocks.filter(({ type }) => type !== 'heading')),
    ).toBeLessThanOrEqual(8);
  });

  it('has steps to follow', () => {
    expect(types).toContain('steps');
  });

  it('ends with its only recap', () => {
    expect(types.indexOf('recap')).toBe(types.length - 1);
  });
});

describe.each(ALL_BLOCKS.filter((block) => block.type === 'practice'))(
  'practice $template.id',
  ({ template }) => {
    const phaseTypes = expandPhases(template, INITIAL_HOLD_SECONDS).map(({ type }) => type);

    it('lasts 20 to 40 seconds', () => {
      const seconds = getTemplateSeconds(template, INITIAL_HOLD_SECONDS);

      expect(seconds).toBeGreaterThanOrEqual(20);
      expect(seconds).toBeLessThanOrEqual(40);
    });

    it('has a squeeze phase exactly when its kind says so', () => {
      expect(phaseTypes.includes('squeeze')).toBe(isSqueezeKind(template.kind));
    });

    it('follows each squeeze with a release', () => {
      expect(phaseTypes.join(' ')).not.toMatch(/squeeze(?! release)/);
    });
  },
);
