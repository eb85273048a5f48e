import { render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';

import type { FakeBillingOptions } from '../dev/billing.fake';
import { type Scenario, seedDatabase } from '../dev/seedDatabase';
import { App } from '../src/App';
import { advanceTime, installSystemEventFakes } from './system';
import { openTestDatabase, type TestDatabase } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';

export interface RenderAppOptions extends Scenario {
  database?: TestDatabase;
  /** Defaults to true when `history` is given. */
  hasSeenCueIntroduction?: boolean;
  /** The fake store. By default its account owns the cached `entitlement`. */
  billing?: FakeBillingOptions;
  /** Adjusts the fakes before the app launches. */
  configureServices?: (services: TestServices) => void;
  wrapper?: ComponentType<PropsWithChildren>;
}

export interface RenderedApp {
  database: TestDatabase;
  services: TestServices;
  /** Discards all in-memory state and launches again on the same database and fakes. */
  restartApp: () => Promise<void>;
}

/** Launches the whole app. With no options it is a fresh install. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { database = openTestDatabase(), hasSeenCueIntroduction = options.history !== undefined } =
    options;
  await seedDatabase(database, options);
  const billingOptions = { entitlement: options.entitlement, ...options.billing };
  const services = createTestServices({ database, hasSeenCueIntroduction, billingOptions });
  options.configureServices?.(services);
  installSystemEventFakes();

  async function launchApp() {
    render(<App services={services} />, { wrapper: options.wrapper });
    await advanceTime(0);
  }

  await launchApp();
  return {
    database,
    services,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
