import { z } from 'zod';

import { templateSchema } from '../../test/templateSchema';
import programs from '../content/programs.json';
import { type Track, TRACKS } from '../records';
import { getTemplate, getWeekTemplates, SESSION_TEMPLATES } from './catalog';
import { expandPhases, type Phase } from './template';

const WEEK_INDEXES = [1, 2, 3, 4, 5, 6, 7, 8];

const weekSchema = z.strictObject({
  title: z.string().min(1),
  purpose: z.string().min(1),
  templateIds: z
    .array(z.enum(SESSION_TEMPLATES.map(({ id }) => id)))
    .min(3)
    .max(4),
});

function getWeekKinds(track: Track, weekIndex: number) {
  return getWeekTemplates(track, weekIndex).map((template) => template.kind);
}

/** Sums the release and rest phases that directly follow the phase at `index`. */
function getRecoverySeconds(phases: Phase[], index: number): number {
  const nextPhase = phases[index + 1];
  if (nextPhase?.type !== 'release' && nextPhase?.type !== 'rest') return 0;
  return nextPhase.seconds + getRecoverySeconds(phases, index + 1);
}

describe.each(SESSION_TEMPLATES)('template $id', (template) => {
  it('matches the schema', () => {
    expect(templateSchema.safeParse(template).error).toBeUndefined();
  });

  it('has squeeze phases exactly if its kind is not release', () => {
    const hasSqueeze = expandPhases(template, 3).some((phase) => phase.type === 'squeeze');

    expect(hasSqueeze).toBe(template.kind !== 'release');
  });

  it('ends with a breath of 4 s in and 6 s out', () => {
    expect(expandPhases(template, 3).slice(-2)).toMatchObject([
      { direction: 'in', seconds: 4 },
      { direction: 'out', seconds: 6 },
    ]);
  });
});

it.each([3, 10])('gives every squeeze enough recovery at a hold target of %i s', (holdSeconds) => {
  const phases = SESSION_TEMPLATES.flatMap((template) => expandPhases(template, holdSeconds));

  const violations = phases.filter((phase, index) => {
    const requiredSeconds = phase.seconds === 1 ? 2 : Math.max(4, phase.seconds);
    return phase.type === 'squeeze' && getRecoverySeconds(phases, index) < requiredSeconds;
  });

  expect(violations).toEqual([]);
});

it('applies the hold target to slow holds and not to quick squeezes', () => {
  const squeezes = expandPhases(getTemplate('first-holds'), 7).filter(
    ({ type }) => type === 'squeeze',
  );

  expect(squeezes.map(({ seconds }) => seconds)).toEqual([7, 7, 7, 7, 7, 1, 1, 1, 1, 1]);
});

it('has unique template ids', () => {
  expect(new Set(SESSION_TEMPLATES.map(({ id }) => id)).size).toBe(SESSION_TEMPLATES.length);
});

it('has 8 valid weeks for each track', () => {
  const programsSchema = z.record(z.enum(TRACKS), z.array(weekSchema).length(8));

  expect(programsSchema.safeParse(programs).error).toBeUndefined();
});

describe.each(TRACKS)('track %s', (track) => {
  it('has a release template in every week', () => {
    const weekIndexes = WEEK_INDEXES.filter((index) =>
      getWeekKinds(track, index).includes('release'),
    );

    expect(weekIndexes).toEqual(WEEK_INDEXES);
  });

  it('has a different set of templates in every week', () => {
    const templateSets = programs[track].map((week) => [...week.templateIds].sort().join());

    expect(new Set(templateSets).size).toBe(8);
  });
});

it('begins the strengthen track with a squeeze session', () => {
  expect(getWeekKinds('strengthen', 1)[0]).toBe('strengthen');
});

it.each([1, 2])('alternates mixed and release sessions in balanced week %i', (weekIndex) => {
  expect(getWeekKinds('balanced', weekIndex)).toEqual(['mixed', 'release', 'mixed', 'release']);
});

it.each([1, 2])('has only release templates in releaseFirst week %i', (weekIndex) => {
  expect(new Set(getWeekKinds('releaseFirst', weekIndex))).toEqual(new Set(['release']));
});

it.each([3, 4, 5, 6, 7, 8])(
  'ends releaseFirst week %i with its only strengthen template',
  (weekIndex) => {
    expect(getWeekKinds('releaseFirst', weekIndex).join()).toMatch(/^(release,){2,3}strengthen$/);
  },
);
