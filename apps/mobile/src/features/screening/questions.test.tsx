import { buildHistory } from '@plinth/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, queryHeading, selectOption } from '../../../test/user';

const FIRST_QUESTION = 'What brings you here?';
const SURGERY_QUESTION = 'How long ago was your prostate surgery?';

const renderScreening = () => renderApp({ history: buildHistory({ screenings: [] }) });

async function renderSurgeryPage() {
  const app = await renderScreening();
  await selectOption(/^Sudden urges/);
  await pressButton('Continue');
  return app;
}

function swipeToPage(position: number) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } });
}

it('preselects no answer on any page', async () => {
  await renderScreening();

  const checkedOptions = screen.getAllByRole('radio', {
    checked: true,
    includeHiddenElements: true,
  });

  // The unit of the surgery field is the only default, and is not an answer.
  expect(checkedOptions.map(({ props }) => String(props.accessibilityLabel))).toEqual(['Weeks']);
});

it('does not advance when an answer is selected', async () => {
  await renderScreening();

  await selectOption(/^Sudden urges/);

  expect(queryHeading(FIRST_QUESTION)).toBeVisible();
});

it('asks for an answer when Continue is pressed without one', async () => {
  await renderScreening();

  await pressButton('Continue');

  expect(screen.getByText('Answer everything on this page to continue.')).toBeVisible();
});

it('exposes only the current page to screen readers', async () => {
  await renderScreening();

  expect(screen.getAllByRole('heading')).toEqual([queryHeading(FIRST_QUESTION)]);
});

it('disables swiping on an unanswered page', async () => {
  await renderScreening();

  expect(screen.getByTestId('pager')).toHaveProp('scrollEnabled', false);
});

it('stops a swipe at the first unanswered page', async () => {
  await renderScreening();
  await selectOption(/^Sudden urges/);

  swipeToPage(3);

  expect(queryHeading(SURGERY_QUESTION)).toBeVisible();
});

it('keeps an answer after Back', async () => {
  await renderSurgeryPage();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Sudden urges/ })).toBeChecked();
});

it('returns to the screening after a restart', async () => {
  const { restartApp } = await renderSurgeryPage();

  await restartApp();

  expect(queryHeading(FIRST_QUESTION)).toBeVisible();
});

describe('weeks since surgery', () => {
  it.each([
    ['', /^Enter a number/],
    ['-2', /^Enter 0 or more/],
    ['1.5', /^Use a whole number/],
    ['99999', /^That is more than 50 years/],
  ])('rejects %j with a message on the same page', async (input, expectedMessage) => {
    await renderSurgeryPage();
    await enterText('Weeks since surgery', input);

    await pressButton('Continue');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('accepts 0', async () => {
    await renderSurgeryPage();
    await enterText('Weeks since surgery', '0');

    await pressButton('Continue');

    expect(screen.getByLabelText('Question 3 of 8')).toBeVisible();
  });
});
