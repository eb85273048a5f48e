import { Platform } from 'react-native';

/** VoiceOver has no trait for the tab role, and would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
