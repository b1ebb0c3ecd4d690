export { BlockedPlayersScreen as default } from "../../../features/settings/blocked-players-screen";
