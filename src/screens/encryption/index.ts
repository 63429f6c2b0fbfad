import type { ScreenComponents } from '@/navigation/routes';
import type { EncryptionRoutes } from '@/navigation/routes/encryption';

import { EncryptionScreen } from './EncryptionScreen';
import { NewPassphraseScreen } from './NewPassphraseScreen';

export const encryptionScreens: ScreenComponents<EncryptionRoutes> = {
  Encryption: EncryptionScreen,
  NewPassphrase: NewPassphraseScreen,
};
