import { QueryClientProvider } from "@tanstack/react-query";
import { Redirect, Stack } from "expo-router";
import { type ReactElement, useState } from "react";

import { createQueryClient } from "../api/query-client";
import { useSessionStore } from "../stores/session";

/** Shows Sign in, then Profile setup, then Home. */
export function AuthLayout(): ReactElement {
  const session = useSessionStore((state) => state.session);
  const [queryClient] = useState(createQueryClient);

  if (session?.isProfileComplete) {
    return <Redirect href="/" />;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}
