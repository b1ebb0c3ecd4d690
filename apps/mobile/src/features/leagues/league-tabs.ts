import type { LeagueSummary } from "@remontada/api-client";

import { isViewerMember } from "./league-roles";

const LEAGUE_TABS = ["standings", "schedule", "matches", "members"] as const;

export type LeagueTab = (typeof LEAGUE_TABS)[number];

/** A public league's schedule is for its members only. */
export function getVisibleTabs(league: LeagueSummary): LeagueTab[] {
  return LEAGUE_TABS.filter((tab) => tab !== "schedule" || isViewerMember(league));
}
