import type { LeagueDetail } from "@remontada/api-client";
import { Button, ListRow, Sheet, Text } from "@remontada/ui";
import { useRouter } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/form-fields";
import { UnresolvedMatches } from "./unresolved-matches";
import { useEndSeasonForm } from "./use-end-season-form";

/** The settings row that ends the active season, and then opens its summary. */
export function EndSeasonRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  // Fixed when the sheet opens: a socket event can replace the active season before the response arrives.
  const [season, setSeason] = useState(league.activeSeason);
  const { form, submit, isSubmitting } = useEndSeasonForm(league.id, season, () => {
    setIsOpen(false);
    router.replace(`/leagues/${league.id}/seasons/${season.id}`);
  });

  function openSheet(): void {
    setSeason(league.activeSeason);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon={Flag}
        title={t("leagueSettings.season.end")}
        subtitle={t("leagueSettings.season.endHint", { season: league.activeSeason.name })}
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("seasons.end.title", { season: season.name })}
        footer={
          <Button
            variant="danger"
            label={t("seasons.end.submit")}
            isLoading={isSubmitting}
            onPress={submit}
          />
        }
      >
        <Text color="$muted">{t("seasons.end.message")}</Text>
        <FormTextField
          control={form.control}
          name="name"
          label={t("seasons.end.nextName")}
          enterKeyHint="done"
        />
        <UnresolvedMatches seasonId={season.id} />
      </Sheet>
    </>
  );
}
