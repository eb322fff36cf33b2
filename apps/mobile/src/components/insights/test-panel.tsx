import { shownFigures, type TagTest } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { MeanBars } from "./mean-bars";
import { Note } from "./note";
import { useFindingWords } from "./use-finding-words";
import { useTagTest } from "./use-tag-test";

/** From this difference on, the yes days look worse, so "no sign" has to say why. */
const VISIBLY_WORSE = 0.5;

/** A test's result with its figures, or how far it has come. */
export function TestResult({ test }: { test: TagTest }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  const { result, comparison, answersNeeded } = test;
  if (result !== "unclear" && comparison) {
    const isExplained = result === "noSign" && shownFigures(comparison).effect >= VISIBLY_WORSE;
    return (
      <>
        <Text>{t(`test.${isExplained ? "explained" : result}`)}</Text>
        <MeanBars groups={words.groups(comparison, [t("test.yes"), t("test.no")])} />
      </>
    );
  }
  const answered = test.daysYes + test.daysNo;
  return (
    <>
      <Text>
        {words.testAnswers(test)} {test.oneSided ? t("test.oneSided") : t("test.needed", { count: answersNeeded })}
      </Text>
      <ProgressLine label={t("test.progress")} share={answered / (answered + answersNeeded)} />
    </>
  );
}

/** Stops a tag's test, or starts or resumes one that could still settle it. */
export function TestAction({ tagId, test }: { tagId: string; test?: TagTest }) {
  const { t } = useTranslation("insights");
  const { running, isOffered, start, stop } = useTagTest();
  const isRunning = running?.id === tagId;
  if (!isRunning && (!isOffered(tagId) || (test && test.result !== "unclear"))) return null;
  return (
    <>
      <Note>{running && !isRunning ? t("test.replaces", { tag: running.name }) : t("test.safety")}</Note>
      <Button
        look="secondary"
        label={t(isRunning ? "test.stop" : test ? "test.resume" : "test.start")}
        onPress={() => void (isRunning ? stop() : start(tagId))}
      />
    </>
  );
}
