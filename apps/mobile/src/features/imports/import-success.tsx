import type { ImportSummary } from "@remontada/api-client";
import {
  Ball,
  Button,
  Confetti,
  Heading,
  HeroCard,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScroll,
  Text,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DropIn } from "../../components/drop-in";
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
        <HeroCard
          courtLines="screen"
          flexGrow={1}
          paddingVertical={32}
          gap={6}
          alignItems="center"
          justifyContent="center"
        >
          <DropIn>
            <Ball size={80} />
          </DropIn>
          <Heading variant="title" color="$onHero" marginTop={12} textAlign="center">
            {t("imports.success.title", { count: summary.matchCount })}
          </Heading>
          <Text color="$onHeroMuted" textAlign="center">
            {t("imports.success.message", { season: summary.seasonName })}
          </Text>
        </HeroCard>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={UserPlus} />}
            title={t("leagues.members.invite")}
            subtitle={t("imports.success.inviteHint")}
            subtitleLineCount={4}
            hasChevron
            onPress={() => router.navigate(`/leagues/${leagueId}/invite`)}
          />
        </ListGroup>
      </ScreenScroll>
      <Confetti />
    </StackScreen>
  );
}
