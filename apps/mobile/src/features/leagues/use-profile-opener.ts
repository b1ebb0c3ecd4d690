import type { PlayerSummary } from "@remontada/api-client";
import { useRouter } from "expo-router";

/** Returns a function that opens the player's profile. Guests and former players have none. */
export function useProfileOpener(player: PlayerSummary): (() => void) | undefined {
  const router = useRouter();
  return player.kind === "account" ? () => router.push(`/players/${player.id}`) : undefined;
}
