import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Stores } from './loadStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called below StoresContext');
  return stores;
}

export const useOnboardingStore = () => useStore(useStores().onboarding);
export const useHistoryStore = () => useStore(useStores().history);
export const useSettingsStore = () => useStore(useStores().settings);
export const useLessonStore = () => useStore(useStores().lessons);
export const useEntitlementStore = () => useStore(useStores().entitlement);
export const usePendingCheckStore = () => useStore(useStores().pendingCheck);
