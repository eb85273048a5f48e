import { IconButton, ListRow } from '../../../components/ui';

interface ReminderRowProps {
  timeLabel: string;
  isBlocked: boolean;
  onRemove: () => void;
}

export function ReminderRow({ timeLabel, isBlocked, onRemove }: ReminderRowProps) {
  return (
    <ListRow
      // An accessible row would hide its button from screen readers.
      accessible={false}
      icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
      title={`Around ${timeLabel}`}
      subtitle={isBlocked ? 'Off' : 'Every day'}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove the ${timeLabel} reminder`}
          onPress={onRemove}
        />
      }
    />
  );
}
