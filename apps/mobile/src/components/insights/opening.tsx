import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import {
  type Analysis,
  type Finding,
  openingOf,
  shownFigures,
  type Statement,
  subjectOf,
} from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useFindingWords } from "./use-finding-words";

/** A smaller change between two means is called none, as in the weekly brief. */
const NOTABLE_CHANGE = 0.5;

function useSentence({ today, coldDays }: Analysis) {
  const { t, i18n } = useTranslation(["insights", "season", "common"]);
  const formats = useFormats();
  const words = useFindingWords();
  const day = (date: string) => formats.day(date, date.startsWith(today.slice(0, 4)) ? "short" : "medium");
  const list = (names: string[]) =>
    names.length > 1 ? t("opening.and", { first: names.slice(0, -1).join(", "), last: names.at(-1) }) : names[0];

  function triggers(findings: Finding[], more: boolean) {
    const [first] = findings;
    const pollen = first && findings.length === 1 && first.estimated && subjectOf(first);
    if (isOneOf(POLLEN_TYPES, pollen)) return t(`followsSeason.${pollen}`);
    const names = findings.map((finding) =>
      finding.kind === "tag" ? t("opening.tag", { tag: words.name(finding) }) : words.name(finding),
    );
    return t("opening.triggers", { factors: list(more ? [...names, t("opening.more")] : names) });
  }

  function change(kind: "years" | "dates" | "weeks", now: number, before: number, dates = "") {
    const { effect } = shownFigures({ meanWith: now, meanWithout: before });
    const way = Math.abs(effect) < NOTABLE_CHANGE ? "same" : effect < 0 ? "better" : "worse";
    return t(`opening.${kind}.${way}`, { now: words.mean(now), before: words.mean(before), dates });
  }

  return (statement: Statement) => {
    switch (statement.kind) {
      case "triggers":
        return triggers(statement.findings, statement.more);
      case "worthATest":
        return t("opening.worthATest", { tag: words.name(statement.finding) });
      case "closest":
        return t("opening.closest", { factor: words.name(statement.closest) });
      case "nothing":
        return t(`opening.nothing.${statement.why}`);
      case "season": {
        const { from, to, badDays, startSeen, endSeen, ongoing } = statement.season;
        const state = ongoing ? (startSeen ? "began" : "loggedSince") : startSeen && endSeen ? "ran" : "logged";
        return t(`season:sentence.${state}`, {
          from: day(from),
          to: day(to),
          bad: t("season:badDays", { count: badDays }),
        });
      }
      case "lately": {
        const { from, days, badDays, mean, symptoms } = statement.lately;
        const figures = { from: day(from), days: words.days(days), bad: badDays, mean: words.mean(mean) };
        // German keeps its nouns' capitals within a sentence.
        const names = symptoms.map((symptom) => t(`common:symptom.${symptom}`));
        const noted = list(i18n.language === "de" ? names : names.map((name) => name.toLowerCase()));
        const said = noted ? t("opening.latelyWith", { ...figures, symptoms: noted }) : t("opening.lately", figures);
        return coldDays > 0 ? `${said} ${t("opening.withoutColds")}` : said;
      }
      case "years": {
        const { earlier, later } = statement.likeDays;
        const dates = `${day(later.from)} – ${day(later.to)}`;
        return change(statement.isBeyondSeason ? "dates" : "years", later.mean, earlier.mean, dates);
      }
      case "weeks":
        return change("weeks", statement.weeks.last, statement.weeks.before);
    }
  };
}

/** What the diary says, in two or three sentences. */
export function Opening({ analysis }: { analysis: Analysis }) {
  const [first, ...rest] = openingOf(analysis).map(useSentence(analysis));
  return (
    <View className="gap-1.5">
      <Text variant="lead">{first}</Text>
      <Text tone="soft">{rest.join(" ")}</Text>
    </View>
  );
}
