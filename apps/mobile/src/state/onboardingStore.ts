import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import { insertProfile, readProfile } from '../lib/database/repositories/profile';
import type { Services } from '../lib/services';

export const CUE_INTRODUCTION_FLAG = 'hasSeenCueIntroduction';

export interface OnboardingState {
  hasAcceptedDisclaimer: boolean;
  hasSeenCueIntroduction: boolean;
  acceptDisclaimer: () => Promise<void>;
  completeCueIntroduction: () => void;
}

export async function loadOnboardingStore(
  connection: Connection,
  { createId, flagStorage, crashLogger }: Services,
) {
  // A flag that cannot be read or written only repeats the introduction, so it blocks nothing.
  const recordFlagError = (error: unknown) => crashLogger.recordError('storage_failed', error);
  const cueFlag = await flagStorage.getItem(CUE_INTRODUCTION_FLAG).catch(recordFlagError);
  const profile = await readProfile(connection);

  return createStore<OnboardingState>((set) => ({
    hasAcceptedDisclaimer: profile !== null,
    hasSeenCueIntroduction: cueFlag === 'true',
    async acceptDisclaimer() {
      await insertProfile(connection, { id: createId(), disclaimerAcceptedAt: Date.now() });
      set({ hasAcceptedDisclaimer: true });
    },
    completeCueIntroduction() {
      set({ hasSeenCueIntroduction: true });
      flagStorage.setItem(CUE_INTRODUCTION_FLAG, 'true').catch(recordFlagError);
    },
  }));
}
