import type { ScreeningAnswers } from '@plinth/domain';

import { QUESTION_PAGES } from './questions';

/** An undefined value is an unanswered question. */
export type AnswerDraft = Partial<ScreeningAnswers>;

/** Returns the index of the first unanswered page, or the page count if every page is answered. */
export function countAnsweredPages(draft: AnswerDraft): number {
  const unansweredIndex = QUESTION_PAGES.findIndex((page) =>
    page.answerKeys.some((key) => draft[key] === undefined),
  );
  return unansweredIndex === -1 ? QUESTION_PAGES.length : unansweredIndex;
}

export function isDraftComplete(draft: AnswerDraft): draft is ScreeningAnswers {
  return countAnsweredPages(draft) === QUESTION_PAGES.length;
}
