import type {
  MatchParticipant,
  MatchSchedule,
  MatchView,
  PlayerSummary,
} from "@remontada/api-client";

export const SLOT_INDEXES = [0, 1, 2, 3];

export type ScheduledMatch = MatchView & { scheduledAt: string; schedule: MatchSchedule };

export function isScheduled(match: MatchView): match is ScheduledMatch {
  return match.status === "scheduled" && match.scheduledAt !== null && match.schedule !== null;
}

export function hasStarted(match: ScheduledMatch, now: Date): boolean {
  return new Date(match.scheduledAt) <= now;
}

export function isViewerPlaying({ schedule }: ScheduledMatch): boolean {
  return schedule.viewerResponse !== null && schedule.viewerResponse !== "declined";
}

export function canAddScore(match: ScheduledMatch, now: Date): boolean {
  return hasStarted(match, now) && match.actions.includes("convert");
}

export function findParticipant(
  match: ScheduledMatch,
  slotIndex: number,
): MatchParticipant | undefined {
  return match.schedule.participants.find(({ slot }) => slot === slotIndex);
}

/** Returns the four slots. A slot is null when it is empty or its player has declined. */
export function getSlotPlayers(match: ScheduledMatch): (PlayerSummary | null)[] {
  return SLOT_INDEXES.map((slotIndex) => {
    const participant = findParticipant(match, slotIndex);
    return participant === undefined || participant.response === "declined"
      ? null
      : participant.player;
  });
}

export function getAttendingPlayers(match: ScheduledMatch): PlayerSummary[] {
  return getSlotPlayers(match).filter((player) => player !== null);
}
