import { POLLEN_TYPES, type PollenType } from "@allergy-diary/domain";
import { wordsOf } from "@allergy-diary/domain/spellings";

/**
 * One taxon between commas: its Latin name, then other names for it, in CAMS and the app's languages.
 * The store knows a taxon by the first, which therefore stays as it is.
 */
const TAXA: Record<PollenType, string> = {
  tree: `abies fir, acacia wattle, acer aceraceae maple boxelder ahorn erable, aesculus horsechestnut, ailanthus,
    alnus alder apg erle aulne aliso amieiro ольха, arecaceae palmae palm,
    betula birch bpg birke bouleau abedul береза, betulaceae, broussonetia, buxus, carpinus hornbeam hainbuche charme,
    carya hickory pecan, castanea chestnut sweetchestnut chataignier castano, casuarina, cedrus cedar,
    celtis hackberry, chamaecyparis, cornus dogwood, corylus hazel hasel noisetier avellano лещина, corylaceae,
    cryptomeria, cupressaceae cupressus cypress cypres cipres cupressacees cupresaceas, eucalyptus, fagaceae,
    fagus beech buche hetre haya, fraxinus ash esche frene fresno ясень, ginkgo, ilex holly,
    juglans juglandaceae walnut, juniperus juniper, larix larch, ligustrum privet, liquidambar sweetgum,
    maclura osageorange, moraceae, morus mulberry, myrica bayberry, myrtaceae myrtle, nyssa blackgum,
    olea olive opg olivier olivo oliveira, oleaceae, ostrya hophornbeam, picea spruce fichte, pinaceae,
    pinus pine kiefer pino сосна, pistacia, platanus platanaceae plane planetree sycamore platane platano,
    populus poplar cottonwood aspen pappel peuplier тополь, prosopis mesquite, prunus, pseudotsuga,
    quercus oak eiche chene roble дуб, rhamnus, robinia, rosaceae, salicaceae, salix willow weide saule sauce ива,
    sambucus elder, sorbus rowan, tamarix, taxaceae, taxodium, taxus yew eibe, thuja,
    tilia tiliaceae lime linden linde tilleul, tsuga hemlock, ulmaceae, ulmus elm ulme orme olmo`,
  grass: `poaceae gramineae graminae gpg graser graeser graminees gramineas poacees злаки, agrostis, alopecurus,
    anthoxanthum, avena, bromus, cerealia cereal cereals, cynodon bermuda, dactylis, festuca fescue, holcus, hordeum,
    lolium ryegrass, paspalum, phleum timothy, phragmites, poa bluegrass, secale rye roggen, sorghum, triticum,
    zea maize corn`,
  weed: `amaranthaceae, amaranthus amaranth pigweed, ambrosia ragweed rwpg ambroisie амброзия,
    apiaceae umbelliferae umbellifereae, artemisia mugwort sagebrush mpg beifuß beifuss armoise полынь,
    asteraceae compositae aster, atriplex saltbush, brassicaceae cruciferae brassica, cannabaceae, cannabis hemp,
    chenopodiaceae, chenopodium goosefoot lambsquarters, cyperaceae carex sedge, echium,
    ericaceae erica calluna heather, fabaceae leguminosae, filipendula meadowsweet, helianthus sunflower, humulus hop,
    iva marshelder, juncaceae juncus rush, kochia, mercurialis, parietaria pellitory,
    plantago plantaginaceae plantain wegerich, polygonaceae, ranunculaceae ranunculus, rubiaceae galium,
    rumex dock sorrel ampfer oseille, salsola, senecio, solidago goldenrod, taraxacum dandelion,
    typha typhaceae cattail, urtica nettle brennnessel ortie крапива, urticaceae urticacees urticaceas,
    xanthium cocklebur`,
  mould: `alternaria, ascospores ascomycetes, aspergillus, basidiospores basidiomycetes, botrytis, cercospora,
    chaetomium, cladosporium, curvularia, didymella, drechslera helminthosporium, epicoccum, fusarium, ganoderma,
    nigrospora, oidium erysiphe, penicillium, periconia, pithomyces, pleospora, rusts rust, smuts smut ustilago,
    stemphylium, torula`,
};

/** The id is the same for every spelling of one taxon. */
type Taxon = { type: PollenType; id: string };

const BY_NAME = new Map<string, Taxon>();
for (const type of POLLEN_TYPES) {
  for (const [id = "", ...others] of TAXA[type].split(",").map(wordsOf)) {
    for (const name of [id, ...others]) BY_NAME.set(name, { type, id });
  }
}

/** Names for a part of a genus, which a station may count beside the rest of it. */
export const KINDS = wordsOf("aspen boxelder calluna cottonwood lambsquarters pecan pigweed sagebrush sorrel sycamore");

/** A name, or the start of a Latin one, such as the four-letter code `BETU`. */
function byStart(start: string) {
  if (BY_NAME.has(start) || start.length < 4) return BY_NAME.get(start);
  const isLatin = ([name, { id }]: [string, Taxon]) => (name === id || name.endsWith("ae")) && name.startsWith(start);
  const matches = [...BY_NAME].filter(isLatin).map(([, taxon]) => taxon);
  return matches.every(({ type }) => type === matches[0]?.type) ? matches[0] : undefined;
}

const SPECIES_ENDING = /(a|is|us|um|ens|ior|bur|lex|se|nne|on)$/;
const NO_SPECIES = /^(data|delta|area|status|sum|minimum|maximum|season|station|prediction|emission|dose|bis)$/;

/** `words` are the name's words without fillers such as "pollen". */
export function findTaxon(name: string, words: string[]): Taxon | undefined {
  const [first = "", ...others] = words;
  const whole = words.join("");
  const shortened = words.length === 1 && (whole.length === 4 || name.endsWith("."));
  const exact = shortened ? byStart(whole) : BY_NAME.get(whole);
  if (exact || others.length === 0) return exact;

  // Families that look alike under a microscope are counted together, as in "CHENOP/AMAR.".
  const taxon = /[/+&]|\.\s*-/.test(name) ? byStart(first) : BY_NAME.get(first);
  const sameAgain = (word: string) => BY_NAME.get(word)?.id === taxon?.id;
  if (!taxon || others.every(sameAgain) || sameAgain(others.join(""))) return taxon;
  const isSpecies = others.length === 1 && SPECIES_ENDING.test(others[0] ?? "") && !NO_SPECIES.test(others[0] ?? "");
  const isGroup = others.every((word) => byStart(word)?.type === taxon.type);
  return isSpecies || isGroup ? { type: taxon.type, id: [taxon.id, ...others].join() } : undefined;
}
