import { canAccessFeature, type GatedFeature } from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { useEntitlementStore } from '../../state';

export function useFeatureGate(feature: GatedFeature, now: number) {
  const navigation = useNavigation();
  const { entitlement } = useEntitlementStore();
  return {
    canAccess: canAccessFeature(feature, entitlement, now),
    openPaywall: () => navigation.navigate('Paywall', { feature }),
  };
}
