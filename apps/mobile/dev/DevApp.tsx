import { useState } from 'react';

import { App } from '../src/App';
import { expoServices } from '../src/lib/device/expoServices';
import { createFakeBilling } from './billing.fake';
import { DevMenu } from './DevMenu';
import { nativeModuleStandIns } from './nativeModuleStandIns';
import { createScenario } from './scenarios';
import { createScenarioStorage } from './scenarioStorage';

/** A null `scenarioName` uses the device's own database. */
function createLaunch(scenarioName: string | null) {
  const launchedAt = Date.now();
  const scenario = scenarioName === null ? null : createScenario(scenarioName, launchedAt);
  const services = {
    ...expoServices,
    ...nativeModuleStandIns,
    ...(scenario && createScenarioStorage(scenario)),
    billing: createFakeBilling({ entitlement: scenario?.entitlement }),
  };
  return { launchedAt, scenarioName, services };
}

export function DevApp() {
  const [{ launchedAt, scenarioName, services }, setLaunch] = useState(() => createLaunch(null));
  return (
    <>
      <App key={launchedAt} services={services} />
      <DevMenu
        billing={services.billing}
        scenarioName={scenarioName}
        onSelectScenario={(name) => setLaunch(createLaunch(name))}
      />
    </>
  );
}
