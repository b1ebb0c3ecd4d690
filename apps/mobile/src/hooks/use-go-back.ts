import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns a function that closes the screen. A screen with nothing beneath it opens Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace("/")), [router]);
}
