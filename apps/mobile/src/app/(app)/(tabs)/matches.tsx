export { MatchesScreen as default } from "../../../features/schedule/matches-screen";
