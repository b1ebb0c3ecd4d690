import { Stack, useFocusEffect, useRouter, useUnstableGlobalHref } from "expo-router";
import type { Href, NativeStackNavigationOptions } from "expo-router";
import { type ReactElement, useCallback, useEffect, useState } from "react";

import { setPendingHref, useSessionStore } from "../stores/session";
import { AccountProvider } from "./account-provider";
import { AccountServices } from "./account-services";

const FORM_ROUTES = new Set([
  "leagues/create",
  "leagues/join",
  "matches/log",
  "matches/schedule",
  "profile/edit",
]);

function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  // A form is a card that slides up: a native modal would cover the root's toasts on iOS.
  return FORM_ROUTES.has(route.name)
    ? { headerShown: false, animation: "slide_from_bottom", gestureEnabled: false }
    : { headerShown: false };
}

function SignInRedirect({ isDeepLink }: { isDeepLink: boolean }): null {
  const router = useRouter();
  const [href] = useState(useUnstableGlobalHref());

  useFocusEffect(
    useCallback(() => {
      if (isDeepLink && href !== "/") {
        setPendingHref(href);
      }
      // A link that arrives on Sign in returns to that screen instead of stacking a second one.
      router.dismissTo("/sign-in");
    }, [href, isDeepLink, router]),
  );

  return null;
}

/** Opens the deep link that preceded sign-in, above Home. */
function PendingLinkOpener(): null {
  const router = useRouter();
  const pendingHref = useSessionStore((state) => state.pendingHref);

  useEffect(() => {
    if (pendingHref !== null) {
      setPendingHref(null);
      // The router produced this href, but types it as a plain string.
      router.navigate(pendingHref as Href);
    }
  }, [pendingHref, router]);

  return null;
}

/** Guards every route that needs an account with a complete profile. */
export function SignedInLayout(): ReactElement {
  const playerId = useSessionStore(({ session }) =>
    session?.isProfileComplete ? session.playerId : null,
  );
  // After a sign-out the current route is the previous player's, and is not reopened.
  const [isDeepLink] = useState(playerId === null);

  if (playerId === null) {
    return <SignInRedirect isDeepLink={isDeepLink} />;
  }
  return (
    <AccountProvider key={playerId} playerId={playerId}>
      <Stack screenOptions={getScreenOptions} />
      <PendingLinkOpener />
      <AccountServices />
    </AccountProvider>
  );
}
