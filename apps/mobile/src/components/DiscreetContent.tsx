import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { useForegroundListener } from '../lib/hooks/useAppStateListener';
import { useSettingsStore } from '../state';
import { ListRow } from './ui';

interface DiscreetContentProps {
  title: string;
  /** Shows `children` without a tap, because the user cannot continue without them. */
  isRequired?: boolean;
  children: ReactNode;
}

/** In discreet mode, hides `children` behind a neutral row until it is tapped, on every visit. */
export function DiscreetContent({ title, isRequired = false, children }: DiscreetContentProps) {
  const { settings } = useSettingsStore();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useForegroundListener(() => setIsRevealed(false));

  if (!settings.discreet || isRevealed || isRequired) return children;
  return (
    <ListRow
      icon="eye-outline"
      title={title}
      subtitle="Tap to show"
      onPress={() => setIsRevealed(true)}
    />
  );
}
