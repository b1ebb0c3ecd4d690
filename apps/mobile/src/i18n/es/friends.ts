import type { friends as english } from "../en/friends";

export const friends: typeof english = {
  search: "Buscar jugadores",
  requests: "Solicitudes",
  moreRequests: "Ver más solicitudes",
  requestsError: "No hemos podido cargar tus solicitudes.",
  listTitle: "Tus amigos",
  level: "Nivel {{level}}",
  incoming: "Solicitud de amistad",
  outgoing: "Solicitud enviada",
  add: "Añadir",
  addFriend: "Añadir a amigos",
  addPlayer: "Añadir a {{name}} a tus amigos",
  accept: "Aceptar",
  acceptPlayer: "Aceptar a {{name}}",
  declinePlayer: "Rechazar a {{name}}",
  cancelPlayer: "Cancelar tu solicitud a {{name}}",
  removePlayer: "Quitar a {{name}}",
  removeTitle: "¿Quitar a {{name}}?",
  removeMessage:
    "Saldrá de tu ranking de amigos y solo podréis registrar amistosos si compartís liga. Vuestros partidos se conservan.",
  isFriend: "Amigos",
  toast: {
    sent: "Solicitud enviada a {{name}}",
    accepted: "{{name}} ya está entre tus amigos",
    declined: "Solicitud rechazada",
    cancelled: "Solicitud cancelada",
    removed: "{{name}} ya no está entre tus amigos",
  },
  emptyTitle: "Encuentra a tu gente de pádel",
  emptyMessage: "Añade a quienes juegan contigo para comparar puntuaciones y registrar amistosos.",
  emptyAction: "Buscar jugadores",
  noResultsTitle: "No encontramos jugadores",
  noResultsMessage:
    "Nadie coincide con «{{query}}». Revisa cómo se escribe o prueba solo con el nombre.",
  loadError: "No hemos podido cargar tus amigos",
  searchError: "No hemos podido buscar jugadores",
};
