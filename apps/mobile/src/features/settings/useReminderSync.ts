import { useEffect, useEffectEvent, useState } from 'react';

import { useForegroundListener } from '../../lib/hooks/useAppStateListener';
import { useServices } from '../../lib/services';
import { createTaskQueue } from '../../lib/taskQueue';
import { useSettingsStore } from '../../state';

// The text is fixed when it is scheduled, so it must also suit a user who later has to ease off.
const REMINDER_MESSAGE = 'Time for your pelvic floor session';
const DISCREET_REMINDER_MESSAGE = 'Time for your routine';

/**
 * Keeps the system's schedule equal to the settings. It also runs on foreground, because the
 * permission or the time zone may have changed.
 */
export function useReminderSync(): void {
  const { reminders, crashLogger } = useServices();
  const { reminderTimes, discreet } = useSettingsStore().settings;
  const [enqueueTask] = useState(createTaskQueue);

  function syncSchedule() {
    enqueueTask(async () => {
      const isGranted = (await reminders.getPermission()) === 'granted';
      const message = discreet ? DISCREET_REMINDER_MESSAGE : REMINDER_MESSAGE;
      await reminders.replaceSchedule(isGranted ? reminderTimes : [], message);
    }).catch((error: unknown) => crashLogger.recordError('reminders_failed', error));
  }

  const handleSettingsChange = useEffectEvent(syncSchedule);
  useEffect(() => {
    handleSettingsChange();
  }, [reminderTimes, discreet]);
  useForegroundListener(syncSchedule);
}
