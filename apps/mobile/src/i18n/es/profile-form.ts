import type { profileForm as english } from "../en/profile-form";

export const profileForm: typeof english = {
  setupTitle: "Tu perfil",
  editTitle: "Editar perfil",
  name: "Nombre",
  namePlaceholder: "Como te conocen en tu grupo",
  nameLength: "Escribe un nombre de 2 a 30 caracteres.",
  level: "Nivel",
  hand: "Mano dominante",
  style: "Posición",
  homeClub: "Club habitual",
  addPhoto: "Añadir foto",
  changePhoto: "Cambiar foto",
  removePhoto: "Quitar foto",
  photoUnreadable: "No hemos podido abrir esa foto. Prueba con otra.",
  saved: "Perfil guardado",
};
