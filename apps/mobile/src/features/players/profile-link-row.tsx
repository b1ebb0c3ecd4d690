import type { PlayerSummary } from "@remontada/api-client";
import { Avatar, ListRow, type ListRowProps } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

interface ProfileLinkRowProps extends Partial<ListRowProps> {
  player: PlayerSummary;
}

/** A row with the player's avatar and name that opens their profile. */
export function ProfileLinkRow({ player, ...rowProps }: ProfileLinkRowProps): ReactElement {
  const router = useRouter();

  return (
    <ListRow
      leading={<Avatar person={player} size={38} />}
      title={player.displayName}
      titleLineCount={2}
      onPress={() => router.navigate(`/players/${player.id}`)}
      {...rowProps}
    />
  );
}
