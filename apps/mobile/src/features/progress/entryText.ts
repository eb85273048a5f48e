import {
  getTemplate,
  type HistoryEntry,
  MAX_PAIN_SCORE,
  type PainLog,
  type Session,
} from '@plinth/domain';

import { formatDuration } from '../../lib/format/numbers';

export function getEntryTitle({ session }: HistoryEntry): string {
  return session ? getTemplate(session.templateId).name : 'Pain log';
}

export function describeSession({ status, practisedSeconds }: Session): string {
  return `${status === 'completed' ? 'Completed' : 'Partial'} · ${formatDuration(practisedSeconds)}`;
}

export function describePainLog({ pain, flags }: PainLog): string {
  return [`Pain ${pain} of ${MAX_PAIN_SCORE}`, ...flags].join(' · ');
}
