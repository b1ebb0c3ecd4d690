import type { Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../dev/scripts/python";
import { getPlayer } from "../packages/api-client/src/generated";
import { createPlayer } from "./support/accounts";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { createLeagueOfFour } from "./support/leagues";
import { failRequests } from "./support/network";

async function signUp(page: Page) {
  await page.getByRole("button", { name: "Sign in with Apple" }).click();
  await page.getByRole("button", { name: "New account" }).click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Nora Vidal");
  await page.getByRole("button", { name: "Continue" }).click();
}

/** Playwright's offline mode would also block the bundle, which a phone has installed. */
async function restartOffline(page: Page) {
  await failRequests(page, /./);
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "onLine", { value: false });
  });
  await page.reload();
}

test("acceptance check 1: a new account starts at 1200 with no league", async ({ openPhone }) => {
  const page = await openPhone(null);

  await signUp(page);

  await expect(page.getByRole("heading", { name: "Hi, Nora" })).toBeVisible();
  await expect(page.getByText("1200", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Create or join a league" })).toBeVisible();
});

test("acceptance check 11: Spanish shows the screens and the padel terms", async ({
  openPhone,
}) => {
  const page = await openPhone(await createPlayer("Nora Vidal"), { path: "/settings" });

  await page.getByRole("tab", { name: "Español" }).click();

  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  await page.getByRole("button", { name: "Atrás" }).click();
  await page.getByRole("tab", { name: "Perfil" }).click();
  await page.getByRole("button", { name: "Editar perfil" }).click();
  await page.getByRole("button", { name: "Posición, Drive" }).click();
  await expect(page.getByRole("option")).toHaveText(["Drive", "Revés", "Ambos lados"]);
});

test("an invite link survives sign-in and profile setup", async ({ openPhone }) => {
  const { league } = await createLeagueOfFour();
  const page = await openPhone(null, { path: `/join/${league.inviteCode}` });

  await signUp(page);

  await expect(page.getByText(league.name)).toBeVisible();
});

test("a saved photo is served to other players", async ({ openPhone }) => {
  const [owner, viewer] = await Promise.all([
    createPlayer("Nora Vidal"),
    createPlayer("Iker Soto"),
  ]);
  const page = await openPhone(owner, { path: "/profile/edit" });
  const fileChooser = page.waitForEvent("filechooser");

  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await fileChooser).setFiles(`${REPOSITORY_DIRECTORY}/apps/mobile/assets/icon.png`);
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Profile saved")).toBeVisible();
  const { data } = await getPlayer({ client: viewer.client, path: { playerId: owner.id } });
  await expect(await page.request.get(`${API_URL}${data.photoUrl}`)).toBeOK();
});

test("a deleted account becomes a former player", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const [admin, leaver] = members;
  const page = await openPhone(leaver, { path: "/settings" });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("button", { name: "Sign in with Apple" })).toBeVisible();
  const { data } = await getPlayer({ client: admin.client, path: { playerId: leaver.id } });
  expect(data.displayName).toBe("Former player");
});

test("a cold start offline shows cached data with the offline label", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const page = await openPhone(members[0]);
  await expect
    .poll(() =>
      page.evaluate((key) => localStorage.getItem(key) ?? "", `query-cache:${members[0].id}`),
    )
    .toContain('"getHome"');

  await restartOffline(page);

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText(league.name)).toBeVisible();
});
