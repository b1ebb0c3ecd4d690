import { getTeamRating, getWinChance, type RatedPlayer } from "./rating-estimate";

interface Pairing<Player extends RatedPlayer> {
  teamA: Player[];
  teamB: Player[];
  winChanceA: number;
}

function getRatingGap({ teamA, teamB }: Pairing<RatedPlayer>): number {
  return Math.abs(getTeamRating(teamA) - getTeamRating(teamB));
}

/**
 * Returns the most even of the three pairings of four `players`, given in slot order. The first
 * player stays in team A, and the current pairing wins a tie.
 */
export function findEvenPairing<Player extends RatedPlayer>(
  players: readonly Player[],
): Pairing<Player> {
  const pairings = [1, 2, 3].map((partnerIndex): Pairing<Player> => {
    const teamA = players.filter((_, index) => index === 0 || index === partnerIndex);
    const teamB = players.filter((player) => !teamA.includes(player));
    return { teamA, teamB, winChanceA: getWinChance(getTeamRating(teamA), getTeamRating(teamB)) };
  });
  return pairings.reduce((best, pairing) =>
    getRatingGap(pairing) < getRatingGap(best) ? pairing : best,
  );
}
