import { avatarColors, type ColorName, colorsByScheme, toneColors } from "./colors";
import { radii, spacing } from "./metrics";

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgroundsByForeground: [ColorName, ColorName[]][] = [
  ["text", ["background", "surface", "surfaceRaised", "primarySoft"]],
  ["muted", ["background", "surface", "primarySoft"]],
  ["primary", ["background", "surface"]],
  ["danger", ["background", "surface"]],
  ["onPrimary", ["primary"]],
  ["onDanger", ["danger"]],
  ["onHero", ["hero"]],
  ["onHeroMuted", ["hero"]],
  ["accent", ["hero"]],
  ["ink", ["paper", "gold", "silver", "bronze"]],
];

const colorPairs = [
  ...Object.values(toneColors),
  ...backgroundsByForeground.flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => ({ foreground, background })),
  ),
];

test.each(["light", "dark"] as const)(
  "every text colour of the %s theme is readable on its backgrounds",
  (scheme) => {
    const colors = colorsByScheme[scheme];

    const failingPairs = colorPairs.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);

test("initials are readable on every avatar colour", () => {
  const failingPairs = avatarColors.filter(
    ({ foreground, background }) => getContrast(foreground, background) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test("no size token has the name of a colour", () => {
  const sizeNames = Object.keys({ ...radii, ...spacing });

  expect(sizeNames.filter((name) => name in colorsByScheme.light)).toEqual([]);
});
