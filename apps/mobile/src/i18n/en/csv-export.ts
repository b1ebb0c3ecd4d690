export const csvExport = {
  title: "Export a season",
  matches: { title: "Matches", hint: "Date, players and score of every result" },
  standings: { title: "Standings", hint: "Rank, rating and record of every player" },
  note: "CSV files open in Excel, Numbers and Google Sheets. The matches file can be imported again.",
};
