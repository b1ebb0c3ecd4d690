export const reminders = {
  notification: {
    title: "Padel today at {{time}}",
    titleTomorrow: "Padel tomorrow at {{time}}",
    channel: "Match reminders",
  },
  note: "Reminder: {{time}}",
  banner: {
    off: "Reminders are off. Allow notifications to get them.",
    inexact: "Reminders may arrive late. Allow alarms to get them on time.",
    allow: "Allow",
  },
  prompt: {
    title: "Never miss a match",
    message: "Allow notifications and we’ll remind you before you play.",
    timingTitle: "One reminder per match",
    timingMessage: "Choose 15 minutes, 1 hour or 1 day before in Settings.",
    offlineTitle: "Works without signal",
    offlineMessage: "Your phone keeps the reminder, even offline.",
    allow: "Turn on reminders",
    later: "Not now",
  },
};
