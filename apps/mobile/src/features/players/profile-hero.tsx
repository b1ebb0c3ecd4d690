import type { PlayerProfile } from "@remontada/api-client";
import {
  Avatar,
  Heading,
  HeroCard,
  Icon,
  type IconComponent,
  type Stat,
  StatCells,
  Text,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import type { TFunction } from "i18next";
import MapPin from "lucide-react-native/icons/map-pin";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORIES } from "../../format/categories";
import { formatLevel } from "../../format/levels";
import { useFormatters } from "../../hooks/use-formatters";

function describeProfile({ kind, level, hand, style }: PlayerProfile, t: TFunction): string {
  if (kind !== "account") {
    return t(`players.${kind}`);
  }
  const parts = [
    level !== null && t("friends.level", { level: formatLevel(level) }),
    hand && t(`players.hand.${hand}`),
    style && t(`players.style.${style}`),
  ];
  return parts.filter(Boolean).join(" · ");
}

/** Mixed and open apply to every player, so they are listed before their first match too. */
function listRatings({ globalRating, categoryRatings }: PlayerProfile, t: TFunction): Stat[] {
  const categoryStats = CATEGORIES.flatMap((category) => {
    const rating = categoryRatings.find((entry) => entry.category === category)?.rating;
    const isListed = rating !== undefined || category === "mixed" || category === "open";
    return isListed ? [{ label: t(`common.category.${category}`), value: rating ?? "–" }] : [];
  });
  return [{ label: t("rankings.global"), value: globalRating, color: "accent" }, ...categoryStats];
}

function IconCaption({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <XStack gap={4} alignItems="center">
      <Icon icon={icon} size={13} color="onHeroMuted" />
      <Text variant="caption" color="$onHeroMuted" flex={1} numberOfLines={2}>
        {text}
      </Text>
    </XStack>
  );
}

export function ProfileHero({ player }: { player: PlayerProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const isNarrow = useIsNarrow();
  const { homeClub, rank } = player;

  return (
    <HeroCard gap={16} paddingHorizontal={isNarrow ? 14 : 20}>
      <XStack gap={isNarrow ? 10 : 12} alignItems="center">
        <Avatar person={player} size={isNarrow ? 48 : 64} />
        <YStack flex={1} gap={2}>
          <Heading variant={isNarrow ? "heading" : "subtitle"} color="$onHero" numberOfLines={3}>
            {player.displayName}
          </Heading>
          <Text variant="caption" color="$onHeroMuted">
            {describeProfile(player, t)}
          </Text>
          {homeClub && <IconCaption icon={MapPin} text={`${homeClub.name}, ${homeClub.city}`} />}
          {rank !== null && (
            <IconCaption icon={Trophy} text={t("players.rank", { rank: formatInteger(rank) })} />
          )}
        </YStack>
      </XStack>
      {player.kind !== "former" && <StatCells stats={listRatings(player, t)} isOnHero />}
    </HeroCard>
  );
}
