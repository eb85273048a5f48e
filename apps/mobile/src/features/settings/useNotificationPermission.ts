import { useEffect, useEffectEvent, useState } from 'react';

import { useForegroundListener } from '../../lib/hooks/useAppStateListener';
import { useServices } from '../../lib/services';
import type { NotificationPermission } from '../../lib/services/reminders';

/** `permission` is null until it has been read. It is read again on each foreground. */
export function useNotificationPermission() {
  const { reminders, crashLogger } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  function readPermission() {
    reminders
      .getPermission()
      .then(setPermission)
      .catch((error: unknown) => crashLogger.recordError('reminders_failed', error));
  }

  const handleMount = useEffectEvent(readPermission);
  useEffect(() => {
    handleMount();
  }, []);
  useForegroundListener(readPermission);

  return {
    permission,
    requestPermission: async () => setPermission(await reminders.requestPermission()),
  };
}
