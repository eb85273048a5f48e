import type { FlagStorage } from '../src/lib/services';
import { CUE_INTRODUCTION_FLAG } from '../src/state/onboardingStore';

export function createFakeFlagStorage(hasSeenCueIntroduction: boolean): FlagStorage {
  const flags = new Map(hasSeenCueIntroduction ? [[CUE_INTRODUCTION_FLAG, 'true']] : []);
  return {
    getItem: async (key) => flags.get(key) ?? null,
    async setItem(key, value) {
      flags.set(key, value);
    },
    async removeItem(key) {
      flags.delete(key);
    },
  };
}
