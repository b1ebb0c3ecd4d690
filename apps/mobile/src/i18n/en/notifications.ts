import type { NotificationKind } from "@remontada/api-client";

const kinds: Record<NotificationKind, string> = {
  match_pending: "{{actor}} logged a match with you",
  match_confirmed: "Your result is confirmed",
  match_disputed: "{{actor}} disputed a result",
  match_deleted: "{{actor}} deleted a result",
  match_invitation: "{{actor}} invited you to a match",
  match_changed: "{{actor}} changed a scheduled match",
  match_cancelled: "A scheduled match was cancelled",
  match_replaced: "{{actor}} gave your spot in a match to another player",
  match_reminder: "You have a match coming up",
  invitation_accepted: "{{actor}} accepted your invitation",
  invitation_declined: "{{actor}} can’t make your match",
  slot_taken: "{{actor}} took an open spot in your match",
  friend_request: "{{actor}} sent you a friend request",
  friend_accepted: "{{actor}} accepted your friend request",
  league_request: "{{actor}} asked to join your league",
  league_approved: "Your request to join was approved",
  admin_transferred: "You’re now the league’s admin",
  season_started: "A new season has started",
  guest_claim_requested: "{{actor}} asked for a guest’s results",
  guest_claim_approved: "Your results as a guest are now yours",
  guest_claim_rejected: "Your request for a guest’s results was rejected",
};

export const notifications = {
  title: "Notifications",
  bellUnread_one: "Notifications, {{count}} unread",
  bellUnread_other: "Notifications, {{count}} unread",
  unread: "New",
  unknownActor: "A player",
  loadError: "We couldn’t load your notifications",
  emptyTitle: "You’re all caught up",
  emptyMessage: "Results to confirm, invitations and friend requests will show up here.",
  emptyAction: "Schedule a match",
  kinds,
};
