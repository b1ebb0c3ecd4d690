import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState } from "react";

/**
 * True from the moment that the viewer's rank changes to 1 until they leave the screen.
 * Cached standings supply the previous rank, so a climb while the app was closed counts too.
 * `viewerRank` is undefined while it is unknown, and null while the viewer is unranked.
 */
export function useFirstRankReached(viewerRank: number | null | undefined): boolean {
  const isFocused = useIsFocused();
  const [previousRank, setPreviousRank] = useState(viewerRank);
  const [isReached, setIsReached] = useState(false);

  if (viewerRank !== previousRank) {
    setPreviousRank(viewerRank);
    setIsReached(viewerRank === 1 && previousRank !== undefined);
  }
  useFocusEffect(useCallback(() => () => setIsReached(false), []));

  return isReached && isFocused;
}
