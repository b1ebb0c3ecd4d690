import type { Locator } from "@playwright/test";

import * as api from "../../packages/api-client/src/generated";
import type { Account } from "./accounts";

export async function sendFriendRequest(sender: Account, addressee: Account): Promise<void> {
  await api.sendFriendRequest({ client: sender.client, path: { playerId: addressee.id } });
}

export async function scrollToTopEdge(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}
