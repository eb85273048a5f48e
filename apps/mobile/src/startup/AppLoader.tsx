import Ionicons from '@expo/vector-icons/Ionicons';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { NewerDatabaseError } from '../lib/database/migrations';
import { useServices } from '../lib/services';
import { StoresContext } from '../state';
import { loadStores, type Stores } from '../state/loadStores';
import { ErrorScreen, type Failure } from './ErrorScreen';

const FONTS = { Oswald_500Medium, Poppins_400Regular, Poppins_600SemiBold, ...Ionicons.font };

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; stores: Stores }
  | { status: 'failed'; failure: Failure };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stores have loaded. */
export function AppLoader({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') {
      SplashScreen.hide();
      return;
    }
    Promise.all([loadStores(services), Font.loadAsync(FONTS)])
      .then(([stores]) => setState({ status: 'loaded', stores }))
      .catch((error: unknown) => {
        services.crashLogger.recordError('startup_failed', error);
        const failure = error instanceof NewerDatabaseError ? 'newerDatabase' : 'startup';
        setState({ status: 'failed', failure });
      });
  }, [services, state.status]);

  if (state.status === 'loading') return null;
  if (state.status === 'failed') {
    return <ErrorScreen failure={state.failure} onRetry={() => setState({ status: 'loading' })} />;
  }
  return <StoresContext value={state.stores}>{children}</StoresContext>;
}
