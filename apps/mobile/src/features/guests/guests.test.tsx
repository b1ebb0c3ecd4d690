import type { GuestClaimView, GuestPage } from "@remontada/api-client";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  apiMock,
  buildPage,
  getCurrentPath,
  LUCIA,
  MARCO,
  pressButton,
  renderApp,
} from "../../testing";
import {
  buildGuest,
  buildLeague,
  buildOthersLeague,
  buildStandings,
} from "../../testing/league-fixtures";
import { useClaimPromptStore } from "./claim-prompt-store";

const LEAGUE_URL = "/leagues/crew";
const GUESTS_URL = "/leagues/crew/guests";
const PROMPT_TITLE = "Played here before?";
const TONI = buildGuest();
const CLAIM: GuestClaimView = {
  id: "claim-1",
  guest: TONI,
  claimant: MARCO,
  createdAt: "2027-01-05T10:00:00Z",
};

function respondWithGuests(overrides: Partial<GuestPage> = {}) {
  apiMock.respond("listGuests", {
    ...buildPage([TONI]),
    canClaim: true,
    viewerClaim: null,
    ...overrides,
  });
}

beforeEach(() => {
  useClaimPromptStore.setState({ dismissedKeys: [] });
  apiMock.respond("getStandings", buildStandings([TONI.player, LUCIA]));
  respondWithGuests();
});

describe("the admin", () => {
  beforeEach(() => {
    apiMock.respond("getLeague", buildLeague());
    apiMock.respond("listGuestClaims", buildPage([CLAIM]));
  });

  async function submitNewGuest(name: string) {
    await renderApp(GUESTS_URL);
    await pressButton("Add a guest");
    fireEvent.changeText(screen.getByLabelText("Guest’s name"), name);
    await pressButton("Add guest");
  }

  test("adds a guest by name", async () => {
    await submitNewGuest(" Eva ");

    expect(apiMock.getRequests("addGuest")).toMatchObject([{ body: { name: "Eva" } }]);
  });

  test("keeps a refused name, with the reason beside it", async () => {
    apiMock.fail("addGuest", {
      status: 409,
      code: "guest_name_taken",
      details: { fields: { name: "That name is taken." } },
    });

    await submitNewGuest("Toni");

    expect(screen.getByText("That name is taken.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Guest’s name")).toHaveDisplayValue("Toni");
  });

  test("renames a guest", async () => {
    await renderApp(GUESTS_URL);
    await pressButton("Manage Toni");
    await pressButton("Rename");

    fireEvent.changeText(await screen.findByDisplayValue("Toni"), "Antonio");
    await pressButton("Save");

    expect(apiMock.getRequests("renameGuest")).toMatchObject([
      { path: "/leagues/crew/guests/toni", body: { name: "Antonio" } },
    ]);
  });

  test("removes a guest after confirming", async () => {
    await renderApp(GUESTS_URL);
    await pressButton("Manage Toni");

    await pressButton("Remove from the league");
    expect(apiMock.getRequests("removeGuest")).toEqual([]);
    await pressButton("Remove");

    expect(apiMock.getRequests("removeGuest")).toHaveLength(1);
  });

  test("is led from the standings to a claim", async () => {
    await renderApp(LEAGUE_URL);

    await pressButton("Review");

    expect(screen.getByText("Marco Peña says they are Toni")).toBeOnTheScreen();
  });

  test("approves a claim after confirming", async () => {
    await renderApp(GUESTS_URL);

    await pressButton("Approve");
    expect(apiMock.getRequests("approveGuestClaim")).toEqual([]);
    await pressButton("Move the results");

    expect(apiMock.getRequests("approveGuestClaim")).toHaveLength(1);
  });

  test("rejects a claim", async () => {
    await renderApp(GUESTS_URL);

    await pressButton("Reject");

    expect(apiMock.getRequests("deleteGuestClaim")).toMatchObject([
      { path: "/leagues/crew/guest-claims/claim-1" },
    ]);
  });
});

describe("a member", () => {
  beforeEach(() => apiMock.respond("getLeague", buildOthersLeague()));

  test("claims a guest from the prompt above the standings", async () => {
    await renderApp(LEAGUE_URL);

    await pressButton("Find my name");
    await pressButton("That’s me: Toni");
    await pressButton("Yes, that’s me");

    expect(apiMock.getRequests("claimGuest")).toMatchObject([{ body: { guestId: "toni" } }]);
  });

  test("dismisses the prompt", async () => {
    await renderApp(LEAGUE_URL);

    await pressButton("I’m new");

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("reaches the guests from League settings", async () => {
    await renderApp(`${LEAGUE_URL}/settings`);

    await pressButton(/^Guests/);

    expect(getCurrentPath()).toBe(GUESTS_URL);
  });

  test("cannot claim a guest once they have results", async () => {
    respondWithGuests({ canClaim: false });

    await renderApp(GUESTS_URL);

    expect(await screen.findByText(/You already have results/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^That’s me/ })).toBeNull();
  });

  test("withdraws a pending claim", async () => {
    respondWithGuests({ viewerClaim: CLAIM });
    await renderApp(LEAGUE_URL);

    await pressButton("Withdraw");

    expect(apiMock.getRequests("deleteGuestClaim")).toHaveLength(1);
  });
});
