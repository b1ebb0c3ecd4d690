import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

const path = "/friends";

defineScenario("friends", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), { path });
  await expect(page.getByText(t("friends.requests"))).toBeVisible();
  await capture(page, "filled");

  await pressButton(page, t("common.edit"));
  await capture(page, "editing");

  await pressButton(page, t("friends.removePlayer", { name: "Marco Peña" }));
  await expect(page.getByText(t("friends.removeMessage"))).toBeVisible();
  await capture(page, "remove-dialog");

  await pressButton(page, t("common.cancel"));
  await page.getByRole("searchbox").fill("p");
  await expect(page.getByText(t("friends.listTitle"))).toBeHidden();
  await expect(page.getByText("Pablo Muñoz")).toBeVisible();
  await capture(page, "search");

  await page.getByRole("searchbox").fill("zzzz");
  await expect(page.getByText(t("friends.noResultsTitle"))).toBeVisible();
  await capture(page, "search-empty");

  await pressButton(page, t("common.clearSearch"));
  await page.context().setOffline(true);
  await expect(page.getByText(t("friends.listTitle"))).toBeVisible();
  await capture(page, "offline");
});

defineScenario("friends states", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Nora Vidal");
  const emptyPage = await openPhone(player, { path });
  await expect(emptyPage.getByText(t("friends.emptyTitle"))).toBeVisible();
  await capture(emptyPage, "empty");

  const loadingPage = await openPhone(player, {
    path,
    beforeLoad: (page) => stallRequests(page, /^\/friends$/),
  });
  await expect(loadingPage.getByRole("searchbox")).toBeVisible();
  await capture(loadingPage, "loading");

  const errorPage = await openPhone(player, {
    path,
    beforeLoad: (page) => failRequests(page, /^\/friends$/),
  });
  await expect(errorPage.getByText(t("friends.loadError"))).toBeVisible();
  await capture(errorPage, "error");
});
