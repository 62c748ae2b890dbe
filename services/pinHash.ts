import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const SALT_BYTES = 16;

export function hashPin(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
}

/** The async call, because the other can fall back to `Math.random`. */
export async function newSalt(): Promise<string> {
  const bytes = await getRandomBytesAsync(SALT_BYTES);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
