import type { ClubSummary } from "@remontada/api-client";
import { z } from "zod";

import { createNameSchema } from "../../format/name-schema";

export const CATEGORIES = ["open", "men", "women", "mixed"] as const;

export const leagueNameSchema = createNameSchema(3, 40, "leagues.form.nameLength");
export const seasonNameSchema = createNameSchema(1, 40, "seasons.nameLength");

export const createLeagueSchema = z.object({
  name: leagueNameSchema,
  visibility: z.enum(["private", "public"]),
  requiresApproval: z.boolean(),
  category: z.enum(CATEGORIES),
  seasonName: seasonNameSchema,
  club: z.custom<ClubSummary | null>(),
});

export type CreateLeagueValues = z.infer<typeof createLeagueSchema>;
