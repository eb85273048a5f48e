import { buildHistory, buildScreening, buildSessions, getTimeDaysAgo } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { openReport } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, queryButton, queryHeading } from '../../../test/user';
import { TAB_ROLE } from '../../components/ui/tabRole';

const HISTORY = buildHistory({
  screenings: [buildScreening({ screenedAt: getTimeDaysAgo(20) })],
  sessions: [...buildSessions(4, { startedAt: getTimeDaysAgo(20) }), ...buildSessions(4)],
});

async function requestWeek(weekIndex: number) {
  await openTab('Program');
  await pressButton(new RegExp(`^Week ${weekIndex}`));
}

async function requestFullCharts() {
  await openTab('Progress');
  await openTab('Adherence');
  await pressButton(/^See beyond 7 days/);
}

async function requestExport(buttonName: string) {
  await openReport();
  await pressButton(buttonName);
}

async function requestPlans() {
  await pressButton('Settings');
  await pressButton(/^Free plan/);
}

async function completePurchase() {
  await pressButton('Start free trial');
  await pressButton('Continue');
}

describe.each([
  ['a premium week', () => requestWeek(2), 'Week 2', /^Weeks 2 to 8/],
  ['the charts', requestFullCharts, 'Full charts', /^Full charts/],
  ['Generate PDF', () => requestExport('Generate PDF'), 'Your report', /^A PDF report/],
  ['Export CSV', () => requestExport('Export CSV'), 'Data export', /data export$/],
  ['Settings', requestPlans, 'Keep going', /^Weeks 2 to 8/],
])('the paywall opened from %s', (_entryPoint, openPaywall, expectedTitle, expectedBenefit) => {
  it('leads with what was requested', async () => {
    await renderApp({ history: HISTORY });

    await openPaywall();

    const [firstBenefit] = screen.getAllByText(/^(Weeks 2 to 8|A PDF report|Full charts and)/);
    expect(queryHeading(expectedTitle)).toBeVisible();
    expect(firstBenefit).toHaveTextContent(expectedBenefit);
  });
});

describe('a purchase', () => {
  it('returns to Program with the earned week open', async () => {
    await renderApp({ history: HISTORY });
    await requestWeek(2);

    await completePurchase();

    expect(queryHeading('Program')).toBeVisible();
    expect(screen.getByLabelText('0 sessions done')).toBeVisible();
    expect(queryButton(/^Week 2/)).toBeNull();
  });

  it('returns to the same chart, unlocked', async () => {
    await renderApp({ history: HISTORY });
    await requestFullCharts();

    await completePurchase();

    expect(screen.getByRole(TAB_ROLE, { name: 'Adherence' })).toBeSelected();
    expect(queryButton(/^See beyond 7 days/)).toBeNull();
  });

  it.each([
    ['Generate PDF', 'sharePdf'],
    ['Export CSV', 'shareCsv'],
  ] as const)('returns to Report, where %s now works', async (buttonName, methodName) => {
    const { services } = await renderApp({ history: HISTORY });
    await requestExport(buttonName);
    await completePurchase();

    await pressButton(buttonName);

    expect(services.fileExports[methodName]).toHaveBeenCalledTimes(1);
  });

  it('returns to Settings, which shows the plan', async () => {
    await renderApp({ history: HISTORY });
    await requestPlans();

    await completePurchase();

    expect(queryHeading('Settings')).toBeVisible();
    expect(screen.getByText('Annual Premium')).toBeVisible();
  });
});

describe('a premium week that is not earned yet', () => {
  it('is explained before the purchase', async () => {
    await renderApp({ history: HISTORY });

    await requestWeek(5);

    expect(screen.getByText(/opens only once you’ve finished week 4/)).toBeVisible();
  });

  it('stays locked after the purchase', async () => {
    await renderApp({ history: HISTORY });
    await requestWeek(5);
    await completePurchase();

    await pressButton(/^Week 5/);

    expect(queryHeading('Week 5 isn’t open yet')).toBeOnTheScreen();
  });
});
