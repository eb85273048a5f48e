export * from './catalog';
export * from './holdTarget';
export * from './programProgress';
export * from './programWeeks';
export * from './recommendation';
export * from './startGate';
export * from './template';
