export interface CryptoProvider {
  createUuid(): string;
  /** Returns the SHA-256 of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
