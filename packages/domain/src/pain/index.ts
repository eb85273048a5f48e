export * from './easeOff';
export * from './note';
export * from './thresholds';
export * from './urgentSigns';
