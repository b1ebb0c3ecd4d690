import type { LeagueSummary } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  Pill,
  SearchField,
  SkeletonGroup,
  SkeletonRows,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { StackScreen } from "../../components/stack-screen";
import { useDebouncedValue } from "../../hooks/use-debounced-value";
import { formatClub } from "../clubs/format-club";
import { usePublicLeagues } from "./use-public-leagues";

function PublicLeagueRow({ league }: { league: LeagueSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { club, viewerRole } = league;

  return (
    <ListRow
      leading={<IconTile icon={Trophy} />}
      overline={club ? formatClub(club) : undefined}
      title={league.name}
      subtitle={`${t(`common.category.${league.category}`)} · ${t("leagues.playerCount", { count: league.memberCount })}`}
      trailing={
        viewerRole !== "none" && (
          <Pill
            label={t(`leagues.role.${viewerRole}`)}
            tone={viewerRole === "pending" ? "warning" : "success"}
          />
        )
      }
      hasChevron={viewerRole === "none"}
      onPress={() => router.navigate(`/leagues/${league.id}`)}
    />
  );
}

export function LeagueBrowserScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [searchText, setSearchText] = useState("");
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = usePublicLeagues(searchQuery);
  const emptyKind = searchQuery === "" ? "empty" : "noResults";

  return (
    <StackScreen title={t("leagues.browser.title")} updatedAt={query.dataUpdatedAt}>
      <YStack paddingHorizontal="$screen" paddingTop={4} paddingBottom={8}>
        <SearchField
          label={t("leagues.browser.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </YStack>
      <PaginatedList
        query={query}
        errorTitle={t("leagues.browser.loadError")}
        keyExtractor={(league) => league.id}
        renderItem={(league) => <PublicLeagueRow league={league} />}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows leading="tile" />
          </SkeletonGroup>
        }
        empty={
          <EmptyState
            variant="screen"
            icon={emptyKind === "noResults" ? SearchX : undefined}
            title={t(`leagues.browser.${emptyKind}Title`)}
            message={t(`leagues.browser.${emptyKind}Message`)}
          >
            <Button
              variant="soft"
              label={t("leagues.list.create")}
              onPress={() => router.navigate("/leagues/create")}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
