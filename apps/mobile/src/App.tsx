import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { type Services, ServicesContext } from './lib/services';
import { RootNavigator } from './navigation/RootNavigator';
import { AppEffects } from './startup/AppEffects';
import { AppLoader } from './startup/AppLoader';
import { ErrorScreen } from './startup/ErrorScreen';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style="light" />
          <AppLoader>
            <ErrorBoundary
              onError={(error) => services.crashLogger.recordError('render_failed', error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen failure="render" onRetry={resetErrorBoundary} />
              )}
            >
              <AppEffects />
              <RootNavigator />
            </ErrorBoundary>
          </AppLoader>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
