export { LeagueBrowserScreen as default } from "../../../features/leagues/league-browser-screen";
