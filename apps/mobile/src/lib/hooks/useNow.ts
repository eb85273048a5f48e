import { MINUTE_MS } from '@plinth/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the current time, updated on focus, on foreground and at the start of each minute, which
 * includes midnight. A covered screen does not update, so it does no work during a session.
 */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function updateTime() {
        clearTimeout(timeoutId);
        setNow(Date.now());
        timeoutId = setTimeout(updateTime, MINUTE_MS - (Date.now() % MINUTE_MS));
      }

      updateTime();
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
