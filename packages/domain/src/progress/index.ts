export * from './dailyHolds';
export * from './historyEntries';
export * from './weeklyStats';
