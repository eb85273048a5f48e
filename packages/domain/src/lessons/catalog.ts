import afterDribble from '../content/lessons/after-dribble.json';
import afterSurgery from '../content/lessons/after-surgery.json';
import breathing from '../content/lessons/breathing.json';
import calmingAnUrge from '../content/lessons/calming-an-urge.json';
import checkingYourself from '../content/lessons/checking-yourself.json';
import commonMistakes from '../content/lessons/common-mistakes.json';
import findingTheMuscle from '../content/lessons/finding-the-muscle.json';
import flareUps from '../content/lessons/flare-ups.json';
import gettingHelp from '../content/lessons/getting-help.json';
import lettingGo from '../content/lessons/letting-go.json';
import pelvicFloor from '../content/lessons/pelvic-floor.json';
import sources from '../content/lessons/sources.json';
import theKnack from '../content/lessons/the-knack.json';
import type { Lesson, LessonSource } from './lesson';

/**
 * In the default reading order.
 * JSON imports widen string literals. catalog.test.ts checks the files against their schema.
 */
export const LESSONS = [
  pelvicFloor,
  findingTheMuscle,
  checkingYourself,
  lettingGo,
  commonMistakes,
  breathing,
  gettingHelp,
  theKnack,
  calmingAnUrge,
  afterDribble,
  flareUps,
  afterSurgery,
] as Lesson[];

export function getLesson(lessonId: string): Lesson {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (!lesson) throw new RangeError(`lessonId must name a bundled lesson, received "${lessonId}"`);
  return lesson;
}

export function getLessonSources(lesson: Lesson): LessonSource[] {
  return sources.filter(({ id }) => lesson.sourceIds.includes(id));
}
