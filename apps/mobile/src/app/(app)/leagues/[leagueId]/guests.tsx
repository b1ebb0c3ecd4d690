export { GuestsScreen as default } from "../../../../features/guests/guests-screen";
