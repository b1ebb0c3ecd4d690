import type { NotificationKind, NotificationView } from "@remontada/api-client";
import { Avatar, type IconComponent, IconTile, ListRow, type Tone, YStack } from "@remontada/ui";
import { type Href, useRouter } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { getNotificationHref } from "./notification-href";

const LEADING_SIZE = 40;
const TAB_HREFS: Href[] = ["/friends", "/matches"];

/** The kinds whose text names no player. The others show their actor's avatar. */
const TILES: Partial<Record<NotificationKind, { icon: IconComponent; tone: Tone }>> = {
  match_confirmed: { icon: CircleCheck, tone: "success" },
  match_cancelled: { icon: CalendarX, tone: "danger" },
  match_reminder: { icon: AlarmClock, tone: "warning" },
  league_approved: { icon: Trophy, tone: "success" },
  admin_transferred: { icon: Crown, tone: "warning" },
  season_started: { icon: Flag, tone: "accent" },
  guest_claim_approved: { icon: Trophy, tone: "success" },
  guest_claim_rejected: { icon: Trophy, tone: "neutral" },
};

interface NotificationFeedRowProps {
  notification: NotificationView;
  isNew: boolean;
}

export function NotificationFeedRow({
  notification,
  isNew,
}: NotificationFeedRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const { kind, actor, league, scheduledAt, createdAt } = notification;
  const href = getNotificationHref(notification);
  const tile = TILES[kind];

  function openSubject(subjectHref: Href): void {
    // Navigating to a tab would stack a second tab bar above this screen, with no back button.
    if (TAB_HREFS.includes(subjectHref)) {
      router.dismissTo(subjectHref);
    } else {
      router.navigate(subjectHref);
    }
  }

  return (
    <ListRow
      leading={
        actor !== null && tile === undefined ? (
          <Avatar person={actor} size={LEADING_SIZE} />
        ) : (
          <IconTile icon={Bell} {...tile} size={LEADING_SIZE} />
        )
      }
      title={t(`notifications.kinds.${kind}`, {
        actor: actor?.displayName ?? t("notifications.unknownActor"),
      })}
      titleLineCount={4}
      overline={scheduledAt ? formatDateTime(scheduledAt) : undefined}
      subtitle={[formatRelativeTime(createdAt), league?.name].filter(Boolean).join(" · ")}
      subtitleLineCount={2}
      trailing={
        isNew && (
          <YStack
            accessible
            role="img"
            aria-label={t("notifications.unread")}
            width={10}
            height={10}
            marginHorizontal={4}
            borderRadius="$pill"
            backgroundColor="$primary"
          />
        )
      }
      hasChevron={href !== null && !isNew}
      isHighlighted={isNew}
      onPress={href === null ? undefined : () => openSubject(href)}
    />
  );
}
