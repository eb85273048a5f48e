export * from './cues';
export * from './playerReducer';
export * from './playerState';
export * from './sessionRecord';
