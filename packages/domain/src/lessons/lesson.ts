import type { SessionTemplate } from '../program';

export const LESSON_KINDS = ['squeeze', 'release', 'general'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** `noSqueeze` is shown whenever `canSuggestSqueezes` is false. */
export const LESSON_VARIANTS = ['standard', 'noSqueeze'] as const;
export type LessonVariant = (typeof LESSON_VARIANTS)[number];

export const DIAGRAM_IDS = [
  'afterDribble',
  'anatomy',
  'breath',
  'fullRelease',
  'knack',
  'painCycle',
  'selfCheck',
  'squeezeAndRelease',
  'surgery',
  'tightAndRelaxed',
  'urge',
] as const;
export type DiagramId = (typeof DIAGRAM_IDS)[number];

export const SELF_CHECK_OUTCOMES = ['onTrack', 'adjust', 'seekHelp'] as const;
export type SelfCheckOutcome = (typeof SELF_CHECK_OUTCOMES)[number];

export interface SelfCheckOption {
  label: string;
  outcome: SelfCheckOutcome;
  advice: string;
}

type BlockContent =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'steps'; items: string[] }
  | { type: 'list'; items: string[] }
  | { type: 'dosAndDonts'; dos: string[]; donts: string[] }
  | { type: 'caution'; title: string; text: string }
  | { type: 'urgentSigns' }
  | { type: 'diagram'; diagramId: DiagramId; description: string }
  | { type: 'selfCheck'; question: string; options: SelfCheckOption[] }
  | { type: 'practice'; text: string; template: SessionTemplate }
  | { type: 'recap'; items: string[] };

/** A block without `variant` belongs to both variants. */
export type LessonBlock = BlockContent & { variant?: LessonVariant };

export interface Lesson {
  id: string;
  title: string;
  summary: string;
  kind: LessonKind;
  blocks: LessonBlock[];
  sourceIds: string[];
}

export interface LessonSource {
  id: string;
  publisher: string;
  title: string;
}

export function getVariantBlocks(lesson: Lesson, variant: LessonVariant): LessonBlock[] {
  return lesson.blocks.filter((block) => block.variant === undefined || block.variant === variant);
}
