import { buildHistory, buildSessions } from '@plinth/domain/test';

import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
import { pressButton } from './user';

/** Launches as a free user who has earned week 2, and opens the paywall from Home. */
export async function renderPaywall(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    history: buildHistory({ sessions: buildSessions(8) }),
    ...options,
  });
  await pressButton(/^You’ve earned week 2/);
  return app;
}
