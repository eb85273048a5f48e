import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers when it first appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
