export { SeasonSummaryScreen as default } from "../../../../../features/seasons/season-summary-screen";
