export function SubscriptionNotice() {
  return null;
}
