import * as SecureStore from "expo-secure-store";

const KEY = "shelf.token";

// Readable when iOS launches the app behind the lock screen, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): string | null {
  try {
    return SecureStore.getItem(KEY, OPTIONS);
  } catch {
    // Android cannot decrypt it once its key store has been reset; signing in again mends that.
    return null;
  }
}

export function saveToken(token: string): void {
  SecureStore.setItem(KEY, token, OPTIONS);
}

export async function deleteToken(): Promise<void> {
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
}
