import { createSession } from "@remontada/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";

import { type IdentityProvider, useGateways } from "../../gateways";
import { usePreferencesStore } from "../../stores/preferences";
import { startSession } from "../../stores/session";

export function useSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { identity } = useGateways();
  const locale = usePreferencesStore((state) => state.language);

  async function signIn(provider: IdentityProvider): Promise<void> {
    const credential = await identity.signIn(provider);
    if (credential === null) {
      return;
    }
    const { data } = await createSession({
      body: { ...credential, locale, timeZone: getCalendars()[0].timeZone },
    });
    startSession({
      token: data.token,
      playerId: data.player.id,
      isProfileComplete: data.player.isProfileComplete,
    });
  }

  return useMutation({ mutationFn: signIn });
}
