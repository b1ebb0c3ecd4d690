import type { LeagueSummary } from "@remontada/api-client";

export function isViewerAdmin(league: LeagueSummary): boolean {
  return league.viewerRole === "admin";
}

export function isViewerMember(league: LeagueSummary): boolean {
  return league.viewerRole === "admin" || league.viewerRole === "member";
}
