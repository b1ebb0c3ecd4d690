import type { ClubSummary } from "@remontada/api-client";

/** "Pádel Norte · Madrid" */
export function formatClub(club: ClubSummary): string {
  return `${club.name} · ${club.city}`;
}
