import type { clubs as english } from "../en/clubs";

export const clubs: typeof english = {
  pickerTitle: "Elige un club",
  placeholder: "Elige un club (opcional)",
  search: "Buscar por nombre o ciudad",
  none: "Sin club",
  noResults: "No encontramos ese club",
  noResultsHint: "Añádelo y tu grupo también lo encontrará.",
  loadError: "No hemos podido cargar los clubes",
  add: "Añadir un club",
  name: "Nombre del club",
  nameLength: "Escribe un nombre de 2 a 60 caracteres.",
  city: "Ciudad",
  cityLength: "Escribe una ciudad de 2 a 60 caracteres.",
  country: "Código de país",
  countryFormat: "Escribe dos letras, como ES.",
  submit: "Añadir club",
  backToSearch: "Volver a la búsqueda",
  all: "Todos los clubes",
};
