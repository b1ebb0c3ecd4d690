import type { LeagueSummary } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  SectionHeading,
  Sheet,
  TextLink,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Ticket from "lucide-react-native/icons/ticket";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LeagueRow } from "./league-row";

const ADD_ACTIONS = [
  { name: "create", icon: Plus },
  { name: "join", icon: Ticket },
  { name: "browse", icon: Search },
] as const;

function NoLeagues(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <YStack>
      <EmptyState title={t("leagues.list.emptyTitle")} message={t("leagues.list.emptyMessage")}>
        <Button
          label={t("leagues.list.create")}
          onPress={() => router.navigate("/leagues/create")}
        />
        <Button
          variant="soft"
          label={t("leagues.list.join")}
          onPress={() => router.navigate("/leagues/join")}
        />
      </EmptyState>
      <TextLink
        label={t("leagues.list.browse")}
        onPress={() => router.navigate("/leagues/browse")}
      />
    </YStack>
  );
}

/** Home's list of the viewer's leagues, with the ways to add one. */
export function LeagueSection({ leagues }: { leagues: readonly LeagueSummary[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isAdding, setIsAdding] = useState(false);

  if (leagues.length === 0) {
    return <NoLeagues />;
  }
  return (
    <YStack gap="$card">
      <SectionHeading
        title={t("leagues.list.title")}
        action={{
          label: t("leagues.list.add"),
          "aria-label": t("leagues.list.addTitle"),
          onPress: () => setIsAdding(true),
        }}
      />
      <ListGroup>
        {leagues.map((league) => (
          <LeagueRow key={league.id} league={league} />
        ))}
      </ListGroup>
      <Sheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title={t("leagues.list.addTitle")}
      >
        <ListGroup>
          {ADD_ACTIONS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`leagues.list.${name}`)}
              subtitle={t(`leagues.list.${name}Hint`)}
              subtitleLineCount={2}
              hasChevron
              onPress={() => {
                setIsAdding(false);
                router.navigate(`/leagues/${name}`);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </YStack>
  );
}
