import * as api from "../packages/api-client/src/generated";
import { expect, test } from "./support/fixtures";
import { createLeagueOfFour } from "./support/leagues";
import {
  DAY_MS,
  getGatewayCalls,
  getTimeFromNow,
  MINUTE_MS,
  pickDateTime,
  scheduleMatch,
} from "./support/schedule";

const NOTIFICATIONS_ALLOWED = { "dev.pushPermission": "granted" };

test("acceptance check 9: a match 70 minutes ahead gives a reminder 10 minutes later", async ({
  openPhone,
}) => {
  const { members } = await createLeagueOfFour();
  const page = await openPhone(members[0], { path: "/matches" });
  const startTime = getTimeFromNow(70 * MINUTE_MS);

  await page.getByRole("button", { name: "Schedule match" }).click();
  await pickDateTime(page, startTime);
  await page.getByRole("button", { name: "Add a partner" }).click();
  await page.getByRole("checkbox", { name: "Marco Peña" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Send invitations" }).click();
  await page.getByRole("button", { name: "Turn on reminders" }).click();

  await expect(page.getByRole("button", { name: /Padel (today|tomorrow) at/ })).toBeVisible();
  expect(await getGatewayCalls(page)).toContainEqual({
    method: "push.schedule",
    matchId: expect.any(String),
    fireAt: new Date(startTime.getTime() - 60 * MINUTE_MS).toISOString(),
  });
});

test("a scheduled match is accepted and converted into a result with the same id", async ({
  openPhone,
}) => {
  const { league, members } = await createLeagueOfFour();
  const startTime = getTimeFromNow(2 * MINUTE_MS);
  const match = await scheduleMatch({
    leagueId: league.id,
    players: members,
    scheduledAt: startTime,
  });
  const page = await openPhone(members[1], {
    path: "/matches",
    storage: NOTIFICATIONS_ALLOWED,
    beforeLoad: (newPage) => newPage.clock.install(),
  });

  await page.getByRole("button", { name: "I’m in" }).click();
  await expect(page.getByText("2 to answer")).toBeVisible();
  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByRole("button", { name: "Add score" }).click();
  for (const games of ["6 games", "3 games", "6 games", "4 games"]) {
    await page.getByRole("button", { name: games, exact: true }).click();
  }
  await page.getByRole("button", { name: "Review result" }).click();
  await page.getByRole("button", { name: "Save result" }).click();

  await expect
    .poll(
      async () =>
        (await api.getMatch({ client: members[0].client, path: { matchId: match.id } })).data,
    )
    .toMatchObject({ status: "pending", loggedBy: { id: members[1].id } });
});

test("a league member takes an open spot", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await scheduleMatch({
    leagueId: league.id,
    players: [members[0], members[1], members[2]],
  });
  const page = await openPhone(members[3], {
    path: `/matches/${match.id}`,
    storage: NOTIFICATIONS_ALLOWED,
  });

  await page.getByRole("button", { name: "Take the spot" }).click();

  await expect(page.getByText("Sara / Diego")).toBeVisible();
});

test("rescheduling moves an invitee's reminder while their app is open", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await scheduleMatch({ leagueId: league.id, players: members });
  const inviteePage = await openPhone(members[1], { storage: NOTIFICATIONS_ALLOWED });
  const page = await openPhone(members[0], { path: `/matches/${match.id}` });
  const startTime = getTimeFromNow(3 * DAY_MS);

  await page.getByRole("button", { name: "Reschedule or change players" }).click();
  await pickDateTime(page, startTime);
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect
    .poll(() => getGatewayCalls(inviteePage))
    .toContainEqual({
      method: "push.schedule",
      matchId: match.id,
      fireAt: new Date(startTime.getTime() - 60 * MINUTE_MS).toISOString(),
    });
});

test("cancelling a match cancels its reminder", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await scheduleMatch({ leagueId: league.id, players: members });
  const page = await openPhone(members[0], {
    path: `/matches/${match.id}`,
    storage: NOTIFICATIONS_ALLOWED,
  });
  await expect(page.getByText("Reminder:")).toBeVisible();

  await page.getByRole("button", { name: "Cancel match" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel match" }).click();

  await expect
    .poll(() => getGatewayCalls(page))
    .toContainEqual({ method: "push.cancel", matchId: match.id });
});
