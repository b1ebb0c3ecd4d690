import type { MatchView } from "@remontada/api-client";
import { useTranslation } from "react-i18next";

import { getShortName, joinNames } from "../../format/names";
import { useCurrentTime } from "../../hooks/use-current-time";
import { useFormatters } from "../../hooks/use-formatters";
import { findPlayerSide, getOppositeSide, getTeam } from "./match-teams";

interface MatchCaptions {
  /** The league's name, or "Friendly". */
  contextName: string;
  /** "Auto-confirms in 2 days", while the match is pending. */
  deadline: string | null;
  /** "Waiting for Sara or Diego", while the match is pending on players other than the viewer. */
  waitingFor: string | null;
}

export function useMatchCaptions(match: MatchView): MatchCaptions {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useCurrentTime();
  const contextName =
    match.league?.name ?? t(match.kind === "friendly" ? "common.friendly" : "matches.leagueMatch");
  if (match.status !== "pending" || match.autoConfirmsAt === null) {
    return { contextName, deadline: null, waitingFor: null };
  }

  // The job runs each minute, and a cached match can be older than its deadline.
  const isDue = Date.parse(match.autoConfirmsAt) - now.getTime() < 60_000;
  const confirmerNames = getTeam(
    match,
    getOppositeSide(findPlayerSide(match, match.loggedBy?.id) ?? "A"),
  )
    .filter((player) => player.kind === "account")
    .map(getShortName);
  const isWaiting = confirmerNames.length > 0 && !match.actions.includes("confirm");
  return {
    contextName,
    deadline: isDue
      ? t("matches.autoConfirmsSoon")
      : t("matches.autoConfirms", { time: formatRelativeTime(match.autoConfirmsAt) }),
    waitingFor: isWaiting
      ? t("matches.waitingFor", { names: joinNames(t, confirmerNames, "or") })
      : null,
  };
}
