import { randomUUID } from "node:crypto";

import * as api from "../../packages/api-client/src/generated";
import { type Account, createPlayer } from "./accounts";

export type Lineup = [Account, Account, Account, Account];

export interface TestLeague {
  league: api.LeagueDetail;
  /** The admin comes first. */
  members: Lineup;
}

interface LeagueOptions {
  name?: string;
  memberNames?: [string, string, string, string];
}

/** The longest values that the forms accept, for layout checks. */
export const LONG_NAMES = {
  name: "Liga de Veteranos del Real Club de Pádel",
  memberNames: [
    "Maximiliana Fernández-Guerrero",
    "Bartolomé Rodríguez de la Vega",
    "María Inmaculada Domínguez Paz",
    "Francisco Javier Aguirre Martí",
  ],
} satisfies LeagueOptions;

/** Creates four new players and their private league. */
export async function createLeagueOfFour({
  name = "Thursday Crew",
  memberNames = ["Lucía Ortega", "Marco Peña", "Sara Núñez", "Diego Ríos"],
}: LeagueOptions = {}): Promise<TestLeague> {
  const members = await Promise.all([
    createPlayer(memberNames[0]),
    createPlayer(memberNames[1]),
    createPlayer(memberNames[2]),
    createPlayer(memberNames[3]),
  ]);
  const [admin, ...invitees] = members;
  const { data: league } = await api.createLeague({
    client: admin.client,
    body: { name, visibility: "private", category: "open", seasonName: "Season 1" },
  });
  for (const { client } of invitees) {
    await api.joinLeagueByCode({ client, body: { inviteCode: league.inviteCode ?? "" } });
  }
  return { league, members };
}

interface MatchOptions {
  /** Null logs a friendly. */
  seasonId: string | null;
  /** The first two players are team A, and the first one logs the match. */
  lineup: Lineup;
  sets?: { a: number; b: number }[];
  playedAt?: Date;
}

export async function logPendingMatch({
  seasonId,
  lineup: [logger, partner, firstOpponent, secondOpponent],
  sets = [
    { a: 6, b: 3 },
    { a: 6, b: 4 },
  ],
  playedAt = new Date(),
}: MatchOptions): Promise<api.MatchView> {
  const { data } = await api.logMatch({
    client: logger.client,
    body: {
      id: randomUUID(),
      seasonId,
      teamA: [logger.id, partner.id],
      teamB: [firstOpponent.id, secondOpponent.id],
      sets,
      playedAt: playedAt.toISOString(),
    },
  });
  return data;
}

export async function logConfirmedMatch(options: MatchOptions): Promise<api.MatchView> {
  const { id, revision } = await logPendingMatch(options);
  const { data } = await api.confirmMatch({
    client: options.lineup[2].client,
    path: { matchId: id },
    body: { revision },
  });
  return data;
}
