import * as english from "./en";
import * as spanish from "./es";

/** Returns each string of `translations` under its dotted key. */
function flattenTranslations(translations: object, prefix = ""): [string, string][] {
  return Object.entries(translations).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function listKeys(translations: object): string[] {
  return flattenTranslations(translations)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(translations: object) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it("has the same keys in both languages", () => {
  expect(listKeys(spanish)).toEqual(listKeys(english));
});

it("has the same placeholders in both languages", () => {
  expect(getPlaceholdersByKey(spanish)).toEqual(getPlaceholdersByKey(english));
});

it("has a singular for each plural, and a plural for each singular", () => {
  const listStems = (suffix: string) =>
    listKeys(english)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));

  expect(listStems("_one")).toEqual(listStems("_other"));
});
