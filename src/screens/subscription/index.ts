import type { ScreenComponents } from '@/navigation/routes';
import type { SubscriptionRoutes } from '@/navigation/routes/subscription';

export const subscriptionScreens: Partial<ScreenComponents<SubscriptionRoutes>> = {};
