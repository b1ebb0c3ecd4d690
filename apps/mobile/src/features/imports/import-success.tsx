import type { ImportSummary } from "@remontada/api-client";
import { Button, Confetti, EmptyState, ScreenScroll } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";

interface ImportSuccessProps {
  leagueId: string;
  summary: ImportSummary;
  onRestart: () => void;
}

export function ImportSuccess({ leagueId, summary, onRestart }: ImportSuccessProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <StackScreen
      title={t("imports.title")}
      backIcon="close"
      footer={
        <>
          <Button
            label={t("imports.success.standings")}
            onPress={() =>
              router.dismissTo(`/leagues/${leagueId}?tab=standings&seasonId=${summary.seasonId}`)
            }
          />
          <Button variant="text" label={t("imports.success.restart")} onPress={onRestart} />
        </>
      }
    >
      <ScreenScroll>
        <EmptyState
          variant="screen"
          title={t("imports.success.title", { count: summary.matchCount })}
          message={t("imports.success.message", { season: summary.seasonName })}
        >
          <Button
            variant="soft"
            label={t("leagues.members.invite")}
            onPress={() => router.navigate(`/leagues/${leagueId}/invite`)}
          />
        </EmptyState>
      </ScreenScroll>
      <Confetti />
    </StackScreen>
  );
}
