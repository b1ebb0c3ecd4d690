import type { MatchOptions, PlayerOption, PlayerSummary } from "@remontada/api-client";
import {
  Avatar,
  EmptyState,
  Icon,
  ListGroupItem,
  ListRow,
  Pill,
  SearchField,
  Sheet,
  Text,
  YStack,
} from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";

import { normalizeSearchText } from "../../format/search-text";
import { useViewerId } from "../../stores/session";
import { listContextPlayers } from "./context-players";
import { MissingPlayersState } from "./missing-players-state";

const OTHER_PLAYER_COUNT = 3;

interface PlayerListProps {
  options: MatchOptions;
  /** Null is a friendly. */
  leagueId: string | null;
  /** Players who already have a slot. They are marked, and can still be selected. */
  selectedIds: readonly string[];
  /** The sheet stays open, so that the caller can move on to the next slot. */
  onSelect: (player: PlayerSummary) => void;
  onClose: () => void;
}

interface PlayerPickerSheetProps extends PlayerListProps {
  isOpen: boolean;
  title: string;
  /** Shown above the search field. */
  header?: ReactNode;
}

function PlayerOptionRow({
  option: { player, globalRating },
  isSelected,
  onPress,
}: {
  option: PlayerOption;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isGuest = player.kind === "guest";

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        isGuest ? `${player.displayName}, ${t("matches.picker.guest")}` : player.displayName
      }
      title={player.displayName}
      titleLineCount={2}
      leading={<Avatar person={player} />}
      value={isGuest ? undefined : String(globalRating)}
      isHighlighted={isSelected}
      trailing={
        <>
          {isGuest && <Pill label={t("matches.picker.guest")} />}
          {isSelected && <Icon icon={Check} color="primary" />}
        </>
      }
      onPress={onPress}
    />
  );
}

function PlayerList({
  options,
  leagueId,
  selectedIds,
  onSelect,
  onClose,
}: PlayerListProps): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const [query, setQuery] = useState("");
  const searchText = normalizeSearchText(query);
  const candidates = listContextPlayers(options, leagueId).filter(
    ({ player }) => player.id !== viewerId,
  );
  const results = candidates.filter(({ player }) =>
    normalizeSearchText(player.displayName).includes(searchText),
  );
  const sections = [
    {
      key: "recent",
      title: t("matches.picker.recent"),
      data: results.filter(({ isRecent }) => isRecent),
    },
    {
      key: "others",
      title: t("matches.picker.others"),
      data: results.filter(({ isRecent }) => !isRecent),
    },
  ].filter(({ data }) => data.length > 0);

  const missingPlayersState = candidates.length < OTHER_PLAYER_COUNT && (
    <MissingPlayersState leagueId={leagueId} onLeave={onClose} />
  );

  if (candidates.length === 0) return <>{missingPlayersState}</>;
  return (
    <>
      <SearchField label={t("matches.picker.search")} value={query} onChangeText={setQuery} />
      <SectionList
        sections={sections}
        keyExtractor={({ player }) => player.id}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderSectionHeader={({ section }) =>
          sections.length > 1 ? (
            <Text
              variant="label"
              color="$muted"
              paddingTop={section.key === "recent" ? 0 : 16}
              paddingBottom={8}
            >
              {section.title}
            </Text>
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            <PlayerOptionRow
              option={item}
              isSelected={selectedIds.includes(item.player.id)}
              onPress={() => {
                setQuery("");
                onSelect(item.player);
              }}
            />
          </ListGroupItem>
        )}
        ListFooterComponent={<YStack paddingTop="$card">{missingPlayersState}</YStack>}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t("matches.picker.noResultsTitle")}
            message={t("matches.picker.noResultsMessage")}
          />
        }
      />
    </>
  );
}

/** Lists everyone but the viewer who may play in the context, recent players first. Works offline. */
export function PlayerPickerSheet({
  isOpen,
  title,
  onClose,
  header,
  ...listProps
}: PlayerPickerSheetProps): ReactElement {
  return (
    <Sheet layout="list" isOpen={isOpen} title={title} onClose={onClose}>
      {header}
      <PlayerList onClose={onClose} {...listProps} />
    </Sheet>
  );
}
