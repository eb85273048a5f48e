import { getLessonSources, LEAD_IN_SECONDS, LESSONS, URGENT_SIGNS } from '@plinth/domain';
import { buildHistory, buildPainLog, buildScreening } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { endSessionEarly, playToEnd, savePainScore } from '../../../test/flows';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { advanceSeconds } from '../../../test/system';
import {
  getExposedText,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
  selectOption,
} from '../../../test/user';

const CAUTION_TITLE = 'Just read this one for now';

async function openLesson(title: string) {
  await openTab('Lessons');
  await pressButton(new RegExp(`^${title},`));
}

async function renderLesson(title: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ history: buildHistory(), ...options });
  await openLesson(title);
  return app;
}

async function startPractice() {
  await pressButton('Try it');
  await advanceSeconds(LEAD_IN_SECONDS);
}

describe('content', () => {
  it.each(LESSONS)('of $id is rendered down to its sources', async (lesson) => {
    await renderLesson(lesson.title);

    for (const { publisher, title } of getLessonSources(lesson)) {
      expect(screen.getByText(`${publisher}. ${title}`)).toBeVisible();
    }
  });

  it('gives a diagram a name, labels and a text equivalent', async () => {
    await renderLesson('The knack');

    expect(screen.getByRole('img', { name: 'Diagram: The timing of the knack' })).toBeVisible();
    expect(screen.getByText('Cough')).toBeVisible();
    expect(screen.getByText(/^The squeeze starts first/)).toBeVisible();
  });

  it('lists every urgent sign in the lesson on getting help', async () => {
    await renderLesson('When to get help');

    for (const sign of URGENT_SIGNS) expect(screen.getByText(sign)).toBeVisible();
  });

  it('includes the clearance note soon after surgery', async () => {
    const screenings = [buildScreening({ weeksSinceSurgery: 2 })];

    await renderLesson('The knack', { history: buildHistory({ screenings }) });

    expect(queryHeading('Follow your clinician’s clearance')).toBeVisible();
  });
});

describe('a self-check', () => {
  it('has no preselected answer', async () => {
    await renderLesson('Finding the muscle');

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });

  it('shows only the advice for the latest answer', async () => {
    await renderLesson('Finding the muscle');
    await selectOption('My buttocks tightened');

    await selectOption('I felt nothing');

    expect(screen.getByText(/^Try each cue in front of a mirror/)).toBeVisible();
    expect(screen.queryByText(/Use half the effort/)).toBeNull();
  });

  it('announces the advice to a screen reader', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderLesson('Finding the muscle');

    await selectOption('It hurt');

    expect(announceSpy).toHaveBeenLastCalledWith(expect.stringMatching(/^Stop squeezing/));
  });
});

describe('"Mark as read"', () => {
  it('persists across a restart', async () => {
    const { restartApp } = await renderLesson('Breathing');
    await pressButton('Mark as read');

    await restartApp();
    await openLesson('Breathing');

    expect(screen.getByText('Marked as read')).toBeVisible();
  });

  it('stays undone across a restart', async () => {
    const { restartApp } = await renderLesson('Breathing', { readLessonIds: ['breathing'] });
    await pressButton('Undo mark as read');

    await restartApp();
    await openLesson('Breathing');

    expect(queryButton('Mark as read')).toBeVisible();
  });

  it('shows an error when the save fails', async () => {
    const { database } = await renderLesson('Breathing');
    database.setReadOnly(true);

    await pressButton('Mark as read');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t save/);
  });

  it('can be retried after a failed save', async () => {
    const { database } = await renderLesson('Breathing');
    database.setReadOnly(true);
    await pressButton('Mark as read');
    database.setReadOnly(false);

    await pressButton('Mark as read');

    expect(database.selectRows('SELECT lesson_id FROM lesson_read')).toEqual([
      { lesson_id: 'breathing' },
    ]);
  });

  it('stays marked when the undo fails', async () => {
    const { database } = await renderLesson('Breathing', { readLessonIds: ['breathing'] });
    database.setReadOnly(true);

    await pressButton('Undo mark as read');

    expect(screen.getByText('Marked as read')).toBeVisible();
  });

  it('then offers the next lesson', async () => {
    await renderLesson('Finding the muscle');
    await pressButton('Mark as read');

    await pressButton('Next: Your pelvic floor');

    expect(queryHeading('Your pelvic floor')).toBeVisible();
  });

  it('then leads to the list when nothing is left to read', async () => {
    await renderApp({
      history: buildHistory(),
      readLessonIds: LESSONS.map(({ id }) => id).filter((id) => id !== 'breathing'),
    });
    await pressButton(/^Next lesson: Breathing/);
    await pressButton('Mark as read');

    await pressButton('Back to lessons');

    expect(queryHeading('Lessons')).toBeVisible();
  });
});

describe('"Try it"', () => {
  it('runs the template of the lesson on the player', async () => {
    await renderLesson('Finding the muscle');

    await startPractice();

    expect(screen.getByText('Shorten your penis.')).toBeVisible();
  });

  it('returns to the lesson at the end', async () => {
    await renderLesson('Finding the muscle');
    await startPractice();

    await playToEnd();

    expect(queryHeading('What did you notice?')).toBeVisible();
  });

  it.each([
    { ending: 'played to the end', endPractice: playToEnd },
    { ending: 'ended early', endPractice: endSessionEarly },
  ])('leaves progress unchanged when $ending', async ({ endPractice }) => {
    const { database } = await renderLesson('Finding the muscle');
    await startPractice();

    await endPractice();
    await pressButton('Back');
    await openTab('Home');

    expect(screen.getByLabelText('This week: 0 of 14 sessions')).toBeVisible();
    expect(database.selectRows('SELECT * FROM session')).toEqual([]);
  });

  it('is withdrawn after it caused a pain score of 6', async () => {
    const { restartApp } = await renderLesson('The knack');
    await startPractice();
    await pressButton('End');
    await pressButton('It hurts');
    await savePainScore(6);

    await restartApp();
    await openLesson('The knack');

    expect(queryButton('Try it')).toBeNull();
  });
});

describe.each([
  {
    state: 'on releaseFirst',
    history: buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] }),
  },
  { state: 'while easing off', history: buildHistory({ painLogs: [buildPainLog({ pain: 6 })] }) },
])('$state', ({ history }) => {
  it('a squeeze lesson has a caution in place of its practice', async () => {
    await renderLesson('The knack', { history });

    expect(queryHeading(CAUTION_TITLE)).toBeVisible();
    expect(queryButton('Try it')).toBeNull();
  });

  it('a squeeze lesson stays readable', async () => {
    await renderLesson('The knack', { history });

    expect(screen.getByLabelText('Step 2: Hold through the cough.')).toBeVisible();
  });

  it('the caution leads to the lesson on letting go', async () => {
    await renderLesson('The knack', { history });

    await pressButton('Read “Letting go”');

    expect(queryHeading('Letting go')).toBeVisible();
  });

  it('the urge lesson mentions no squeeze', async () => {
    await renderLesson('Calming an urge', { history });

    expect(getExposedText()).not.toMatch(/squeez/i);
  });
});
