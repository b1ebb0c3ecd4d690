import { apiMock } from "./api-mock";
import { buildPage, DIEGO, LUCIA, MARCO, SARA } from "./fixtures";
import { buildImportSummary } from "./import-fixtures";
import {
  buildGuest,
  buildLeague,
  buildMember,
  buildSeason,
  buildSeasonSummary,
  buildStandings,
} from "./league-fixtures";
import { buildMatch, buildMatchOptions } from "./match-fixtures";
import {
  buildHome,
  buildNotification,
  buildPlayerListItem,
  buildProfile,
  buildRankings,
  buildRatingHistory,
  buildStatistics,
} from "./people-fixtures";
import { buildScheduledMatch } from "./schedule-fixtures";

/** Answers every screen's queries, for a test that visits several features. */
export function respondWithSampleData(): void {
  const league = buildLeague();
  const results = buildPage([buildMatch()]);

  apiMock.respond("getHome", buildHome({ leagues: [league] }));
  apiMock.respond("listNotifications", { ...buildPage([buildNotification()]), unreadCount: 0 });
  apiMock.respond("listReminders", buildPage([]));

  apiMock.respond("browseLeagues", buildPage([league]));
  apiMock.respond("previewInvite", buildLeague({ viewerRole: "none" }));
  apiMock.respond("getLeague", league);
  apiMock.respond("listSeasons", buildPage([buildSeason()]));
  apiMock.respond("getStandings", buildStandings([MARCO, LUCIA, SARA, DIEGO]));
  apiMock.respond("getSeasonSummary", buildSeasonSummary());
  apiMock.respond("listMembers", buildPage([buildMember(MARCO)]));
  apiMock.respond("listGuests", {
    ...buildPage([buildGuest()]),
    canClaim: false,
    viewerClaim: null,
  });
  apiMock.respond("listGuestClaims", buildPage([]));
  apiMock.respond("listImports", buildPage([buildImportSummary({ fileName: "results.csv" })]));

  apiMock.respond("getMatch", buildMatch());
  apiMock.respond("getMatchFormOptions", buildMatchOptions());
  apiMock.respond("listOwnMatches", results);
  apiMock.respond("listPlayerMatches", results);
  apiMock.respond("listSeasonMatches", results);
  apiMock.respond("listScheduledMatches", buildPage([buildScheduledMatch()]));

  apiMock.respondWith("getPlayer", ({ path }) =>
    buildProfile(path.endsWith(MARCO.id) ? MARCO : LUCIA),
  );
  apiMock.respond("getPlayerStatistics", buildStatistics());
  apiMock.respond("listRankings", buildRankings([MARCO, LUCIA]));
  apiMock.respond("getRatingHistory", buildRatingHistory([19, -12]));
  apiMock.respond("listFriends", buildPage([buildPlayerListItem(MARCO)]));
  apiMock.respond("listFriendRequests", buildPage([]));
  apiMock.respond("listBlocks", buildPage([DIEGO]));
}
