import { setApiConnection } from "@remontada/api-client";
import { useEffect, useState } from "react";

import { deletePersistedCache } from "../api/query-persistence";
import type { Gateways } from "../gateways";
import { i18n } from "../i18n";
import { usePreferencesStore } from "../stores/preferences";
import { endSession, getSession, useSessionStore } from "../stores/session";
import { readSession, writeSession } from "../stores/session-storage";

async function restoreStores({ tokenStorage, crashReporter }: Gateways): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  await i18n.changeLanguage(usePreferencesStore.getState().language);

  const session = await readSession(tokenStorage);
  useSessionStore.setState({ session });
  crashReporter.setPlayerId(session?.playerId ?? null);
}

/** Returns the unsubscribe function. */
function subscribeToSession({ tokenStorage, crashReporter }: Gateways): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session === previousSession) {
      return;
    }
    crashReporter.setPlayerId(session?.playerId ?? null);
    writeSession(tokenStorage, session).catch(crashReporter.reportError);
    if (session === null && previousSession !== null) {
      deletePersistedCache(previousSession.playerId).catch(crashReporter.reportError);
    }
  });
}

/** Restores the preferences and the session, then saves their changes. Returns whether they have loaded. */
export function useRestoredState(apiUrl: string, gateways: Gateways): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiConnection({
      baseUrl: apiUrl,
      getSessionToken: () => getSession()?.token ?? null,
      getLocale: () => usePreferencesStore.getState().language,
      onUnauthorized: endSession,
    });
    // Unreadable storage starts the app signed out instead of leaving it on the splash screen.
    void restoreStores(gateways)
      .catch(gateways.crashReporter.reportError)
      .then(() => setIsRestored(true));
  }, [apiUrl, gateways]);

  useEffect(() => (isRestored ? subscribeToSession(gateways) : undefined), [isRestored, gateways]);

  useEffect(
    () => usePreferencesStore.subscribe(({ language }) => void i18n.changeLanguage(language)),
    [],
  );

  return isRestored;
}
