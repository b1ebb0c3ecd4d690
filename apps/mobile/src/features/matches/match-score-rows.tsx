import { ScoreRows, type ScoreTeam } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { getWinner, type TeamSide } from "./match-score";
import { formatResultSummary, getTeam, type TeamResult } from "./match-teams";

function buildScoreTeam(result: TeamResult, side: TeamSide): ScoreTeam {
  const people = getTeam(result, side);
  return {
    people,
    name: formatTeamName(people),
    games: result.sets.map(({ a, b }) => (side === "A" ? a : b)),
    isWinner: getWinner(result.sets) === side,
  };
}

export function MatchScoreRows({ result }: { result: TeamResult }): ReactElement {
  const { t } = useTranslation();

  return (
    <ScoreRows
      teams={[buildScoreTeam(result, "A"), buildScoreTeam(result, "B")]}
      label={formatResultSummary(t, result)}
    />
  );
}
