import type { rankings as english } from "../en/rankings";

export const rankings: typeof english = {
  audience: { label: "Jugadores del ranking", friends: "Amigos", all: "Todos" },
  category: "Categoría",
  global: "Global",
  row: "Puesto {{rank}}, {{name}}, puntuación {{rating}}",
  unrankedRow: "{{name}}, aún sin puesto",
  unranked: "Sin partidos",
  emptyTitle: "Aún no hay nadie en el ranking",
  emptyMessage: "El primer partido confirmado estrena este ranking.",
  noFriends: "Compárate con tus amigos.",
  findFriends: "Buscar",
  loadError: "No hemos podido cargar el ranking",
  history: {
    title: "Tu puntuación",
    categoryTitle: "Tu puntuación · {{category}}",
    empty: "Tu gráfica empieza con tu primer partido confirmado.",
    loadError: "No hemos podido cargar tu evolución.",
    offline: "Necesitas conexión para ver tu evolución.",
    viewMatch: "Ver partido",
    trend: {
      matches_one: "{{delta}} en {{count}} partido",
      matches_other: "{{delta}} en {{count}} partidos",
      weeks_one: "{{delta}} en {{count}} semana",
      weeks_other: "{{delta}} en {{count}} semanas",
      months_one: "{{delta}} en {{count}} mes",
      months_other: "{{delta}} en {{count}} meses",
    },
    summary_one: "Evolución de tu puntuación: de {{first}} a {{last}} en {{count}} partido.",
    summary_other:
      "Evolución de tu puntuación: de {{first}} a {{last}} en {{count}} partidos. Máxima {{highest}}, mínima {{lowest}}.",
    point: "{{date}}: {{rating}}, {{delta}}",
  },
};
