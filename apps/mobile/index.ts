import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { excludeDatabaseFromBackup } from './src/lib/device/backupExclusion';
import { storeBilling } from './src/lib/device/billing';
import { createCallState } from './src/lib/device/callState';
import { startCrashReporting } from './src/lib/device/crashReporting';
import { expoServices } from './src/lib/device/expoServices';
import type { Services } from './src/lib/services';

const crashLogger = startCrashReporting();

const services: Services = {
  ...expoServices,
  billing: storeBilling,
  callState: createCallState(crashLogger),
  crashLogger,
};

excludeDatabaseFromBackup().catch((error: unknown) =>
  crashLogger.recordError('storage_failed', error),
);

registerRootComponent(() => createElement(App, { services }));
