import type { ClubSummary } from "@remontada/api-client";
import { Button, IconButton, Sheet, XStack } from "@remontada/ui";
import Flag from "lucide-react-native/icons/flag";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportSheet } from "../moderation/report-sheet";
import { AddClubForm } from "./add-club-form";
import { ClubSearch } from "./club-search";

const TITLE_KEYS = {
  pick: "clubs.pickerTitle",
  add: "clubs.add",
  report: "moderation.report.chooseClub",
} as const;

interface ClubPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives null for "No club". The sheet then closes. */
  onSelect: (club: ClubSummary | null) => void;
  /** Listed first, and available offline. */
  suggestedClubs?: readonly ClubSummary[];
}

export function ClubPickerSheet({
  isOpen,
  onClose,
  onSelect,
  suggestedClubs = [],
}: ClubPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [mode, setMode] = useState<keyof typeof TITLE_KEYS>("pick");
  const [reportedClub, setReportedClub] = useState<ClubSummary | null>(null);
  const [isReportOpen, setIsReportOpen] = useState(false);

  function selectClub(club: ClubSummary | null): void {
    if (mode === "report") {
      setReportedClub(club);
    } else {
      onSelect(club);
    }
    onClose();
  }

  function startReport(): void {
    setReportedClub(null);
    setMode("report");
  }

  function resetSheet(): void {
    // iOS presents a modal only after the previous one has closed.
    setIsReportOpen(mode === "report" && reportedClub !== null);
    setSearchText("");
    setMode("pick");
  }

  const footers = {
    pick: (
      <XStack gap={8} alignItems="center">
        <Button
          flex={1}
          variant="soft"
          icon={Plus}
          label={t("clubs.add")}
          onPress={() => setMode("add")}
        />
        <IconButton icon={Flag} label={t("moderation.report.action.club")} onPress={startReport} />
      </XStack>
    ),
    report: <Button variant="outline" label={t("common.cancel")} onPress={() => setMode("pick")} />,
    add: null,
  };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        onClosed={resetSheet}
        title={t(TITLE_KEYS[mode])}
        layout={mode === "add" ? "scroll" : "list"}
        footer={footers[mode]}
      >
        {mode === "add" ? (
          <AddClubForm
            initialName={searchText.trim()}
            onAdded={selectClub}
            onBack={() => setMode("pick")}
          />
        ) : (
          <ClubSearch
            searchText={searchText}
            onSearchTextChange={setSearchText}
            suggestedClubs={suggestedClubs}
            hasSuggestions={mode === "pick"}
            onSelect={selectClub}
          />
        )}
      </Sheet>
      {reportedClub && (
        <ReportSheet
          subject={{ type: "club", id: reportedClub.id, name: reportedClub.name }}
          isOpen={isReportOpen}
          onClose={() => setIsReportOpen(false)}
        />
      )}
    </>
  );
}
