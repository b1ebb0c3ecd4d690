import { exportSeasonMatches, exportSeasonStandings } from "@remontada/api-client";
import { Icon, IconTile, ListGroup, ListRow, Note, useColors } from "@remontada/ui";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Share2 from "lucide-react-native/icons/share-2";
import Table from "lucide-react-native/icons/table";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useCsvExport } from "./use-csv-export";

const SEASON_EXPORTS = {
  matches: { icon: Table, requestCsv: exportSeasonMatches },
  standings: { icon: ListOrdered, requestCsv: exportSeasonStandings },
};

interface ExportRowProps {
  seasonId: string;
  kind: keyof typeof SEASON_EXPORTS;
}

function ExportRow({ seasonId, kind }: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, requestCsv } = SEASON_EXPORTS[kind];
  const { mutate, isPending } = useCsvExport((options) =>
    requestCsv({ ...options, path: { seasonId } }),
  );

  return (
    <ListRow
      leading={<IconTile icon={icon} tone="success" />}
      title={t(`csvExport.${kind}.title`)}
      subtitle={t(`csvExport.${kind}.hint`)}
      subtitleLineCount={3}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.muted} />
        ) : (
          <Icon icon={Share2} color="primary" />
        )
      }
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}

export function SeasonExportList({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ListGroup>
        <ExportRow seasonId={seasonId} kind="matches" />
        <ExportRow seasonId={seasonId} kind="standings" />
      </ListGroup>
      <Note message={t("csvExport.note")} />
    </>
  );
}
