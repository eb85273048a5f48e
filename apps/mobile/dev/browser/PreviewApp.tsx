import { App } from '../../src/App';
import { createFakeBilling } from '../billing.fake';
import { createScenario } from '../scenarios';
import { createScenarioStorage } from '../scenarioStorage';
import { browserServices } from './browserServices';

// For example: http://localhost:8081/?scenario=week2Earned&latencyMs=2000&hasUsedTrial=true
const query = new URLSearchParams(window.location.search);
const scenario = createScenario(query.get('scenario') ?? 'newUser', Date.now());

// `storeScenario` gives the store account the subscription of another scenario.
const storeScenarioName = query.get('storeScenario');
const { entitlement } = storeScenarioName
  ? createScenario(storeScenarioName, Date.now())
  : scenario;
const billing = createFakeBilling({ entitlement });
query.forEach((value, name) => {
  if (name in billing.switches) billing.updateSwitches({ [name]: JSON.parse(value) as unknown });
});

const services = { ...browserServices, ...createScenarioStorage(scenario), billing };

export function PreviewApp() {
  return <App services={services} />;
}
