export type PaywallReason =
  'persona' | 'messageLimit' | 'messageLength' | 'interpretationLimit' | 'narrative' | 'settings';

export type SubscriptionRoutes = {
  Paywall: { reason: PaywallReason };
};
