import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { GatewayCall } from "../../dev/mobile/gateways/call-log";
import * as api from "../../packages/api-client/src/generated";
import type { Account } from "./accounts";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

interface ScheduleOptions {
  leagueId: string | null;
  /** The organiser comes first. */
  players: [Account, ...Account[]];
  scheduledAt?: Date;
  clubId?: string;
}

/** Returns a whole minute, as the picker does. */
export function getTimeFromNow(offsetMs: number): Date {
  return new Date(Math.floor((Date.now() + offsetMs) / MINUTE_MS) * MINUTE_MS);
}

export async function scheduleMatch({
  leagueId,
  players,
  scheduledAt = getTimeFromNow(2 * DAY_MS),
  clubId,
}: ScheduleOptions): Promise<api.MatchView> {
  const { data } = await api.scheduleMatch({
    client: players[0].client,
    body: {
      id: randomUUID(),
      leagueId,
      clubId,
      playerIds: players.map(({ id }) => id),
      scheduledAt: scheduledAt.toISOString(),
    },
  });
  return data;
}

/** Picks `date` in the browser's stand-in for the date and time picker. */
export async function pickDateTime(
  page: Page,
  date: Date,
  labels = { field: "Date and time", done: "Done" },
): Promise<void> {
  // Sweden's format is ISO 8601, and the page formats it in its own time zone.
  const localTime = await page.evaluate((value) => value.toLocaleString("sv-SE"), date);
  await page.getByRole("button", { name: labels.field }).click();
  await page.locator("input[type=datetime-local]").fill(localTime.slice(0, 16).replace(" ", "T"));
  await page.getByRole("button", { name: labels.done }).click();
}

export function getGatewayCalls(page: Page): Promise<GatewayCall[]> {
  return page.evaluate(() => globalThis.gatewayCalls);
}
