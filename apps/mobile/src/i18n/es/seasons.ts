import type { seasons as english } from "../en/seasons";

export const seasons: typeof english = {
  defaultName: "Temporada {{number}}",
  nameLength: "Usa entre 1 y 40 caracteres.",
  picker: {
    title: "Temporadas",
    open: "Temporada: {{season}}",
    active: "En curso",
    champion: "Ganó {{name}}",
    closed: "Terminada",
    more: "Ver temporadas anteriores",
  },
  closedMessage: "Esta temporada ha terminado.",
  viewSummary: "Ver resumen",
  end: {
    title: "¿Terminar «{{season}}»?",
    message:
      "Su clasificación queda cerrada y se podrá seguir consultando. La siguiente empieza ahora, con todo el mundo en 1200. Los partidos programados se mantienen.",
    nextName: "Nombre de la siguiente temporada",
    unresolvedTitle: "Partidos sin resolver",
    unresolvedMessage:
      "Si se confirman más tarde, contarán para la puntuación global y la de categoría, pero no para esta temporada.",
    unresolvedError: "No hemos podido comprobar si hay partidos sin resolver",
    allResolved: "No hay resultados pendientes de confirmación.",
    moreUnresolved: "Ver más partidos",
    submit: "Terminar temporada",
  },
  summary: {
    title: "Resumen",
    loadError: "No hemos podido cargar esta temporada",
    notFound: "No encontramos esta temporada",
    champion: "Gana «{{season}}»",
    leader: "Lidera «{{season}}»",
    rating: "Puntuación",
    played: "Jugados",
    won: "Ganados",
    highlights: "Lo más destacado",
    biggestClimb: "Mayor remontada",
    bestPair: "Mejor pareja",
    pairRecord_one: "{{count}} victoria",
    pairRecord_other: "{{count}} victorias",
    matchesPlayed: "Partidos jugados",
    emptyTitle: "Una temporada tranquila",
    emptyMessage: "«{{season}}» no tiene resultados confirmados, así que no la gana nadie.",
    fullStandings: "Ver la clasificación completa",
    goToSeason: "Ir a «{{season}}»",
  },
};
