import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import type { TokenStorageGateway } from "../gateways";
import type { Session } from "./session";

const ACCOUNT_KEY = "account";

/** The non-secret part of a session, which lets the app start without a request. */
const accountSchema = z.object({ playerId: z.string(), isProfileComplete: z.boolean() });

export async function readSession(tokenStorage: TokenStorageGateway): Promise<Session | null> {
  const [token, account] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  if (token === null || account === null) {
    return null;
  }
  return { token, ...accountSchema.parse(JSON.parse(account)) };
}

export async function writeSession(
  tokenStorage: TokenStorageGateway,
  session: Session | null,
): Promise<void> {
  if (session === null) {
    await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
    return;
  }
  const { token, ...account } = session;
  await tokenStorage.writeToken(token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}
