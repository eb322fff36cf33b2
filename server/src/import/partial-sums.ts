import { POLLEN_TYPES } from "@allergy-diary/domain";
import type { Reading } from "./readings";
import { listed, quoted, Refusal } from "./refusal";

/** Poaceae are all the grasses, and a column that the operator calls grass is taken to be them. */
const isWholeType = ({ id, final, quantity }: Reading) =>
  final || (quantity === "grass" && (id === "poaceae" || id.startsWith("given ")));

/** Refuses to add up a type's taxa while unknown columns or variables may hold more of them. */
export function checkSums(readings: readonly Reading[], mayBePollen: string[]) {
  const summed = POLLEN_TYPES.filter((type) => {
    const ofType = readings.filter(({ quantity }) => quantity === type);
    return ofType.length > 0 && !ofType.some(isWholeType);
  });
  if (summed.length === 0 || mayBePollen.length === 0) return;
  throw new Refusal(
    `The sum for ${summed.join(" and ")} would leave out ${listed(mayBePollen)}, which may be pollen. ` +
      `Say what each is, as in --column ${quoted(`${mayBePollen[0]}=${summed[0]}`)}, or add --column "*=ignore".`,
  );
}
