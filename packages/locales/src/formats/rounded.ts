/**
 * Halves go away from zero. Phones' formatters differ on that, so none is left to decide it.
 * Adding 0 keeps −0.3 from reading "−0".
 */
export const rounded = (value: number, digits: number) =>
  (Math.sign(value) * Math.round(Math.abs(value) * 10 ** digits)) / 10 ** digits + 0;
