export const leagueSettings = {
  title: "League settings",
  manageMembers: "Manage members",
  ownership: "Administration",
  details: {
    name: "Name",
    rename: "Rename league",
    club: "Club",
    noClub: "None",
  },
  access: {
    title: "Access",
    isPublic: "Public league",
    regenerate: "Change the invite code",
    regenerateTitle: "Change the invite code?",
    regenerateMessage:
      "The current code, link and QR code stop working. Members stay in the league.",
    regenerateConfirm: "Change code",
    regenerated: "The league has a new invite code",
    publishTitle: "Make the league public?",
    publishMessage:
      "Any player on Remontada will be able to find it and see its members, standings and results.",
    publishConfirm: "Make public",
  },
  standingsPage: {
    title: "Standings page",
    hint: "For people without the app. Anyone with the link can see names and ratings.",
    share: "Share the page",
    shareMessage: "{{league}} standings: {{url}}",
    revokeTitle: "Turn off the standings page?",
    revokeMessage: "Its link stops working for good. Turning the page on again creates a new link.",
    revokeConfirm: "Turn off",
  },
  season: {
    title: "Season",
    end: "End the season",
    endHint: "Close {{season}} and start the next one",
  },
  transfer: {
    title: "Transfer the admin role",
    hint: "You need to do this before you can leave",
    rule: "The new admin must be another member with an account.",
  },
  leave: {
    action: "Leave league",
    title: "Leave {{league}}?",
    message:
      "You leave the standings and your scheduled matches. Your results stay, and you keep your season rating if you rejoin.",
    confirm: "Leave",
    done: "You have left {{league}}",
  },
  delete: {
    action: "Delete league",
    title: "Delete {{league}}?",
    message:
      "Every member loses its standings, seasons and scheduled matches. Confirmed results still count for global ratings. This can’t be undone.",
    confirm: "Delete",
    done: "{{league}} has been deleted",
  },
};
