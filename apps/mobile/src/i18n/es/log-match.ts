import type { logMatch as english } from "../en/log-match";

export const logMatch: typeof english = {
  title: "Registrar partido",
  editTitle: "Editar resultado",
  loadError: "No hemos podido cargar tus jugadores",
  review: "Revisar resultado",
  playersHint: "Toca para cambiar",
  playersShortHint: "Toca y cambia",
  addPartner: "Añadir compañero",
  addOpponent: "Añadir rival",
  changePlayer: "Cambiar a {{name}}",
  pickPartner: "¿Con quién jugaste?",
  pickFirstOpponent: "¿Contra quién jugaste?",
  pickSecondOpponent: "¿Y su pareja?",
  yourTeam: "tu pareja",
  opponents: "tus rivales",
  set: "Set {{number}}",
  keypadPrompt: "Set {{number}} · juegos de {{team}}",
  cell: "Set {{number}}, {{team}}: {{games}}",
  emptyCell: "vacío",
  games_one: "{{count}} juego",
  games_other: "{{count}} juegos",
  clear: "Borrar",
  clearSet: "Borrar el set {{number}}",
  superTieBreak: "¿Súper tie-break? Toca quién lo ganó",
  superTieBreakWinner: "Súper tie-break para {{team}}",
  playedAt: "Fecha y hora",
  club: "Club",
  addClub: "Añadir club (opcional)",
  errors: {
    players: "Elige a los cuatro jugadores.",
    empty: "Anota el resultado de al menos un set.",
    incomplete: "Al set {{number}} le faltan los juegos de una pareja.",
    unfinished: "{{score}} no es un set válido. Para ganarlo hacen falta 6 juegos.",
    noTwoGameLead: "{{score}} no es un set válido. Tras el 5-5, acaba 7-5 o 7-6.",
    tooManyGames: "{{score}} no es un set válido. Solo se llega a 7 con 7-5 o 7-6.",
    earlySuperTieBreak:
      "{{score}} no es un set válido. Solo el tercero puede ser un súper tie-break.",
    tiedSets: "Vais un set iguales. Añade el tercero o un súper tie-break.",
    playedAtFuture: "Esa hora aún no ha llegado. Elige cuándo jugasteis.",
    playedAtTooOld: "Puedes registrar partidos de los últimos 90 días.",
    storage:
      "No hemos podido guardar el resultado en este móvil. Libera espacio y vuelve a intentarlo.",
  },
  preview: {
    won: "Habéis ganado {{score}}",
    lost: "Habéis perdido {{score}}",
    chance: "Teníais un {{chance}} de opciones",
    scopes: "Puntuación",
    estimate: "Estimación",
    estimateNote:
      "Calculado con las puntuaciones guardadas en este móvil. El cambio final puede variar.",
    change: "{{name}}: de {{before}} a {{after}}, {{delta}}",
    confirmation:
      "La puntuación cambia cuando {{first}} o {{second}} lo confirme, o automáticamente a las 72 horas.",
    confirmationByOne:
      "La puntuación cambia cuando {{first}} lo confirme, o automáticamente a las 72 horas.",
    immediate:
      "Los dos rivales son invitados, así que se confirma al momento y solo cuenta para la temporada.",
    save: "Guardar resultado",
    resubmit: "Reenviar",
  },
  savedToast: "Resultado guardado",
  resubmittedToast: "Resultado reenviado",
  queuedToast: "Resultado en cola. Lo enviaremos en cuanto podamos.",
  duplicate: {
    title: "¿Ya está registrado?",
    message:
      "Otro jugador ya ha registrado este partido. Si es el mismo, no hace falta que guardes el tuyo.",
    open: "Abrir ese partido",
    saveAnyway: "Es otro partido",
  },
};
