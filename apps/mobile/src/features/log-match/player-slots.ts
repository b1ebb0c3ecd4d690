import type { PlayerSummary } from "@remontada/api-client";

type Slots = (PlayerSummary | null)[];

/** Puts `player` in `slotIndex`. A player who already has a slot swaps with its occupant. */
export function assignSlot(slots: Slots, slotIndex: number, player: PlayerSummary): Slots {
  return slots.map((occupant, index) => {
    if (index === slotIndex) return player;
    return occupant?.id === player.id ? (slots[slotIndex] ?? null) : occupant;
  });
}

export function findEmptySlot(slots: Slots): number | null {
  const slotIndex = slots.indexOf(null);
  return slotIndex < 0 ? null : slotIndex;
}
