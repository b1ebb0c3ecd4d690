import type { Guest, LeagueDetail } from "@remontada/api-client";
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Note,
  Pill,
  SearchField,
} from "@remontada/ui";
import { useQueryClient } from "@tanstack/react-query";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { invalidateForEvent } from "../../api/invalidation";
import { PaginatedList } from "../../components/paginated-list";
import { useDebouncedValue } from "../../hooks/use-debounced-value";
import { isViewerAdmin } from "../leagues/league-roles";
import { ClaimRequests } from "./claim-requests";
import { type GuestOverlay, GuestOverlays } from "./guest-overlays";
import { PendingClaimBanner } from "./pending-claim-banner";
import { useGuests } from "./use-guests";

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_COUNT = 9;

export function GuestList({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [searchText, setSearchText] = useState("");
  const [selectedGuest, setSelectedGuest] = useState<Guest | null>(null);
  const [overlay, setOverlay] = useState<GuestOverlay | null>(null);
  const submittedText = useDebouncedValue(searchText.trim());
  const query = useGuests(league.id, submittedText);
  const unfilteredPage = useGuests(league.id).data?.pages[0];
  const guestCount = unfilteredPage?.items.length ?? 0;
  const canClaim = unfilteredPage?.canClaim ?? false;
  const viewerClaim = unfilteredPage?.viewerClaim;
  const isAdmin = isViewerAdmin(league);
  const memberNoteKey = canClaim ? "guests.note.claimant" : "guests.note.member";

  function openOverlay(guest: Guest, guestOverlay: GuestOverlay): void {
    setSelectedGuest(guest);
    setOverlay(guestOverlay);
  }

  function renderAction(guest: Guest): ReactNode {
    const name = guest.player.displayName;
    if (isAdmin) {
      return (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t("leagues.members.manage", { name })}
          onPress={() => openOverlay(guest, "actions")}
        />
      );
    }
    if (viewerClaim?.guest.player.id === guest.player.id) {
      return <Pill tone="primary" label={t("guests.claim.requested")} />;
    }
    return (
      canClaim && (
        <Button
          variant="soft"
          size="small"
          label={t("guests.claim.action")}
          aria-label={`${t("guests.claim.action")}: ${name}`}
          onPress={() => openOverlay(guest, "claim")}
        />
      )
    );
  }

  return (
    <>
      <PaginatedList
        query={query}
        onRefresh={() =>
          invalidateForEvent(queryClient, { type: "league.request", leagueId: league.id })
        }
        errorTitle={t("guests.loadError")}
        notFoundTitle={t("leagues.notFound")}
        keyExtractor={(guest) => guest.player.id}
        header={
          guestCount > 0 && (
            <>
              {isAdmin && <ClaimRequests leagueId={league.id} />}
              {viewerClaim && !isAdmin ? (
                <PendingClaimBanner leagueId={league.id} claim={viewerClaim} />
              ) : (
                <Note message={t(isAdmin ? "guests.note.admin" : memberNoteKey)} />
              )}
              {(guestCount >= MIN_SEARCHABLE_COUNT || searchText !== "") && (
                <SearchField
                  label={t("guests.search")}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </>
          )
        }
        renderItem={(guest) => (
          <ListRow
            leading={<Avatar person={guest.player} size={40} />}
            title={guest.player.displayName}
            titleLineCount={3}
            subtitle={t("guests.matchCount", { count: guest.matchCount })}
            actions={renderAction(guest)}
          />
        )}
        empty={
          guestCount > 0 ? (
            <EmptyState
              icon={SearchX}
              title={t("guests.noResultsTitle")}
              message={t("guests.noResultsMessage")}
            />
          ) : (
            <EmptyState
              variant="screen"
              title={t("guests.emptyTitle")}
              message={t(isAdmin ? "guests.note.admin" : "guests.emptyMemberMessage")}
            />
          )
        }
      />
      {selectedGuest && (
        <GuestOverlays
          leagueId={league.id}
          guest={selectedGuest}
          canClaim={canClaim}
          overlay={overlay}
          onChangeOverlay={setOverlay}
        />
      )}
    </>
  );
}
