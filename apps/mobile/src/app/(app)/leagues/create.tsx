export { CreateLeagueScreen as default } from "../../../features/leagues/create-league-screen";
