import { fold } from "./names";
import type { ImportOptions } from "./options";
import { QUANTITIES, type Quantity } from "./quantities";
import { type Reading, readingOf } from "./readings";
import { quoted, Refusal } from "./refusal";

/** `m s**-1` and `m/s` are both `ms`. CAMS writes µ in a broken encoding, so any odd start before `g` is taken as µ. */
const unitKey = (unit: string) =>
  unit
    .replace(/^[^ -~]+(?=g)/, "u")
    .replace("º", "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[-−]1\b/g, "")
    .replace(/[^a-z0-9%]/g, "");

export const knowsUnit = (quantity: Quantity, unit: string) => Object.hasOwn(QUANTITIES[quantity].units, unitKey(unit));

export const isUnit = (text: string) => Object.keys(QUANTITIES).some((name) => knowsUnit(name as Quantity, text));

/** Rain in mm/h is a rate, whatever it is called. */
export const inUnit = (reading: Reading, unit: string | undefined) =>
  reading.quantity === "precipMm" && unit && knowsUnit("precipRate", unit) ? readingOf("precipRate") : reading;

export const givenUnit = (name: string, { units }: ImportOptions) => units.get(fold(name));

export const askForUnit = (name: string) => `--unit ${quoted(`${name}=UNIT`)}`;

export function conversionOf(quantity: Quantity, name: string, unit: string | undefined) {
  if (unit && !knowsUnit(quantity, unit)) {
    throw new Refusal(
      `${quoted(name)} is in ${quoted(unit)}, which is no unit of ${quantity}. Convert it, ` +
        `name its true unit with ${askForUnit(name)}, or leave it out with --column ${quoted(`${name}=ignore`)}.`,
    );
  }
  const [scale, offset = 0] = (unit && QUANTITIES[quantity].units[unitKey(unit)]) || [1];
  return { scale, offset };
}
