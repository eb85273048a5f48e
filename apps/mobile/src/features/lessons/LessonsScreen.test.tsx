import { LESSONS } from '@plinth/domain';
import { buildHistory, buildScreening } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import {
  getExposedText,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
} from '../../../test/user';

const LESSON_TITLES = LESSONS.map(({ title }) => title);

async function renderList(options: RenderAppOptions = {}) {
  await renderApp({ history: buildHistory(), ...options });
  await openTab('Lessons');
}

/** Returns those of `texts` that are on the screen, top to bottom. */
function getDisplayOrder(texts: string[]): string[] {
  return getExposedText()
    .split('\n')
    .filter((line) => texts.includes(line));
}

it('lists every lesson without a subscription', async () => {
  await renderList();

  expect(new Set(getDisplayOrder(LESSON_TITLES))).toEqual(new Set(LESSON_TITLES));
});

it('orders the lessons for the goal', async () => {
  await renderList({
    history: buildHistory({ screenings: [buildScreening({ goal: 'urgency' })] }),
    readLessonIds: LESSONS.map(({ id }) => id),
  });

  expect(getDisplayOrder(LESSON_TITLES).slice(0, 2)).toEqual([
    'Calming an urge',
    'Finding the muscle',
  ]);
});

it('lists squeeze lessons last, under "For later", on releaseFirst', async () => {
  await renderList({
    history: buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] }),
  });

  expect(getDisplayOrder(['For later', ...LESSON_TITLES]).slice(-5)).toEqual([
    'For later',
    'Finding the muscle',
    'Checking yourself',
    'Common mistakes',
    'The knack',
  ]);
});

it('has no "For later" section while squeezes may be suggested', async () => {
  await renderList();

  expect(queryHeading('For later')).toBeNull();
});

it('shows a lesson as read on return from it', async () => {
  await renderList();
  await pressButton(/^Breathing,/);
  await pressButton('Mark as read');

  await pressButton('Back');

  expect(queryButton('Breathing, 2 min · Read')).toBeVisible();
});

it('counts only stored ids that name a bundled lesson', async () => {
  await renderList({ readLessonIds: ['breathing', 'the-knack', 'removed-lesson'] });

  expect(screen.getByText(`2 of ${LESSONS.length} read`)).toBeVisible();
});

describe('in discreet mode', () => {
  it('names no lesson', async () => {
    await renderList({ settings: { discreet: true } });

    expect(getDisplayOrder(LESSON_TITLES)).toEqual([]);
  });

  it('shows the lessons on request', async () => {
    await renderList({ settings: { discreet: true } });

    await pressButton('All lessons, Tap to show');

    expect(getDisplayOrder(LESSON_TITLES)).toHaveLength(LESSONS.length);
  });
});
