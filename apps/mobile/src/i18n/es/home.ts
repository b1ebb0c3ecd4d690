import type { home as english } from "../en/home";

export const home: typeof english = {
  greeting: "Hola, {{name}}",
  globalRating: "Puntuación global",
  rank_one: "N.º {{rank}} de {{total}} jugador",
  rank_other: "N.º {{rank}} de {{total}} jugadores",
  unranked: "Juega tu primer partido para entrar en el ranking",
  lastChange: "{{delta}} en tu último partido",
  rankClimb_one: "Subes {{count}} puesto",
  rankClimb_other: "Subes {{count}} puestos",
  moreActions_one: "Ver {{count}} más",
  moreActions_other: "Ver {{count}} más",
  joinRequests_one: "{{count}} persona quiere unirse",
  joinRequests_other: "{{count}} personas quieren unirse",
  pendingTitle: "A la espera",
  seeAll: "Ver todos",
  loadError: "No hemos podido cargar tu inicio",
};
