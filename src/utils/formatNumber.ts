const integerFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 0,
});
const decimalFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export const formatInteger = (value: number): string =>
  integerFormat.format(value);

export const formatDecimal = (value: number): string =>
  decimalFormat.format(value);

/** For example "1 domain" or "1,200 domains". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
