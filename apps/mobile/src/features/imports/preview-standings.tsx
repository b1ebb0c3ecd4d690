import type { ImportStanding } from "@remontada/api-client";
import {
  Avatar,
  ListGroup,
  ListRow,
  MedalRank,
  SectionHeading,
  Text,
  useIsNarrow,
  XStack,
} from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListSheet } from "./list-sheet";
import { buildNewGuest } from "./name-targets";

const INLINE_ROW_COUNT = 5;

function getStandingKey({ player, name }: ImportStanding): string {
  return player?.id ?? name;
}

function StandingRow({ standing }: { standing: ImportStanding }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { rank, name, player, rating, played, won } = standing;

  return (
    <ListRow
      aria-label={t("leagues.standings.rowSummary", { rank, name, rating, played, won })}
      leading={
        <XStack gap={8} alignItems="center">
          <MedalRank rank={rank} />
          {!isNarrow && <Avatar person={player ?? buildNewGuest(name)} />}
        </XStack>
      }
      title={name}
      subtitle={t("imports.standings.record", { played, won })}
      trailing={
        <Text variant="number" isTabular>
          {rating}
        </Text>
      }
    />
  );
}

export function PreviewStandings({ standings }: { standings: ImportStanding[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SectionHeading
        title={t("imports.standings.title")}
        action={
          standings.length > INLINE_ROW_COUNT
            ? { label: t("imports.standings.seeAll"), onPress: () => setIsOpen(true) }
            : undefined
        }
      />
      <ListGroup>
        {standings.slice(0, INLINE_ROW_COUNT).map((standing) => (
          <StandingRow key={getStandingKey(standing)} standing={standing} />
        ))}
      </ListGroup>
      <ListSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("imports.standings.title")}
        items={standings}
        keyExtractor={getStandingKey}
        renderItem={(standing) => <StandingRow standing={standing} />}
      />
    </>
  );
}
