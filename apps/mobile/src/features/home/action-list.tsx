import type { MatchView } from "@remontada/api-client";
import { Button } from "@remontada/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MatchResultCard } from "../matches/match-result-card";
import { ScheduledMatchCard } from "../schedule/scheduled-match-card";

/** Keeps the leagues, which only Home lists, within a short scroll. */
const COLLAPSED_MATCH_COUNT = 4;

/** The results and invitations that need the viewer's answer. */
export function ActionList({ matches }: { matches: MatchView[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Results to confirm come first: they have a deadline, and the hero above shows their effect.
  const sortedMatches = [...matches].sort(
    (a, b) => Number(b.status === "pending") - Number(a.status === "pending"),
  );
  const visibleMatches = isExpanded ? sortedMatches : sortedMatches.slice(0, COLLAPSED_MATCH_COUNT);
  const hiddenCount = matches.length - visibleMatches.length;

  return (
    <>
      {visibleMatches.map((match) =>
        match.status === "scheduled" ? (
          <ScheduledMatchCard key={match.id} match={match} />
        ) : (
          <MatchResultCard key={match.id} match={match} />
        ),
      )}
      {hiddenCount > 0 && (
        <Button
          size="small"
          variant="soft"
          icon={ChevronDown}
          label={t("home.moreActions", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
