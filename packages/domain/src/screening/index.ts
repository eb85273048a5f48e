export * from './clearance';
export * from './timeSinceSurgery';
export * from './track';
