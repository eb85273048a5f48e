import { App } from '../../src/App';
import { createFakeBilling } from '../billing.fake';
import { createScenario } from '../scenarios';
import { createScenarioStorage } from '../scenarioStorage';
import { browserServices } from './browserServices';

// For example: http://localhost:8081/?scenario=easingOff
const query = new URLSearchParams(window.location.search);
const scenario = createScenario(query.get('scenario') ?? 'newUser', Date.now());

const services = {
  ...browserServices,
  ...createScenarioStorage(scenario),
  billing: createFakeBilling({ entitlement: scenario.entitlement }),
};

export function PreviewApp() {
  return <App services={services} />;
}
