import type { LeagueMember } from "@remontada/api-client";
import { type ListRowProps, Pill } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/use-formatters";
import { useViewerId } from "../../../stores/session";
import { PlayerRow } from "../../players/player-row";

interface MemberRowProps extends Pick<ListRowProps, "actions" | "onPress" | "isDisabled"> {
  member: LeagueMember;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const viewerId = useViewerId();
  const { player, level, globalRating, isAdmin } = member;

  return (
    <PlayerRow
      player={player}
      subtitle={
        level === null
          ? t("leagues.role.guest")
          : `${t("leagues.members.level", { level: formatDecimal(level, 1) })} · ${globalRating}`
      }
      trailing={isAdmin && <Pill tone="accent" label={t("leagues.role.admin")} />}
      {...rowProps}
      isHighlighted={player.id === viewerId}
    />
  );
}
