import type { guests as english } from "../en/guests";

export const guests: typeof english = {
  title: "Invitados",
  listTitle: "Todos los invitados",
  name: "Nombre del invitado",
  search: "Buscar invitados",
  loadError: "No hemos podido cargar los invitados",
  matchCount_zero: "Aún sin partidos",
  matchCount_one: "{{count}} partido",
  matchCount_other: "{{count}} partidos",
  emptyTitle: "Aún no hay invitados",
  emptyMemberMessage: "Quien administra la liga puede añadir a quienes juegan sin la app.",
  noResultsTitle: "No encontramos invitados",
  noResultsMessage: "Prueba con el nombre de pila o con un apodo.",
  rowHint: {
    admin: "Quienes juegan sin la app",
    member: "¿Ya jugabas antes de unirte? Busca tu nombre",
  },
  note: {
    admin:
      "Los invitados juegan sin la app. Elígelos en cualquier partido y, si se unen más tarde, conservarán sus resultados.",
    claimant:
      "Si estás en esta lista, dilo. Cuando se apruebe tu solicitud, esos resultados serán tuyos.",
    member:
      "Los invitados juegan sin la app. Ya tienes resultados en esta liga, así que no puedes quedarte con los suyos.",
  },
  add: {
    title: "Añadir un invitado",
    hint: "Usa el nombre por el que se le conoce en el grupo.",
    submit: "Añadir invitado",
    done: "Ya puedes elegir a {{name}} en los partidos",
  },
  rename: { action: "Cambiar el nombre", title: "Cambiar el nombre" },
  remove: {
    action: "Quitar de la liga",
    title: "¿Quitar a {{name}}?",
    message:
      "Saldrá de la clasificación y de sus partidos programados. Sus resultados anteriores se conservan.",
    done: "Ya no está en la liga",
  },
  prompt: {
    title: "¿Ya jugabas aquí?",
    message:
      "Tus resultados pueden estar a nombre de un invitado. Hazlos tuyos antes de tu primer partido.",
    action: "Buscar mi nombre",
    dismiss: "No",
  },
  claim: {
    action: "Soy yo",
    title: "¿Eres {{name}}?",
    message_zero: "Cuando se apruebe tu solicitud, ocuparás el lugar de este invitado en la liga.",
    message_one:
      "Cuando se apruebe tu solicitud, su partido y su puntuación de temporada serán tuyos.",
    message_other:
      "Cuando se apruebe tu solicitud, sus {{count}} partidos y su puntuación de temporada serán tuyos.",
    confirm: "Sí, soy yo",
    sent: "Solicitud enviada",
    requested: "Pendiente",
    pending: "Falta que quien administra la liga confirme que eres {{name}}.",
    withdraw: "Retirar",
    withdrawn: "Solicitud retirada",
  },
  review: {
    title: "Solicitudes",
    loadError: "No hemos podido cargar las solicitudes",
    notice_one: "{{name}} pide los resultados de un invitado.",
    notice_other: "{{count}} personas piden los resultados de un invitado.",
    action: "Revisar",
    statement: "{{name}} dice que es {{guest}}",
    approve: "Aprobar",
    reject: "Rechazar",
    approveTitle: "¿Seguro que {{guest}} es {{name}}?",
    approveMessage:
      "Sus resultados de todas las temporadas pasarán a {{name}} y saldrá de la lista de invitados. No se puede deshacer.",
    approveConfirm: "Pasar los resultados",
    approved: "Los resultados ya son de {{name}}",
    rejected: "Solicitud rechazada",
  },
};
