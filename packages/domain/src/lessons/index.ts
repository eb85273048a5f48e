export * from './catalog';
export * from './lesson';
export * from './lessonContent';
export * from './readingList';
export { getReadingMinutes } from './readingTime';
