import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Resolves to the SHA-256 of the UTF-8 bytes of `text`, in lower-case hexadecimal. */
export function hashText(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
