import type { StandingsRow } from "@remontada/api-client";
import { Ball, Heading, HeroCard, Podium, type PodiumEntry, Text } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../../format/names";

const PODIUM_SIZE = 3;

interface StandingsPodiumProps {
  rows: readonly StandingsRow[];
  isSeasonClosed: boolean;
}

export function StandingsPodium({ rows, isSeasonClosed }: StandingsPodiumProps): ReactElement {
  const { t } = useTranslation();
  const entries = rows
    .slice(0, PODIUM_SIZE)
    .flatMap(({ player, rank, rating }): PodiumEntry[] =>
      rank === null ? [] : [{ person: player, name: getShortName(player), rank, rating }],
    );

  if (entries.length === 0) {
    const state = isSeasonClosed ? "noResults" : "open";
    return (
      <HeroCard gap={4} paddingVertical={20}>
        <Ball size={36} />
        <Heading variant="subtitle" color="$onHero" marginTop={8}>
          {t(`leagues.standings.${state}Title`)}
        </Heading>
        <Text color="$onHeroMuted">{t(`leagues.standings.${state}Message`)}</Text>
      </HeroCard>
    );
  }
  const spokenEntries = entries.map(({ rank, person }) =>
    t("leagues.standings.podiumEntry", { rank, name: person.displayName }),
  );
  return (
    <Podium
      entries={entries}
      label={t("leagues.standings.podiumSummary", { entries: spokenEntries.join("; ") })}
    />
  );
}
