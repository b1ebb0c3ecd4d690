import type { LeagueMember } from "@remontada/api-client";
import { type ListRowProps, Pill } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatLevel } from "../../../format/levels";
import { useViewerId } from "../../../stores/session";
import { ProfileLinkRow } from "../../players/profile-link-row";

interface MembershipRowProps extends Pick<ListRowProps, "actions" | "onPress" | "isDisabled"> {
  member: LeagueMember;
}

export function MembershipRow({ member, ...rowProps }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { player, level, globalRating, isAdmin } = member;

  return (
    <ProfileLinkRow
      player={player}
      subtitle={
        level === null
          ? t("leagues.role.guest")
          : `${t("leagues.members.level", { level: formatLevel(level) })} · ${globalRating}`
      }
      trailing={isAdmin && <Pill tone="accent" label={t("leagues.role.admin")} />}
      {...rowProps}
      isHighlighted={player.id === viewerId}
    />
  );
}
