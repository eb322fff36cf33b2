import { POLLEN_TYPES } from "@allergy-diary/domain";
import { wordsOf } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "./options";
import type { Reading } from "./readings";
import { listed, quoted, Refusal } from "./refusal";
import { KINDS } from "./taxa";

/** Poaceae are all the grasses, and a column that the operator calls grass is taken to be them. */
const isWholeType = ({ id, final, quantity }: Reading) =>
  final || (quantity === "grass" && (id === "poaceae" || id.startsWith("given ")));

/** Refuses to add up a type's taxa while unknown columns or variables may hold more of them. */
export function checkSums(
  readings: readonly Reading[],
  suspects: { name: string }[],
  { ignoreUnknown }: ImportOptions,
) {
  const mayBePollen = suspects.map(({ name }) => name);
  const summed = POLLEN_TYPES.filter((type) => {
    const ofType = readings.filter(({ quantity }) => quantity === type);
    return ofType.length > 0 && !ofType.some(isWholeType);
  });
  if (summed.length === 0 || mayBePollen.length === 0 || ignoreUnknown) return;
  throw new Refusal(
    `The sum for ${summed.join(" and ")} would leave out ${listed(mayBePollen)}, which may be pollen. ` +
      `Say what each is, as in --column ${quoted(`${mayBePollen[0]}=${summed[0]}`)}, or add --column "*=ignore".`,
  );
}

type Named = Reading & { name: string };

/** Gives "Pecan" an id of its own where "Hickory" stands beside it, so that the two are added up. */
export function distinguishKinds<Item extends Named>(readings: Item[]) {
  const kindOf = ({ name }: Named) => wordsOf(name).find((word) => KINDS.includes(word));
  return readings.map((reading) => {
    const kind = kindOf(reading);
    const hasKin = readings.some((other) => other.id === reading.id && kindOf(other) !== kind);
    return kind && hasKin ? { ...reading, id: `${reading.id},${kind}` } : reading;
  });
}

export function refuseTwins(readings: readonly Named[]) {
  for (const { id, name } of readings) {
    const twins = readings.filter((other) => other.id === id).map(({ name }) => quoted(name));
    if (twins.length < 2) continue;
    throw new Refusal(
      `${twins.join(" and ")} hold the same thing. Keep one, as with --column ${quoted(`${name}=ignore`)}.`,
    );
  }
}
