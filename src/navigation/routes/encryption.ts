export type EncryptionRoutes = {
  Encryption: undefined;
  /** The caller has shown the no-recovery warning, or checked the current passphrase. */
  NewPassphrase: { action: 'enable' | 'change' };
};
