import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useServices } from '../../lib/services';
import type { PlayerRunner } from './playerRunner';

/** Reports backgrounding, loss of focus and phone calls to the player. */
export function useInterruptions({ dispatchEvent }: PlayerRunner): void {
  const { callState } = useServices();

  useEffect(() => {
    const subscriptions = [
      callState.addCallListener(() => dispatchEvent('leave')),
      AppState.addEventListener('change', (appState) =>
        dispatchEvent(appState === 'active' ? 'return' : 'leave'),
      ),
    ];
    // Only Android has focus events; iOS reports a loss of focus as the `inactive` state.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => dispatchEvent('leave')),
        AppState.addEventListener('focus', () => dispatchEvent('return')),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [callState, dispatchEvent]);
}
