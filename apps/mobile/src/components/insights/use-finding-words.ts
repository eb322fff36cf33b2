import { capitalise, isOneOf, SENSITIVITIES } from "@allergy-diary/domain";
import { type Comparison, type Factor, factorName, type Finding, parseFactor } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

export function useFindingWords() {
  const { t } = useTranslation(["insights", "common"]);
  const formats = useFormats();
  const name = (factor: Factor) => factorName(factor, (key) => t(key));
  const mean = (value: number) => formats.number(value, 1);
  const days = (count: number) => t("common:days", { count });
  const signed = (effect: number) => `${effect < 0 ? "−" : "+"}${mean(Math.abs(effect))}`;

  return {
    name,
    mean,
    title(factor: Factor) {
      const words = name(factor);
      return factor.kind === "tag" ? words : capitalise(words);
    },
    sentence: (finding: Finding) =>
      t("sentence", {
        onDays: finding.kind === "tag" ? t("onDays.tag", { tag: name(finding) }) : t(`onDays.${finding.factor}`),
        with: mean(finding.meanWith),
        without: mean(finding.meanWithout),
      }),
    strength: ({ effect }: Comparison) => t("strength", { effect: signed(effect) }),
    sampleSizes: ({ daysWith, daysWithout }: Pick<Comparison, "daysWith" | "daysWithout">) =>
      t("sampleSizes", { with: days(daysWith), without: days(daysWithout) }),
    /** The two groups that were compared, each with its size. */
    groups: ({ meanWith, daysWith, meanWithout, daysWithout }: Comparison) => [
      { label: `${t("with")} · ${days(daysWith)}`, mean: meanWith },
      { label: `${t("without")} · ${days(daysWithout)}`, mean: meanWithout },
    ],
    /** What counts as a day with the factor; null for a tag. */
    definition(factor: Factor) {
      if (factor.kind === "tag") return null;
      const { family, sign, limit } = parseFactor(factor.factor);
      if (isOneOf(SENSITIVITIES, family)) return t("definition.index", { limit });
      return t(sign === ">" ? "definition.above" : "definition.below", {
        limit: t(`unit.${family}`, { value: limit }),
      });
    },
    /** The reasons for caution, each a sentence. */
    cautions(finding: Finding) {
      const rival = finding.detail.companions.find(({ hardToTellApart }) => hardToTellApart);
      return [
        finding.estimated && t("estimated"),
        rival && t("hardToTellApart", { factor: name(rival) }),
        finding.kind === "tag" && finding.effect > 0 && t("tagNote"),
      ].filter((caution) => typeof caution === "string");
    },
  };
}
