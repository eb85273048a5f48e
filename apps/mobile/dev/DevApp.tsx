import { App } from '../src/App';
import { expoServices } from '../src/lib/device/expoServices';
import { createFakeBilling } from './billing.fake';
import { nativeModuleStandIns } from './nativeModuleStandIns';

const services = { ...expoServices, ...nativeModuleStandIns, billing: createFakeBilling() };

export function DevApp() {
  return <App services={services} />;
}
