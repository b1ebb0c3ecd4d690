export interface NumberFormatters {
  /** For counts: "3,180". Ratings have no separator and need no formatter. */
  formatInteger: (value: number) => string;
  formatDecimal: (value: number, fractionDigits: number) => string;
  /** `ratio` is between 0 and 1. */
  formatPercent: (ratio: number) => string;
}

export function createNumberFormatters(languageTag: string): NumberFormatters {
  return {
    formatInteger: (value) => value.toLocaleString(languageTag, { maximumFractionDigits: 0 }),
    formatDecimal: (value, fractionDigits) =>
      value.toLocaleString(languageTag, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatPercent: (ratio) => ratio.toLocaleString(languageTag, { style: "percent" }),
  };
}
