import type { IdentityGateway } from "@remontada/mobile/src/gateways";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

interface TestLoginState {
  /** Set while the picker is open. A null `accountName` cancels the sign-in. */
  selectAccount: ((accountName: string | null) => void) | null;
}

export const useTestLoginStore = create<TestLoginState>()(() => ({ selectAccount: null }));

/** Opens the picker instead of a provider. The dev server maps the ID token `dev:<name>` to one player. */
export const testLoginIdentity: IdentityGateway = {
  async signIn(provider) {
    const accountName = await new Promise<string | null>((selectAccount) =>
      useTestLoginStore.setState({ selectAccount }),
    );
    useTestLoginStore.setState({ selectAccount: null });
    return accountName === null
      ? null
      : { provider, idToken: `dev:${accountName}`, nonce: randomUUID() };
  },
};
