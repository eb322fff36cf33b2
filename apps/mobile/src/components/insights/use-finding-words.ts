import { isOneOf, SENSITIVITIES } from "@allergy-diary/domain";
import {
  type AnalysisWording,
  analysisWords,
  type Comparison,
  type Finding,
  isBacked,
  parseFactor,
} from "@allergy-diary/domain/analysis";
import { QUANTITIES } from "@allergy-diary/locales/formats";
import { useTranslation } from "react-i18next";
import { useFormats, useMeasures } from "~/hooks/use-formats";
import { useTags } from "~/hooks/use-tags";

/** The words that Insights shares with the doctor's report, and those that address the person. */
export function useFindingWords() {
  const { t } = useTranslation(["insights", "common"]);
  const formats = useFormats();
  const { measure } = useMeasures();
  const { byId } = useTags();
  const shared = analysisWords({
    t: t as AnalysisWording["t"],
    number: formats.number,
    tagName: (tagId) => byId.get(tagId)?.name,
  });
  const days = (count: number) => t("common:days", { count });

  function onDays(finding: Finding) {
    if (finding.kind === "tag") return t("onDays.tag", { tag: shared.name(finding) });
    if (!finding.estimated) return t(`onDays.${finding.factor}`);
    return t(finding.factor.endsWith(">6") ? "onDays.seasonPeak" : "onDays.season");
  }

  return {
    ...shared,
    days,
    estimated: t("estimated"),
    sentence: (finding: Finding) => t("sentence", { onDays: onDays(finding), ...shared.figures(finding) }),
    strength: (comparison: Comparison) => t("strength", shared.figures(comparison)),
    sampleSizes: ({ daysWith, daysWithout }: Pick<Comparison, "daysWith" | "daysWithout">) =>
      t("sampleSizes", { with: days(daysWith), without: formats.number(daysWithout) }),
    /** The two groups that were compared, each with its size. */
    groups: (comparison: Comparison, [first, second]: readonly string[] = [t("with"), t("without")]) => [
      { label: `${first} · ${days(comparison.daysWith)}`, mean: comparison.meanWith },
      { label: `${second} · ${days(comparison.daysWithout)}`, mean: comparison.meanWithout },
    ],
    /** What counts as a day with the factor; null for a tag. */
    definition(finding: Finding) {
      if (finding.kind === "tag") return null;
      const { family, sign, limit } = parseFactor(finding.factor);
      if (isOneOf(SENSITIVITIES, family)) return t(`definition.${finding.estimated ? "season" : "index"}`, { limit });
      const value = isOneOf(QUANTITIES, family) ? measure(family, limit) : formats.number(limit);
      return t(sign === ">" ? "definition.above" : "definition.below", {
        limit: family === "wind" || family === "rain" ? value : t(`unit.${family}`, { value }),
      });
    },
    /** What its figures and its grade rest on, each a sentence. */
    cautions(finding: Finding) {
      const rival = isBacked(finding) && finding.detail.companions.find(({ hardToTellApart }) => hardToTellApart);
      return [
        shared.mask(finding),
        shared.whyHint(finding),
        finding.estimated && t("estimated"),
        rival && t("whyHint.sharedDays", { factor: shared.name(rival) }),
      ].filter((caution) => typeof caution === "string");
    },
  };
}
