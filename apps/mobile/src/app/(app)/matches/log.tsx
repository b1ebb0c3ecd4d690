export { LogMatchScreen as default } from "../../../features/log-match/log-match-screen";
