import { colors, motion } from '@plinth/tokens';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LessonScreen } from '../features/lessons/LessonScreen';
import { DisclaimerScreen } from '../features/onboarding/DisclaimerScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { PainCheckScreen } from '../features/pain/PainCheckScreen';
import { PlayerScreen } from '../features/player/PlayerScreen';
import { PracticeScreen } from '../features/player/PracticeScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { ScreeningScreen } from '../features/screening/ScreeningScreen';
import { CuesScreen } from '../features/settings/CuesScreen';
import { DeleteDataScreen } from '../features/settings/DeleteDataScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { PaywallScreen } from '../features/subscription/PaywallScreen';
import { PrivacyScreen } from '../features/subscription/PrivacyScreen';
import { TermsScreen } from '../features/subscription/TermsScreen';
import { useHistoryStore, useOnboardingStore, usePendingCheckStore } from '../state';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootNavigator() {
  const { hasAcceptedDisclaimer } = useOnboardingStore();
  const hasScreening = useHistoryStore().history.screenings.length > 0;
  const { pendingCheck } = usePendingCheckStore();
  const checkRoute = { name: 'PainCheck', params: { ...pendingCheck, hasStoppedForPain: true } };
  const initialState = pendingCheck ? { routes: [{ name: 'Tabs' }, checkRoute] } : undefined;

  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!hasAcceptedDisclaimer && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {hasAcceptedDisclaimer && !hasScreening && (
          <Stack.Screen name="Screening" component={ScreeningScreen} />
        )}
        {hasAcceptedDisclaimer && hasScreening && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group
              screenOptions={{
                gestureEnabled: false,
                animation: 'fade',
                animationDuration: motion.fadeMs,
              }}
            >
              <Stack.Screen name="Player" component={PlayerScreen} />
              <Stack.Screen name="Practice" component={PracticeScreen} />
              <Stack.Screen name="PainCheck" component={PainCheckScreen} />
              <Stack.Screen name="Retake" component={ScreeningScreen} />
            </Stack.Group>
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Cues" component={CuesScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
