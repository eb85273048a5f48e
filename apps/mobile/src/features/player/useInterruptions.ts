import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useAppStateListener } from '../../lib/hooks/useAppStateListener';
import { useServices } from '../../lib/services';
import type { PlayerRunner } from './playerRunner';

/** Reports backgrounding, loss of focus and phone calls to the player. */
export function useInterruptions({ dispatchEvent }: PlayerRunner): void {
  const { callState } = useServices();

  useAppStateListener((isActive) => dispatchEvent(isActive ? 'return' : 'leave'));

  useEffect(() => {
    const subscriptions = [callState.addCallListener(() => dispatchEvent('leave'))];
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
