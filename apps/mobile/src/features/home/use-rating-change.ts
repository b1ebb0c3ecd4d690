import type { Home } from "@remontada/api-client";
import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState } from "react";

interface RatingChange {
  isGain: boolean;
  /** Positive when the player has moved up the global ranking. */
  rankGain: number;
}

interface SeenRating {
  /** The response that Home last showed while it was focused. */
  seenHome: Home | undefined;
  /** Set from the moment that the rating changes on screen until the player leaves Home. */
  change: RatingChange | null;
}

/**
 * Defers a rating change until Home is focused, so that its animation is never missed.
 * The persisted cache supplies the previous rating of a change made while the app was closed.
 */
export function useRatingChange(home: Home | undefined): SeenRating {
  const isFocused = useIsFocused();
  const [seenHome, setSeenHome] = useState(home);
  const [change, setChange] = useState<RatingChange | null>(null);

  if (isFocused && home !== seenHome) {
    setSeenHome(home);
    if (home && seenHome && home.globalRating !== seenHome.globalRating) {
      setChange({
        isGain: home.globalRating > seenHome.globalRating,
        rankGain: home.rank !== null && seenHome.rank !== null ? seenHome.rank - home.rank : 0,
      });
    }
  }
  useFocusEffect(useCallback(() => () => setChange(null), []));

  return { seenHome, change };
}
