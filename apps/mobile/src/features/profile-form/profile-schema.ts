import type { ClubSummary, OwnPlayer } from "@remontada/api-client";
import { z } from "zod";

import { formatLevel } from "../../format/levels";
import { createNameSchema } from "../../format/name-schema";
import type { PickedFile } from "../../gateways";

export const HANDS = ["right", "left"] as const;
export const PLAYING_STYLES = ["drive", "backhand", "both"] as const;
const DEFAULT_LEVEL = 3;

export const profileSchema = z.object({
  displayName: createNameSchema(2, 30, "profileForm.nameLength"),
  // The native picker takes string values.
  level: z.string(),
  hand: z.enum(HANDS),
  style: z.enum(PLAYING_STYLES),
  homeClub: z.custom<ClubSummary | null>(),
  photo: z.custom<PickedFile | "unchanged" | "removed">(),
});

export type ProfileValues = z.infer<typeof profileSchema>;

/** `player` is absent during profile setup. */
export function getProfileValues(player?: OwnPlayer): ProfileValues {
  return {
    displayName: player?.displayName ?? "",
    level: formatLevel(player?.level ?? DEFAULT_LEVEL),
    hand: player?.hand ?? "right",
    style: player?.style ?? "both",
    homeClub: player?.homeClub ?? null,
    photo: "unchanged",
  };
}
