import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { useForegroundListener } from '../lib/hooks/useForegroundListener';
import { useSettingsStore } from '../state';
import { ListRow } from './ui';

/** In discreet mode, hides `children` behind a neutral row until it is tapped, on every visit. */
export function DiscreetContent({ title, children }: { title: string; children: ReactNode }) {
  const { settings } = useSettingsStore();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useForegroundListener(() => setIsRevealed(false));

  if (!settings.discreet || isRevealed) return children;
  return (
    <ListRow
      icon="eye-outline"
      title={title}
      subtitle="Tap to show"
      onPress={() => setIsRevealed(true)}
    />
  );
}
