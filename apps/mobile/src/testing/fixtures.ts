import type { ClubSummary, OwnPlayer, PlayerSummary } from "@remontada/api-client";

import type { Page } from "../api/query-types";

/** The id of the player that `renderApp` signs in. */
export const VIEWER_ID = "lucia";

export function buildOwnPlayer(overrides: Partial<OwnPlayer> = {}): OwnPlayer {
  return {
    id: VIEWER_ID,
    displayName: "Lucía Ortega",
    isProfileComplete: true,
    photoUrl: null,
    level: 3.5,
    hand: "right",
    style: "backhand",
    homeClub: null,
    globalRating: 1200,
    locale: "en",
    timeZone: "Europe/Madrid",
    email: "lucia@example.com",
    reminderMinutes: 60,
    notificationsEnabled: true,
    emailEnabled: true,
    ...overrides,
  };
}

function buildPlayerSummary(id: string, displayName: string): PlayerSummary {
  return { id, displayName, photoUrl: null, kind: "account" };
}

export const LUCIA = buildPlayerSummary(VIEWER_ID, "Lucía Ortega");
export const MARCO = buildPlayerSummary("marco", "Marco Peña");
export const SARA = buildPlayerSummary("sara", "Sara Núñez");
export const DIEGO = buildPlayerSummary("diego", "Diego Ríos");

export const CLUB: ClubSummary = {
  id: "padel-norte",
  name: "Pádel Norte",
  city: "Madrid",
  country: "ES",
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}
