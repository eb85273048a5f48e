export * from './report';
export * from './warningSigns';
