import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorageGateway } from "../token-storage";

const TOKEN_KEY = "session-token";
const INSTALL_MARKER_KEY = "install-marker";

export const secureTokenStorage: TokenStorageGateway = {
  async readToken(): Promise<string | null> {
    // The iOS keychain outlives the app and AsyncStorage does not, so a token without the marker
    // belongs to an earlier installation.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKEN_KEY);
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY);
  },

  async writeToken(token: string): Promise<void> {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Readable when iOS launches the app on a locked phone, and left out of backups.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  },

  deleteToken(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
