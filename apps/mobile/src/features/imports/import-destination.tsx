import { ButtonField, RadioList, SectionHeading } from "@remontada/ui";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "../../components/name-sheet";
import { seasonNameSchema } from "../leagues/league-schemas";
import { formatYearRange } from "./calendar-dates";
import type { ImportEditorProps } from "./use-import-flow";

export function ImportDestination({
  activeSeasonName,
  preview,
  options,
  onChange,
}: ImportEditorProps & { activeSeasonName: string }): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { pastSeasonName } = options;
  const defaultName = formatYearRange(preview) ?? t("imports.destination.defaultName");
  const setPastSeasonName = (name: string | null): void =>
    onChange({ ...options, pastSeasonName: name });

  return (
    <>
      <SectionHeading title={t("imports.destination.title")} />
      <RadioList
        label={t("imports.destination.title")}
        options={[
          {
            value: "active",
            icon: CirclePlay,
            label: activeSeasonName,
            description: t("imports.destination.activeHint"),
          },
          {
            value: "past",
            icon: Trophy,
            label: t("imports.destination.past"),
            description: t("imports.destination.pastHint"),
          },
        ]}
        value={pastSeasonName ? "past" : "active"}
        onChange={(value) =>
          setPastSeasonName(value === "past" ? (pastSeasonName ?? defaultName) : null)
        }
      />
      {pastSeasonName ? (
        <ButtonField
          label={t("imports.destination.name")}
          value={pastSeasonName}
          onPress={() => setIsRenaming(true)}
        />
      ) : null}
      <NameSheet
        isOpen={isRenaming}
        title={t("imports.destination.past")}
        label={t("imports.destination.name")}
        submitLabel={t("common.save")}
        schema={seasonNameSchema}
        initialName={pastSeasonName ?? ""}
        onSubmit={setPastSeasonName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
