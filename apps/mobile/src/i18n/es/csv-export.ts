import type { csvExport as english } from "../en/csv-export";

export const csvExport: typeof english = {
  title: "Exportar temporada",
  matches: { title: "Partidos", hint: "Fecha, jugadores y marcador de cada resultado" },
  standings: { title: "Clasificación", hint: "Puesto, puntuación y balance de cada jugador" },
  note: "Los archivos CSV se abren en Excel, Numbers y Google Sheets. El de partidos se puede volver a importar.",
};
