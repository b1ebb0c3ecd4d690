import type { ClubSummary } from "@remontada/api-client";
import { EmptyState, IconTile, ListGroup, ListRow, SearchField, Text } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { useDebouncedValue } from "../../hooks/use-debounced-value";
import { useClubSearch } from "./use-clubs";

interface ClubSearchProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  suggestedClubs: readonly ClubSummary[];
  /** False lists only the search results, without the suggestions and "No club". */
  hasSuggestions: boolean;
  onSelect: (club: ClubSummary | null) => void;
}

export function ClubSearch({
  searchText,
  onSearchTextChange,
  suggestedClubs,
  hasSuggestions,
  onSelect,
}: ClubSearchProps): ReactElement {
  const { t } = useTranslation();
  const query = useDebouncedValue(searchText.trim());
  const clubs = useClubSearch(query);

  function renderClub(club: ClubSummary): ReactElement {
    return (
      <ListRow
        key={club.id}
        leading={<IconTile icon={MapPin} size={38} />}
        title={club.name}
        subtitle={`${club.city} · ${club.country}`}
        onPress={() => onSelect(club)}
      />
    );
  }

  const suggestions = (
    <>
      <ListGroup>
        {suggestedClubs.map(renderClub)}
        <ListRow
          leading={<IconTile icon={MapPinOff} tone="neutral" size={38} />}
          title={t("clubs.none")}
          onPress={() => onSelect(null)}
        />
      </ListGroup>
      <Text variant="label" color="$muted">
        {t("clubs.all")}
      </Text>
    </>
  );

  return (
    <>
      <SearchField label={t("clubs.search")} value={searchText} onChangeText={onSearchTextChange} />
      <PaginatedList
        query={clubs}
        renderItem={renderClub}
        keyExtractor={(club) => club.id}
        header={hasSuggestions && query === "" ? suggestions : null}
        empty={
          <EmptyState
            variant="screen"
            icon={MapPin}
            title={t("clubs.noResults")}
            message={t("clubs.noResultsHint")}
          />
        }
        errorTitle={t("clubs.loadError")}
        errorVariant="card"
        contentContainerStyle={{ flexGrow: 1 }}
      />
    </>
  );
}
