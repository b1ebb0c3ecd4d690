import type { LeagueDetail } from "@remontada/api-client";
import { ListRow, Sheet, XStack } from "@remontada/ui";
import FileDown from "lucide-react-native/icons/file-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SeasonPicker } from "../seasons/season-picker";
import { useSelectedSeason } from "../seasons/use-seasons";
import { SeasonExportList } from "./season-export-list";

function SeasonExport({ league }: { league: LeagueDetail }): ReactElement {
  const [seasonId, setSeasonId] = useState<string>();
  const season = useSelectedSeason(league, seasonId);

  return (
    <>
      <XStack>
        <SeasonPicker leagueId={league.id} season={season} onSelect={setSeasonId} />
      </XStack>
      <SeasonExportList seasonId={season.id} />
    </>
  );
}

export function ExportSeasonRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={FileDown}
        title={t("csvExport.title")}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("csvExport.title")}>
        <SeasonExport league={league} />
      </Sheet>
    </>
  );
}
