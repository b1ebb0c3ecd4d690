import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  CLUB,
  MARCO,
  pressButton,
  renderApp,
} from "../../testing";
import { buildOthersLeague } from "../../testing/league-fixtures";
import { buildProfile, buildStatistics } from "../../testing/people-fixtures";

async function sendReport(reason: string) {
  fireEvent.press(screen.getByRole("radio", { name: reason }));
  await pressButton("Send report");
}

beforeEach(() => {
  apiMock.respond("getPlayer", buildProfile(MARCO));
  apiMock.respond("getPlayerStatistics", buildStatistics());
  apiMock.respond("listPlayerMatches", buildPage([]));
  apiMock.respond("createReport", undefined);
});

describe("reporting", () => {
  it("sends a player's report with its reason and comment", async () => {
    await renderApp("/players/marco");
    await pressButton("Report player");

    fireEvent.changeText(screen.getByLabelText("Details (optional)"), " We never played ");
    await sendReport("False results");

    expect(apiMock.getRequests("createReport")).toMatchObject([
      {
        body: {
          targetType: "player",
          targetId: "marco",
          reason: "false_results",
          comment: "We never played",
        },
      },
    ]);
  });

  it("needs a reason", async () => {
    await renderApp("/players/marco");
    await pressButton("Report player");

    await pressButton("Send report");

    expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
    expect(apiMock.getRequests("createReport")).toHaveLength(0);
  });

  it("keeps the comment after a failure", async () => {
    apiMock.disconnect("createReport");
    await renderApp("/players/marco");
    await pressButton("Report player");

    fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Adverts");
    await sendReport("Spam");

    expect(screen.getByLabelText("Details (optional)")).toHaveDisplayValue("Adverts");
  });

  it.each([
    ["a visitor", "none", "/leagues/crew", "Report Thursday Crew"],
    ["a member", "member", "/leagues/crew/settings", "Report league"],
  ] as const)("lets %s report a league", async (_role, viewerRole, url, buttonName) => {
    apiMock.respond("getLeague", buildOthersLeague({ visibility: "public", viewerRole }));
    await renderApp(url);

    await pressButton(buttonName);
    await sendReport("Spam");

    expect(apiMock.getRequests("createReport")).toMatchObject([
      { body: { targetType: "league", targetId: "crew" } },
    ]);
  });

  it("reports a club from the club picker", async () => {
    apiMock.respond("listClubs", buildPage([CLUB]));
    await renderApp("/profile/edit");
    await pressButton(/Home club/);

    await pressButton("Report club");
    await pressButton("Pádel Norte");
    await advanceTime(500);
    await sendReport("Spam");

    expect(apiMock.getRequests("createReport")).toMatchObject([
      { body: { targetType: "club", targetId: CLUB.id } },
    ]);
  });
});
