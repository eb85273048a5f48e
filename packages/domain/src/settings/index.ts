export * from './defaults';
export * from './reminderTimes';
