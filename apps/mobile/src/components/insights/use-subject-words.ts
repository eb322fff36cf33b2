import type { Subject, TagTest } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { useFindingWords } from "./use-finding-words";

/** A subject's name, and the figures that its verdict rests on. */
export function useSubjectWords() {
  const { t } = useTranslation(["insights", "common"]);
  const words = useFindingWords();

  function answers({ result, comparison, daysYes: yes, daysNo: no }: TagTest) {
    const counts = t("row.answers", { yes, no });
    return result !== "unclear" && comparison ? `${words.strength(comparison)} · ${counts}` : counts;
  }

  return {
    verdict: words.verdict,
    title({ finding, test, line }: Subject) {
      const factor = finding ?? test;
      return factor ? words.title(factor) : line ? t(`common:allergen.${line.sensitivity}`) : "";
    },
    figures({ finding, test, line }: Subject) {
      if (test?.running && test.result === "unclear" && !test.oneSided)
        return `${t("row.running")} · ${answers(test)}. ${t("test.needed", { count: test.answersNeeded })}`;
      if (test) return test.running ? `${t("row.running")} · ${answers(test)}` : answers(test);
      if (finding) {
        const figures = `${words.strength(finding)} · ${words.sampleSizes(finding)}`;
        if (finding.effect < 0) return `${t("row.better")} · ${figures}`;
        return finding.estimated && finding.factor.endsWith(">6") ? `${t("row.peak")} · ${figures}` : figures;
      }
      if (!line || line.status === "noData") return t("row.noData");
      return t(line.estimated ? "row.inSeason" : "row.raised", { raised: line.daysRaised, days: line.days });
    },
  };
}
