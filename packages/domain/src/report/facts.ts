import { CORE_SYMPTOMS, EXTRA_SYMPTOMS, POLLEN_TYPES, SEVERITIES, SOURCES, SYMPTOMS } from "../vocabulary";
import type { Report } from "./model";
import { countOfDays, labelled, ownWords, sentences, tagNamer, type Wording } from "./wording";

/** The two extra symptoms show only for someone who rated one of them. */
export const symptomsOf = ({ days }: Report) =>
  EXTRA_SYMPTOMS.some((code) => days.some(({ symptoms }) => code in symptoms)) ? SYMPTOMS : CORE_SYMPTOMS;

/** The tags that were ticked, most often first, each with its days. */
export function tagCounts({ tags, includedTags }: Report, wording: Wording) {
  const nameOf = tagNamer(wording, includedTags);
  return tags.map(({ tag, days }) => `${ownWords(nameOf(tag))} (${days})`);
}

/** Empty where the report shows no levels. */
export function sourcesSentence({ sources, levels }: Report, wording: Wording) {
  const { t } = wording;
  const isShown = { pollen: POLLEN_TYPES.some((type) => levels.includes(type)), dustMite: levels.includes("dustMite") };
  const groups = (["pollen", "dustMite"] as const)
    .filter((group) => isShown[group])
    .map((group) => {
      const used = ([...[...SOURCES].reverse(), "none"] as const).filter((source) => sources[group][source] > 0);
      const parts = used.map((source) => `${t(`source.${source}`)} (${countOfDays(wording, sources[group][source])})`);
      return `${labelled(wording, t(`sources.${group}`), parts.join(", "))}.`;
    });
  return sentences([...groups, groups.length > 0 && t("sources.place")]);
}

export function scalesSentence({ figures }: Report, { t }: Wording) {
  const steps = SEVERITIES.map((level) => `${level}\u00a0${t(`common:severity.${level}`)}`).join(", ");
  return sentences([
    t("scales.severity", { steps }),
    t("scales.symptomDay"),
    t("scales.atLeast"),
    figures.csms.value !== null && t("scales.csms"),
  ]);
}

export const notedEntries = ({ entries }: Report, latest = Infinity) =>
  entries.filter(({ note }) => note.trim()).slice(-latest);
