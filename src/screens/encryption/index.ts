import type { ScreenComponents } from '@/navigation/routes';
import type { EncryptionRoutes } from '@/navigation/routes/encryption';

export const encryptionScreens: Partial<ScreenComponents<EncryptionRoutes>> = {};
