import type { ScreenComponents } from '@/navigation/routes';
import type { SubscriptionRoutes } from '@/navigation/routes/subscription';

import { PaywallScreen } from './PaywallScreen';

export const subscriptionScreens: ScreenComponents<SubscriptionRoutes> = { Paywall: PaywallScreen };
