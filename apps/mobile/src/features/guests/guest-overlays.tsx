import type { Guest } from "@remontada/api-client";
import { ListGroup, ListRow, Sheet } from "@remontada/ui";
import Pencil from "lucide-react-native/icons/pencil";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { NameSheet } from "../../components/name-sheet";
import { guestNameSchema } from "./guest-name-schema";
import { useClaimGuest } from "./use-guest-claims";
import { useRemoveGuest, useRenameGuest } from "./use-guests";

export type GuestOverlay = "actions" | "rename" | "remove" | "claim";

interface GuestOverlaysProps {
  leagueId: string;
  guest: Guest;
  canClaim: boolean;
  overlay: GuestOverlay | null;
  onChangeOverlay: (overlay: GuestOverlay | null) => void;
}

/** The sheets and dialogs that act on one guest. */
export function GuestOverlays({
  leagueId,
  guest,
  canClaim,
  overlay,
  onChangeOverlay,
}: GuestOverlaysProps): ReactElement {
  const { t } = useTranslation();
  const renameMutation = useRenameGuest();
  const removeMutation = useRemoveGuest();
  const claimMutation = useClaimGuest();
  const { id: guestId, displayName: name } = guest.player;
  const path = { leagueId, guestId };
  const close = (): void => onChangeOverlay(null);

  return (
    <>
      <Sheet isOpen={overlay === "actions"} onClose={close} title={name}>
        <ListGroup>
          <ListRow
            icon={Pencil}
            title={t("guests.rename.action")}
            onPress={() => onChangeOverlay("rename")}
          />
          {canClaim && (
            <ListRow
              icon={UserCheck}
              title={t("guests.claim.action")}
              onPress={() => onChangeOverlay("claim")}
            />
          )}
          <ListRow
            icon={UserMinus}
            title={t("guests.remove.action")}
            isDestructive
            onPress={() => onChangeOverlay("remove")}
          />
        </ListGroup>
      </Sheet>
      <NameSheet
        isOpen={overlay === "rename"}
        title={t("guests.rename.title")}
        label={t("guests.name")}
        submitLabel={t("common.save")}
        schema={guestNameSchema}
        initialName={name}
        onSubmit={(newName) => renameMutation.mutateAsync({ path, body: { name: newName } })}
        onClose={close}
      />
      <ConfirmDialog
        isOpen={overlay === "remove"}
        icon={UserMinus}
        title={t("guests.remove.title", { name })}
        message={t("guests.remove.message")}
        confirmLabel={t("common.remove")}
        isDestructive
        isPending={removeMutation.isPending}
        onConfirm={() => removeMutation.mutate({ path }, { onSuccess: close })}
        onCancel={close}
      />
      <ConfirmDialog
        isOpen={overlay === "claim"}
        icon={UserCheck}
        title={t("guests.claim.title", { name })}
        message={t("guests.claim.message", { count: guest.matchCount })}
        confirmLabel={t("guests.claim.confirm")}
        isPending={claimMutation.isPending}
        onConfirm={() =>
          claimMutation.mutate({ path: { leagueId }, body: { guestId } }, { onSuccess: close })
        }
        onCancel={close}
      />
    </>
  );
}
