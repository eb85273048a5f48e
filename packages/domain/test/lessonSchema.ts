import { z } from 'zod';

import {
  DIAGRAM_IDS,
  type Lesson,
  LESSON_KINDS,
  LESSON_VARIANTS,
  SELF_CHECK_OUTCOMES,
} from '../src';
import { templateSchema } from './templateSchema';

const text = z.string().regex(/^[^'"]+$/, 'text must be non-empty and use typographic quotes');
const items = z.array(text).min(2).max(5);
// A screen reader can land on one item, so each carries its own negation.
const donts = z.array(text.startsWith('Don’t ')).min(1);
const variant = z.enum(LESSON_VARIANTS).optional();
const options = z
  .array(z.strictObject({ label: text, outcome: z.enum(SELF_CHECK_OUTCOMES), advice: text }))
  .min(2);

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.enum(['heading', 'paragraph']), variant, text }),
  z.strictObject({ type: z.enum(['steps', 'list', 'recap']), variant, items }),
  z.strictObject({ type: z.literal('dosAndDonts'), variant, dos: items, donts }),
  z.strictObject({ type: z.literal('caution'), variant, title: text, text }),
  z.strictObject({ type: z.literal('urgentSigns') }),
  z.strictObject({ type: z.literal('diagram'), diagramId: z.enum(DIAGRAM_IDS), description: text }),
  z.strictObject({ type: z.literal('selfCheck'), variant, question: text, options }),
  z.strictObject({ type: z.literal('practice'), variant, text, template: templateSchema }),
]);

export const lessonSchema: z.ZodType<Lesson> = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  title: text.max(24),
  // One line in the list, beside the reading time.
  summary: text.max(26),
  kind: z.enum(LESSON_KINDS),
  blocks: z.array(blockSchema).min(1),
  sourceIds: z.array(z.string()).min(1),
});
