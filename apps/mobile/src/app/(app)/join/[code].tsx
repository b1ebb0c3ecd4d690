export { JoinLeagueScreen as default } from "../../../features/invites/join-league-screen";
