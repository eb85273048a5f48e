import type { PlanId } from '@plinth/domain';
import { Platform } from 'react-native';

export const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';
export const STORE_ACCOUNT_NAME = Platform.OS === 'ios' ? 'Apple Account' : 'Google Account';

export const PLAN_LABELS: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };
