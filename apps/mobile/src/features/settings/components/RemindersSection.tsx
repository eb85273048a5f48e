import {
  addReminderTime,
  MAX_REMINDER_COUNT,
  parseReminderTime,
  toReminderTime,
} from '@plinth/domain';
import { useState } from 'react';

import { Button, Card, ErrorMessage, ListRow, Section, Text } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useServices } from '../../../lib/services';
import { useSettingsStore } from '../../../state';
import { useNotificationPermission } from '../useNotificationPermission';
import { ReminderRow } from './ReminderRow';

const SUGGESTED_TIME = '09:00';

/** Uses a fixed day with no daylight saving change, on which every time of day exists. */
function toDate(time: string): Date {
  const { hour, minute } = parseReminderTime(time);
  return new Date(2026, 0, 15, hour, minute);
}

export function RemindersSection() {
  const { reminders, DateTimePicker } = useServices();
  const { settings, updateSettings } = useSettingsStore();
  const { permission, requestPermission } = useNotificationPermission();
  const { formatTime } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedTime, setPickedTime] = useState(SUGGESTED_TIME);
  const [duplicateTime, setDuplicateTime] = useState<string | null>(null);
  const times = settings.reminderTimes;
  const isBlocked = times.length > 0 && permission !== null && permission !== 'granted';
  const formatReminderTime = (time: string) => formatTime(toDate(time).getTime());

  const addition = useAsyncAction('reminders_failed', async (date: Date) => {
    const time = toReminderTime(date.getTime());
    setIsPickerOpen(false);
    setPickedTime(time);
    setDuplicateTime(times.includes(time) ? time : null);
    await requestPermission();
    await updateSettings({ reminderTimes: addReminderTime(times, time) });
  });
  const removal = useAsyncAction('storage_failed', (removedTime: string) =>
    updateSettings({ reminderTimes: times.filter((time) => time !== removedTime) }),
  );
  const systemSettings = useAsyncAction('reminders_failed', () => reminders.openSystemSettings());

  return (
    <Section title="Reminders">
      {times.map((time) => (
        <ReminderRow
          key={time}
          timeLabel={formatReminderTime(time)}
          isBlocked={isBlocked}
          onRemove={() => removal.run(time)}
        />
      ))}
      {isBlocked && (
        <Card>
          <Text>Reminders are off because your phone doesn’t allow notifications from Plinth.</Text>
          <Button label="Open phone settings" variant="secondary" onPress={systemSettings.run} />
        </Card>
      )}
      {times.length < MAX_REMINDER_COUNT && (
        <ListRow
          icon="add"
          title="Add a reminder"
          subtitle={`Up to ${MAX_REMINDER_COUNT} a day`}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {duplicateTime !== null && times.includes(duplicateTime) && (
        <ErrorMessage
          message={`You already have a reminder at ${formatReminderTime(duplicateTime)}.`}
        />
      )}
      {(addition.hasFailed || removal.hasFailed || systemSettings.hasFailed) && (
        <ErrorMessage message="That didn’t work, and your reminders are unchanged. Please try again." />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          initialValue={toDate(pickedTime)}
          onConfirm={addition.run}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
