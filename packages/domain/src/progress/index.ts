export * from './weeklyStats';
