import { codedErrorSchema } from './nativeSchemas';

/** A `fault` is a defect in the app or the store set-up. The others occur in normal use. */
type StoreFailure = 'cancelled' | 'refused' | 'unreachable' | 'alreadyOwned' | 'fault';

/** StoreKit's codes are in camel case and Google Play's are in upper case. */
const FAILURES_BY_CODE: Record<string, StoreFailure> = {
  userCancelled: 'cancelled',
  USER_CANCELED: 'cancelled',

  purchaseNotAllowed: 'refused',
  ineligibleForOffer: 'refused',
  BILLING_UNAVAILABLE: 'refused',

  networkError: 'unreachable',
  systemError: 'unreachable',
  unknown: 'unreachable',
  SERVICE_UNAVAILABLE: 'unreachable',
  SERVICE_DISCONNECTED: 'unreachable',
  NETWORK_ERROR: 'unreachable',
  ERROR: 'unreachable',

  ITEM_ALREADY_OWNED: 'alreadyOwned',
};

export function classifyFailure(error: unknown): StoreFailure {
  if (!codedErrorSchema.is(error)) return 'fault';
  return FAILURES_BY_CODE[error.code] ?? 'fault';
}
