import programs from '../content/programs.json';
import mixedTemplates from '../content/templates/mixed.json';
import releaseTemplates from '../content/templates/release.json';
import strengthenTemplates from '../content/templates/strengthen.json';
import type { Track } from '../records';
import type { SessionTemplate } from './template';

export const PROGRAM_WEEK_COUNT = 8;
export const PLANNED_SESSIONS_PER_DAY = 2;
export const PLANNED_SESSIONS_PER_WEEK = 14;

export interface WeekPlan {
  title: string;
  purpose: string;
  /** A cycle that repeats to fill the week's planned sessions. */
  templateIds: string[];
}

// JSON imports widen string literals. catalog.test.ts checks the files against their schema.
export const SESSION_TEMPLATES = [
  ...strengthenTemplates,
  ...mixedTemplates,
  ...releaseTemplates,
] as SessionTemplate[];

const templatesById = new Map(SESSION_TEMPLATES.map((template) => [template.id, template]));

export function getTemplate(templateId: string): SessionTemplate {
  const template = templatesById.get(templateId);
  if (!template) {
    throw new RangeError(`templateId must name a bundled template, received "${templateId}"`);
  }
  return template;
}

export function getWeekPlan(track: Track, weekIndex: number): WeekPlan {
  const weekPlan = programs[track][weekIndex - 1];
  if (!weekPlan) {
    throw new RangeError(
      `weekIndex must be between 1 and ${PROGRAM_WEEK_COUNT}, received ${weekIndex}`,
    );
  }
  return weekPlan;
}

export function getWeekTemplates(track: Track, weekIndex: number): SessionTemplate[] {
  return getWeekPlan(track, weekIndex).templateIds.map(getTemplate);
}

/** Every week of every track has at least one. */
export function getReleaseTemplates(track: Track, weekIndex: number): SessionTemplate[] {
  return getWeekTemplates(track, weekIndex).filter((template) => template.kind === 'release');
}
