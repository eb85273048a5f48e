import { getTemplate, type Session, type TodayOverview } from '@plinth/domain';

import { ListRow } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';

const STATUS_ROWS = {
  completed: { icon: 'checkmark', label: 'Done' },
  partial: { icon: 'contrast-outline', label: 'Partly done' },
} as const satisfies Record<Session['status'], object>;

interface TodaySessionsProps {
  overview: TodayOverview;
  isDiscreet: boolean;
}

export function TodaySessions({ overview, isDiscreet }: TodaySessionsProps) {
  const { practisedSessions, remainingTemplates } = overview;
  const { formatTime } = useDateFormatter();
  const rows = [
    ...practisedSessions.map(({ templateId, status, startedAt }) => ({
      icon: STATUS_ROWS[status].icon,
      name: getTemplate(templateId).name,
      subtitle: `${STATUS_ROWS[status].label} at ${formatTime(startedAt)}`,
    })),
    ...remainingTemplates.map(({ name }) => ({
      icon: 'ellipse-outline' as const,
      name,
      subtitle: 'Still to do',
    })),
  ];

  return rows.map(({ icon, name, subtitle }, index) => (
    <ListRow
      key={index}
      icon={icon}
      title={isDiscreet ? `Session ${index + 1}` : name}
      subtitle={subtitle}
    />
  ));
}
