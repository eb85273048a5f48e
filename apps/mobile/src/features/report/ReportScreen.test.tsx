import { DAY_MS } from '@plinth/domain';
import { buildEntitlement, buildHistory, buildSessions } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { openReport } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { suspendApp } from '../../../test/system';
import { enterText, getExposedText, pressButton, queryButton } from '../../../test/user';

async function renderReport() {
  const app = await renderApp({
    history: buildHistory({ sessions: buildSessions(2) }),
    entitlement: buildEntitlement(),
  });
  await openReport();
  return app;
}

async function pickDate(fieldName: RegExp, date: string) {
  await pressButton(fieldName);
  await enterText('yyyy-MM-dd', date);
  await pressButton('Done');
}

it('defaults to the last 28 days', async () => {
  await renderReport();

  expect(getExposedText()).toContain('From, 19 Jan 2027\nTo, 15 Feb 2027');
});

it('moves the default range on to a new day', async () => {
  await renderReport();

  await suspendApp(DAY_MS);

  expect(queryButton('To, 16 Feb 2027')).toBeVisible();
});

it('moves the start with an end that is picked before it', async () => {
  await renderReport();

  await pickDate(/^To,/, '2027-01-10');

  expect(getExposedText()).toContain('From, 10 Jan 2027\nTo, 10 Jan 2027');
});

describe('with no sessions in the range', () => {
  it('disables Generate', async () => {
    await renderReport();

    await pickDate(/^To,/, '2027-02-14');

    expect(queryButton('Generate PDF')).toBeDisabled();
  });

  it('shows a hint', async () => {
    await renderReport();

    await pickDate(/^To,/, '2027-02-14');

    expect(screen.getByText(/^There are no sessions on these dates/)).toBeVisible();
  });
});

it('shares the CSV under a neutral file name', async () => {
  const { services } = await renderReport();

  await pressButton('Export CSV');

  expect(services.fileExports.shareCsv.mock.calls).toMatchObject([
    [{ fileName: 'plinth-2027-02-15.csv' }],
  ]);
});

it('disables the other export while a share sheet is open', async () => {
  const { services } = await renderReport();
  services.fileExports.sharePdf.mockReturnValue(new Promise(() => {}));

  await pressButton('Generate PDF');

  expect(queryButton('Export CSV')).toBeDisabled();
});

it.each([
  ['sharePdf', 'Generate PDF', /^The PDF couldn’t be shared/],
  ['shareCsv', 'Export CSV', /^The CSV couldn’t be shared/],
] as const)('shows a failure of %s', async (methodName, buttonName, expectedMessage) => {
  const { services } = await renderReport();
  services.fileExports[methodName].mockRejectedValue(new Error('No space left on device'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('deletes an export at the next launch, and not before', async () => {
  const { services, restartApp } = await renderReport();
  services.fileExports.deleteFiles.mockClear();
  await pressButton('Generate PDF');

  await restartApp();

  expect(services.fileExports.deleteFiles).toHaveBeenCalledTimes(1);
});
