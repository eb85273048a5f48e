import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` on each change of the app's state, with whether the app is now active. */
export function useAppStateListener(listener: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleChange(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useForegroundListener(listener: () => void): void {
  useAppStateListener((isActive) => {
    if (isActive) listener();
  });
}
