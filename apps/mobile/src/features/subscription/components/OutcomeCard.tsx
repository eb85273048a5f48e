import type { ReactNode } from 'react';

import { Card, CardHeading, type IconName, type Surface, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../lib/hooks/useAnnouncement';

interface OutcomeCardProps {
  icon: IconName;
  title: string;
  message: string;
  surface?: Surface;
  children?: ReactNode;
}

/** Shows a response from the store, and announces its `title` to screen readers. */
export function OutcomeCard({ icon, title, message, surface, children }: OutcomeCardProps) {
  useAnnouncement(title);
  return (
    <Card surface={surface}>
      <CardHeading icon={icon} title={title} />
      <Text>{message}</Text>
      {children}
    </Card>
  );
}
