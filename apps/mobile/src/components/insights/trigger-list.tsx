import {
  type Analysis,
  foldSubjects,
  openingOf,
  type Subject,
  subjectsOf,
  worseFindings,
} from "@allergy-diary/domain/analysis";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Divider, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { CoverageNotes } from "./coverage-notes";
import { useOpenSubject } from "./opened-subject";
import { useFindingWords } from "./use-finding-words";
import { useSubjectWords } from "./use-subject-words";
import { useTagTest } from "./use-tag-test";
import { VerdictRow } from "./verdict-row";

/** The fold opens this many rows at a time, so that a crowded diary opens as quickly as any. */
const PAGE = 8;

function SubjectRows({ subjects }: { subjects: Subject[] }) {
  const words = useSubjectWords();
  return subjects.map((subject) => (
    <Fragment key={subject.key}>
      <VerdictRow
        subject={subject.key}
        title={words.title(subject)}
        verdict={subject.verdict}
        word={words.verdict(subject.verdict)}
        figures={words.figures(subject)}
      />
      <Divider />
    </Fragment>
  ));
}

/** One tap tests the tag that stands out, or comes closest. Where none does, a question that suits the profile is offered. */
function TestRow({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation("insights");
  const open = useOpenSubject();
  const { running, suggested, isOffered, start } = useTagTest();
  const words = useFindingWords();
  const [closest] = openingOf(analysis).flatMap((said) => (said.kind === "closest" ? said.closest : []));
  const suspect = worseFindings(analysis).find(({ verdict }) => verdict === "worthATest") ?? closest;
  const tagId = suspect?.tagId;
  if (running) return null;
  return (
    <>
      {tagId && isOffered(tagId) ? (
        <Row
          writes
          icon={FlaskConical}
          title={t("test.startOf", { tag: words.title(suspect) })}
          detail={t("test.pitch")}
          onPress={() => void start(tagId)}
        />
      ) : (
        <Row
          icon={FlaskConical}
          title={t("test.title")}
          detail={t("test.pitch")}
          onPress={() => open("/suspect", suggested?.id)}
        />
      )}
      <Divider />
    </>
  );
}

function Fold({ subjects, analysis }: { subjects: Subject[]; analysis: Analysis }) {
  const { t } = useTranslation("insights");
  const [count, setCount] = useState(0);
  const label = t(subjects.length > 0 ? "fold.more" : "fold.basis", { subjects: subjects.length });
  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={count > 0}
        onPress={() => setCount(count > 0 ? 0 : PAGE)}
        className="flex-row items-center gap-2 py-2 pl-4 pr-3"
      >
        <Text variant="control" tone="soft" className="flex-1">
          {label}
        </Text>
        <Icon of={count > 0 ? ChevronUp : ChevronDown} colour="faint" />
      </Touchable>
      {count > 0 && (
        <View>
          <Divider />
          <SubjectRows subjects={subjects.slice(0, count)} />
          {count < subjects.length && (
            <Button look="quiet" writes={false} label={t("fold.next")} onPress={() => setCount(count + PAGE)} />
          )}
          <CoverageNotes {...analysis} />
        </View>
      )}
    </>
  );
}

/** Each allergen, kind of weather and tag once. While the insights are locked, it holds only the tests. */
export function TriggerList({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation("insights");
  const { shown, folded } = foldSubjects(subjectsOf(analysis));
  return (
    <Section label={t("sections.triggers")}>
      <Card flush>
        {/* Without the fold, the last row's divider lies under the card's own edge. */}
        <View className={analysis.unlocked || folded.length > 0 ? "" : "-mb-px"}>
          <SubjectRows subjects={shown} />
          <TestRow analysis={analysis} />
        </View>
        {(analysis.unlocked || folded.length > 0) && <Fold subjects={folded} analysis={analysis} />}
      </Card>
    </Section>
  );
}
