import type { LocalResult, Refusal } from "../../stores/match-queue";

export type SaveOutcome =
  | { status: "saved"; matchId: string }
  | { status: "queued" }
  | { status: "refused"; refusal: Refusal };

/** Never rejects: a failure is a `refused` outcome with a message for the player. */
export type SaveResult = (result: Omit<LocalResult, "id">) => Promise<SaveOutcome>;
