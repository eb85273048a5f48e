import type { LocalDate, Session } from '@plinth/domain';

import { Header } from '../../../components/ui';
import { formatDuration } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';

export function CheckHeader({ session, today }: { session: Session; today: LocalDate }) {
  const { formatWeekdayDate } = useDateFormatter();
  const subject = session.status === 'partial' ? 'Partial session' : 'Session';
  const qualifier =
    session.localDate === today ? 'saved' : `on ${formatWeekdayDate(session.localDate)}`;
  return (
    <Header
      eyebrow={`${subject} ${qualifier} · ${formatDuration(session.practisedSeconds)}`}
      title="How was it?"
    />
  );
}
