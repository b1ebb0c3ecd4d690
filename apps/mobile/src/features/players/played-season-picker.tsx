import type { PlayedSeason } from "@remontada/api-client";
import { Chip, RadioList, Sheet, XStack } from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

const ALL_TIME = "all-time";

interface PlayedSeasonPickerProps {
  seasons: PlayedSeason[];
  /** Undefined for all time. */
  seasonId: string | undefined;
  onSelect: (seasonId: string | undefined) => void;
}

export function PlayedSeasonPicker({
  seasons,
  seasonId,
  onSelect,
}: PlayedSeasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const season = seasons.find(({ id }) => id === seasonId);
  const label = season ? `${season.league.name} · ${season.name}` : t("players.season.allTime");

  return (
    <XStack marginVertical={-4}>
      <Chip
        label={label}
        aria-label={t("players.season.open", { season: label })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("players.season.title")}>
        <RadioList
          label={t("players.season.title")}
          options={[
            {
              value: ALL_TIME,
              label: t("players.season.allTime"),
              description: t("players.season.allTimeHint"),
            },
            ...seasons.map(({ id, name, league }) => ({
              value: id,
              label: name,
              description: league.name,
            })),
          ]}
          value={seasonId ?? ALL_TIME}
          onChange={(value) => {
            setIsOpen(false);
            onSelect(value === ALL_TIME ? undefined : value);
          }}
        />
      </Sheet>
    </XStack>
  );
}
