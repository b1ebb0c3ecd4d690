import { randomUUID } from "node:crypto";

import { createSession, updateOwnProfile } from "../../packages/api-client/src/generated";
import { type Client, createClient } from "../../packages/api-client/src/generated/client";
import { API_URL } from "./environment";

export interface Account {
  id: string;
  name: string;
  token: string;
  isProfileComplete: boolean;
  /** Pass it to a generated request function to call the API as this player. */
  client: Client;
}

/** Signs in through the dev server's fake identity gateway. A demo player's login is their name. */
export async function signIn(login: string): Promise<Account> {
  const { data } = await createSession({
    client: createClient({ baseURL: API_URL, throwOnError: true }),
    body: { provider: "google", idToken: `dev:${login}`, nonce: randomUUID() },
  });
  return {
    id: data.player.id,
    name: data.player.displayName ?? "",
    token: data.token,
    isProfileComplete: data.player.isProfileComplete,
    client: createClient({
      baseURL: API_URL,
      throwOnError: true,
      headers: { Authorization: `Bearer ${data.token}` },
    }),
  };
}

/** Creates a new account with a complete profile. Two calls with one `name` give two players. */
export async function createPlayer(name: string): Promise<Account> {
  const account = await signIn(randomUUID());
  await updateOwnProfile({
    client: account.client,
    body: { displayName: name, level: 3.5, hand: "right", style: "drive" },
  });
  return { ...account, name, isProfileComplete: true };
}
