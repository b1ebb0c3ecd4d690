export const sharing = {
  shareImage: "Share image",
  format: { label: "Format", image: "Image", spreadsheet: "Spreadsheet" },
  result: {
    title: "Share the result",
    overline: "Result",
    winners: "Winners",
    comeback: "Comeback win",
  },
  standings: {
    title: "Share the standings",
    top: "Top {{count}}",
    final: "Final standings",
    emptyTitle: "Nothing to share yet",
    emptyMessage: "The picture is ready as soon as the season has a confirmed result.",
  },
};
