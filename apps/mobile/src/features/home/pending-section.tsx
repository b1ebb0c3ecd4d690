import type { MatchView } from "@remontada/api-client";
import { SectionHeading } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MatchResultCard } from "../matches/match-result-card";

const MAX_MATCH_COUNT = 2;

/** The latest results that wait for another player's answer. */
export function PendingSection({ matches }: { matches: MatchView[] }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const seeAll = {
    label: t("home.seeAll"),
    onPress: () => router.navigate("/matches?tab=results"),
  };

  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t("home.pendingTitle")}
        action={matches.length > MAX_MATCH_COUNT ? seeAll : undefined}
      />
      {matches.slice(0, MAX_MATCH_COUNT).map((match) => (
        <MatchResultCard key={match.id} match={match} />
      ))}
    </>
  );
}
