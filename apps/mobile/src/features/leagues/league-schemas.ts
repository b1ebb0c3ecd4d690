import type { ClubSummary } from "@remontada/api-client";
import { z } from "zod";

import { CATEGORIES } from "../../format/categories";
import { createNameSchema } from "../../format/name-schema";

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
