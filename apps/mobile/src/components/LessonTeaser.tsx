export function LessonTeaser() {
  return null;
}
