import { getLesson, LESSONS } from '@plinth/domain';
import { buildHistory, buildScreening } from '@plinth/domain/test';

import { savePainScore } from '../../test/flows';
import { renderApp } from '../../test/renderApp';
import { getExposedText, pressButton, queryButton, queryHeading } from '../../test/user';

it('opens the first lesson for the goal', async () => {
  await renderApp({ history: buildHistory() });

  await pressButton('Next lesson: Finding the muscle, 2 min');

  expect(queryHeading('Finding the muscle')).toBeVisible();
});

it('skips a lesson that has been read', async () => {
  await renderApp({ history: buildHistory(), readLessonIds: ['finding-the-muscle'] });

  expect(queryButton(/^Next lesson: Your pelvic floor/)).toBeVisible();
});

it('changes to the flare-up lesson when easing off begins', async () => {
  await renderApp({ history: buildHistory() });
  await pressButton('Log pain');

  await savePainScore(6);

  expect(queryButton(/^Next lesson: Pain and flare-ups/)).toBeVisible();
});

it('suggests nothing on releaseFirst when only squeeze lessons are unread', async () => {
  await renderApp({
    history: buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] }),
    readLessonIds: LESSONS.filter(({ kind }) => kind !== 'squeeze').map(({ id }) => id),
  });

  expect(queryButton(/^Suggested lessons read/)).toBeVisible();
});

it('opens the list once every lesson is read', async () => {
  await renderApp({ history: buildHistory(), readLessonIds: LESSONS.map(({ id }) => id) });

  await pressButton(/^All lessons read/);

  expect(queryHeading('Lessons')).toBeVisible();
});

it('does not name the lesson in discreet mode', async () => {
  const { title, summary } = getLesson('finding-the-muscle');

  await renderApp({ history: buildHistory(), settings: { discreet: true } });

  expect(queryButton('Next lesson: A short read, 2 min')).toBeVisible();
  expect(getExposedText()).not.toMatch(new RegExp(`${title}|${summary}`));
});
