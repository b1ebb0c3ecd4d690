import type { SeasonReference } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  IconButton,
  type IconButtonProps,
  SegmentedTabs,
  Sheet,
  Skeleton,
  SkeletonGroup,
} from "@remontada/ui";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { QueryBoundary } from "../../components/query-boundary";
import { SeasonExportList } from "../exports/season-export-list";
import { useStandings } from "../leagues/standings/use-standings";
import { StandingsCard } from "./standings-card";
import { useCardSharing } from "./use-card-sharing";

const FORMATS = ["image", "spreadsheet"] as const;

interface ShareStandingsButtonProps extends Pick<IconButtonProps, "variant"> {
  leagueName: string;
  season: SeasonReference;
}

export function ShareStandingsButton({
  leagueName,
  season,
  variant,
}: ShareStandingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>("image");
  const query = useStandings(season.id);
  const rankedRows = getPageItems(query.data).filter(({ rank }) => rank !== null);
  const { cardRef, isSharing, shareCard } = useCardSharing(`${leagueName} ${season.name}`);
  const hasCard = rankedRows.length > 0;

  return (
    <>
      <IconButton
        variant={variant}
        icon={Share2}
        label={t("sharing.standings.title")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("sharing.standings.title")}
        footer={
          format === "image" &&
          hasCard && (
            <Button
              icon={Share2}
              label={t("sharing.shareImage")}
              isLoading={isSharing}
              onPress={shareCard}
            />
          )
        }
      >
        <SegmentedTabs
          label={t("sharing.format.label")}
          options={FORMATS.map((value) => ({ value, label: t(`sharing.format.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
        {format === "spreadsheet" ? (
          <SeasonExportList seasonId={season.id} />
        ) : (
          <QueryBoundary
            query={query}
            errorVariant="card"
            skeleton={
              <SkeletonGroup>
                <Skeleton height={400} borderRadius="$panel" />
              </SkeletonGroup>
            }
          >
            {() =>
              hasCard ? (
                <StandingsCard
                  ref={cardRef}
                  leagueName={leagueName}
                  season={season}
                  rankedRows={rankedRows}
                />
              ) : (
                <EmptyState
                  title={t("sharing.standings.emptyTitle")}
                  message={t("sharing.standings.emptyMessage")}
                />
              )
            }
          </QueryBoundary>
        )}
      </Sheet>
    </>
  );
}
