import type { GatedFeature, SessionTemplate } from '@plinth/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Program: undefined;
  Progress: undefined;
  Lessons: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Screening: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Retake: undefined;
  Player: { templateId: string; weekIndex: number };
  /** Runs a lesson's `template` on the player and saves nothing. */
  Practice: { template: SessionTemplate };
  /** The post-session check, or a standalone pain log when `sessionId` is null. */
  PainCheck: { sessionId: string | null; hasStoppedForPain?: boolean };
  Lesson: { lessonId: string };
  /** `feature` is what the user asked for; it is absent when the paywall opens from Settings. */
  Paywall: { feature?: GatedFeature };
  Terms: undefined;
  Privacy: undefined;
  Report: undefined;
  Settings: undefined;
  Cues: undefined;
  Disclaimer: undefined;
  DeleteData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` throughout the app.
    interface RootParamList extends RootStackParamList {}
  }
}
