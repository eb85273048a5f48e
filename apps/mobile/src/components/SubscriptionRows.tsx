export function SubscriptionRows() {
  return null;
}
