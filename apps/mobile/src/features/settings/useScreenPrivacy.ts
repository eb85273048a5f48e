import { useEffect } from 'react';

import { useServices } from '../../lib/services';
import { useSettingsStore } from '../../state';

/** Hides the app's content in the app switcher while discreet mode is on. */
export function useScreenPrivacy(): void {
  const { screenPrivacy, crashLogger } = useServices();
  const { discreet } = useSettingsStore().settings;
  useEffect(() => {
    screenPrivacy
      .setProtection(discreet)
      .catch((error: unknown) => crashLogger.recordError('screen_privacy_failed', error));
  }, [crashLogger, discreet, screenPrivacy]);
}
