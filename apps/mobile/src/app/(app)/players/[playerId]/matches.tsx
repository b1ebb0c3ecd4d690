export { PlayerMatchesScreen as default } from "../../../../features/players/player-matches-screen";
