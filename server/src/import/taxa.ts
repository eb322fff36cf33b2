import type { PollenType } from "@allergy-diary/domain";
import { fold, wordsOf } from "./names";

/** One taxon between commas: its Latin name, then other Latin, English and CAMS names for it. */
const TAXA: Record<PollenType, string> = {
  tree: `abies fir, acacia wattle, acer aceraceae maple, aesculus horsechestnut, ailanthus, alnus alder apg,
    arecaceae palmae palm, betula birch bpg, betulaceae, broussonetia, carpinus hornbeam, carya hickory pecan,
    castanea chestnut sweetchestnut, casuarina, cedrus cedar, celtis hackberry, corylus hazel, cryptomeria,
    cupressaceae cupressus cypress, eucalyptus, fagaceae, fagus beech, fraxinus ash, ginkgo, ilex holly,
    juglans juglandaceae walnut, juniperus juniper, larix larch, ligustrum privet, liquidambar sweetgum, moraceae,
    morus mulberry, myrica bayberry, myrtaceae myrtle, olea olive opg, oleaceae, ostrya hophornbeam, picea spruce,
    pinaceae, pinus pine, pistacia, platanus platanaceae plane planetree sycamore, populus poplar cottonwood aspen,
    prosopis mesquite, quercus oak, robinia, rosaceae, salicaceae, salix willow, sambucus elder, tamarix, taxaceae,
    taxus yew, tilia tiliaceae lime linden, tsuga hemlock, ulmaceae, ulmus elm`,
  grass: "poaceae gramineae graminae gpg, cerealia cereal cereals, phleum timothy, secale rye, zea maize",
  weed: `amaranthaceae, amaranthus amaranth pigweed, ambrosia ragweed rwpg, apiaceae umbelliferae umbellifereae,
    artemisia mugwort sagebrush mpg, asteraceae compositae, brassicaceae cruciferae brassica, cannabaceae,
    cannabis hemp, chenopodiaceae, chenopodium goosefoot, cyperaceae carex sedge, ericaceae erica calluna heather,
    fabaceae leguminosae, filipendula meadowsweet, humulus hop, iva marshelder, juncaceae rush, mercurialis,
    parietaria pellitory, plantago plantaginaceae plantain, polygonaceae, ranunculaceae, rubiaceae galium,
    rumex dock sorrel, salsola, solidago goldenrod, taraxacum dandelion, typha typhaceae cattail, urtica nettle,
    urticaceae, xanthium cocklebur`,
  mould: `alternaria, ascospores, aspergillus, basidiospores, botrytis, cladosporium, curvularia, didymella,
    drechslera helminthosporium, epicoccum, fusarium, ganoderma, nigrospora, penicillium, periconia, pithomyces,
    pleospora, rusts, smuts, stemphylium, torula`,
};

export interface Taxon {
  type: PollenType;
  /** The same for every spelling of one taxon. */
  id: string;
}

const BY_NAME = new Map<string, Taxon>();
for (const [type, list] of Object.entries(TAXA) as [PollenType, string][]) {
  for (const names of list.split(",").map(wordsOf)) {
    for (const name of names) BY_NAME.set(name, { type, id: names.join() });
  }
}

const SPECIES_ENDING = /(a|is|us|um|ens|ior|bur|lex)$/;
const SHORTEST_ABBREVIATION = 5;

/** `words` are the name's words without fillers such as "pollen". */
export function findTaxon(name: string, words: string[]): Taxon | undefined {
  const exact = BY_NAME.get(words.join(""));
  if (exact) return exact;

  const [genus = "", species = ""] = words;
  let first = words.length === 2 && SPECIES_ENDING.test(species) ? BY_NAME.get(genus) : undefined;
  // Families that look alike under a microscope are counted together, as in "CHENOP/AMAR.".
  if (!first && /[/+]/.test(name)) {
    const start = fold(name.split(/[/+]/)[0] ?? "");
    const abbreviated = (known: string) => start.length >= SHORTEST_ABBREVIATION && known.startsWith(start);
    first = BY_NAME.get(start) ?? [...BY_NAME].find(([known]) => abbreviated(known))?.[1];
  }
  return first && { type: first.type, id: words.join() };
}
