export type EncryptionRoutes = {
  Encryption: undefined;
};
