import type { SeasonView } from "@remontada/api-client";
import {
  Chip,
  IconTile,
  ListGroup,
  RadioRow,
  Sheet,
  SkeletonGroup,
  SkeletonRows,
} from "@remontada/ui";
import type { TFunction } from "i18next";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getPageItems } from "../../api/pagination";
import { NextPageLink } from "../../components/next-page-link";
import { QueryBoundary } from "../../components/query-boundary";
import { useSeasons } from "./use-seasons";

function describeSeason({ status, champion }: SeasonView, t: TFunction): string {
  return champion
    ? t("seasons.picker.champion", { name: champion.displayName })
    : t(`seasons.picker.${status}`);
}

interface SeasonPickerProps {
  leagueId: string;
  season: SeasonView;
  onSelect: (seasonId: string) => void;
}

export function SeasonPicker({
  leagueId,
  season: selectedSeason,
  onSelect,
}: SeasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useSeasons(leagueId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={selectedSeason.name}
        aria-label={t("seasons.picker.open", { season: selectedSeason.name })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("seasons.picker.title")}>
        <QueryBoundary
          query={query}
          errorVariant="card"
          skeleton={
            <SkeletonGroup>
              <SkeletonRows rowCount={2} leading="tile" />
            </SkeletonGroup>
          }
        >
          {(data) => (
            <View role="radiogroup" aria-label={t("seasons.picker.title")}>
              <ListGroup>
                {getPageItems(data).map((season) => (
                  <RadioRow
                    key={season.id}
                    leading={
                      season.status === "active" ? (
                        <IconTile icon={CirclePlay} tone="success" />
                      ) : (
                        <IconTile icon={Trophy} tone="warning" />
                      )
                    }
                    title={season.name}
                    subtitle={describeSeason(season, t)}
                    isSelected={season.id === selectedSeason.id}
                    onPress={() => {
                      setIsOpen(false);
                      onSelect(season.id);
                    }}
                  />
                ))}
              </ListGroup>
            </View>
          )}
        </QueryBoundary>
        <NextPageLink query={query} label={t("seasons.picker.more")} />
      </Sheet>
    </>
  );
}
