export const moderation = {
  report: {
    action: { player: "Report player", league: "Report league", club: "Report club" },
    chooseClub: "Choose the club to report",
    actionFor: "Report {{name}}",
    message: "Tell us what’s wrong with “{{name}}”. Only the Remontada team sees your report.",
    reason: "Reason",
    reasons: {
      offensive: "Offensive name or photo",
      harassment: "Harassment",
      impersonation: "Impersonation",
      false_results: "False results",
      spam: "Spam",
      other: "Something else",
    },
    reasonRequired: "Choose a reason.",
    comment: "Details (optional)",
    commentPlaceholder: "What happened?",
    commentTooLong: "Use 500 characters or fewer.",
    submit: "Send report",
    sent: "Report sent. Thanks for telling us.",
  },
  block: {
    action: "Block player",
    unblockAction: "Unblock player",
    title: "Block {{name}}?",
    message:
      "They won’t be able to send you requests or invitations, or log friendlies with you. If you’re friends, that ends too.",
    confirm: "Block",
    blocked: "{{name}} is blocked",
    notice: "You’ve blocked this player.",
  },
};
